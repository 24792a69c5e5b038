import type { TranslationWithoutSingular } from '../../translation';

export const health: TranslationWithoutSingular['health'] = {
  title: '健康',
  switchLabel: 'Apple 健康',
  footnote: '看看步数、睡眠与你的心情有什么关联。应用只会读取这些数据。',
  problem: {
    noData:
      '没有找到最近 30 天的步数或睡眠数据。可能是未开启访问权限，也可能是没有记录。请在“健康”App 中轻点你的头像，再轻点“App”查看权限。',
    notRequested: '这部手机还没有连接 Apple 健康。打开开关即可授权。',
  },
  readFailed: '无法读取 Apple 健康数据，请稍后再试。',
  syncFailed: '无法更新步数和睡眠数据，稍后会自动重试。',
  removeData: '移除已保存的步数和睡眠数据',
  removeTitle: '要移除已保存的步数和睡眠数据吗？',
  removeMessage: '它们将不再出现在你的洞察中。Apple 健康里的数据不受影响。',
  remove: '移除',
  keep: '保留',
};
