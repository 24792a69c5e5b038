import type { TranslationWithoutSingular } from '../../translation';

export const insightFeed: TranslationWithoutSingular['insightFeed'] = {
  title: {
    first: '你的第一条洞察',
    weekly: '每周洞察',
    coaching: '每日建议',
  },
  period: '{{start}}至{{end}}',
  locked: {
    weekly: '每周一告诉你：上周有什么不同，哪些规律经得起检验。',
    coaching: '根据你过去七天的记录，每天给你一个小建议。',
  },
  notEnoughData:
    '上周的记录还不够。本周至少记录 {{dayCount}} 天心情，下周一就能收到洞察。补记的日子也算。',
  nextWeekly: '上周的洞察在本页顶部，下一条将在下周一送达。',
  preparing: '正在查看你最近的记录…',
  failed: '暂时无法获取 AI 撰写的内容。',
  retry: '重试',
  offline: '当前没有网络，恢复连接后会自动重试。',
  history: {
    title: '全部洞察',
  },
  ai: {
    title: 'AI 撰写',
    description:
      '为了撰写洞察和日记提示，我们的服务器会收到统计数据、心情分数、内置标签和一个随机 ID，但绝不会收到你输入的文字。',
    sectionTitle: '隐私',
  },
  support: {
    title: '这几天很不容易',
    message:
      '你不必独自承受。找人聊聊也许会有帮助：可以是你信任的人，也可以是免费、保密的心理援助热线。',
    open: '查找心理援助热线',
    dismiss: '关闭',
    openFailed: '无法打开页面。你可以访问 findahelpline.com。',
  },
};
