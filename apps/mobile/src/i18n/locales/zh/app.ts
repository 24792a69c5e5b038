import type { TranslationWithoutSingular } from '../../translation';

export const app: TranslationWithoutSingular['app'] = {
  tabs: {
    Today: '今天',
    Habits: '习惯',
    Insights: '洞察',
    Settings: '设置',
  },
  save: '保存',
  cancel: '取消',
  delete: '删除',
  done: '完成',
  close: '关闭',
  back: '返回',
  retry: '重试',
  loading: '正在加载',
  pro: 'Pro',
  saveFailed: '未能保存。请检查手机的可用空间后重试。',
  discardTitle: '要放弃更改吗？',
  discardMessage: '这些更改尚未保存。',
  discard: '放弃',
  keepEditing: '继续编辑',
  openFailedTitle: '无法打开你的记录',
  openFailedMessage: '没有任何内容被删除。请确认手机有可用空间且应用已是最新版本，然后重试。',
  errorTitle: '出了点问题',
  errorMessage: '你保存的内容都还在手机里。',
};
