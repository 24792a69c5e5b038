import type { TranslationWithoutSingular } from '../../translation';

export const tags: TranslationWithoutSingular['tags'] = {
  title: '标签',
  newTag: '新建标签',
  editTag: '编辑标签',
  manageTags: '管理标签',
  name: '名称',
  kindLabel: '类型',
  kind: {
    feeling: '感受',
    context: '情境',
  },
  kindHint: {
    feeling: '你的感受。感受不会用来和心情作比较。',
    context: '你做了什么、在哪里、和谁在一起。“洞察”会把它和心情作比较。',
  },
  hidden: '已隐藏',
  hide: '隐藏此标签',
  hideHint: '已添加到记录中的标签仍会保留',
  error: {
    labelRequired: '请输入标签名称。',
    labelTooLong: '最多 {{maxLength}} 个字符。',
    labelDuplicate: '已有同名标签。',
  },
};
