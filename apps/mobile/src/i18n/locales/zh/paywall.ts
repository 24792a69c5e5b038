import type { TranslationWithoutSingular } from '../../translation';

export const paywall: TranslationWithoutSingular['paywall'] = {
  title: '用 Pro 更了解自己',
  benefits: {
    weekly: {
      title: '每周洞察',
      description: '看看上周哪些事与你的心情相关',
    },
    coaching: {
      title: '每日建议',
      description: '根据最近 7 天的记录给出一条小建议',
    },
    habits: {
      title: '习惯数量不限',
      description: '免费版最多 {{habitLimit}} 个',
    },
    report: {
      title: '月度 PDF 报告',
      description: '可保存、打印或分享',
    },
    ads: {
      title: '无广告',
      description: '专注于你自己的每一天',
    },
  },
  planLabel: '方案',
  plans: {
    yearly: {
      name: '包年',
      price: '每年 {{price}}',
    },
    monthly: {
      name: '包月',
      price: '每月 {{price}}',
    },
  },
  saving: '省 {{percent}}',
  priceAfterTrial: '免费试用 {{dayCount}} 天，之后{{price}}',
  priceWithoutTrial: '从今天起{{price}}',
  startTrial: '开始免费试用',
  subscribe: '订阅',
  renewalTerms:
    '费用将在订阅时或免费试用结束时从你的商店账户扣除。除非在试用期或当前周期结束前至少 24 小时取消，否则订阅会自动续期。你可以随时在商店账户中取消。',
  terms: '使用条款',
  privacy: '隐私政策',
  linkFailed: '无法打开该页面。',
  unreachableTitle: '无法连接到商店',
  unreachableMessage: '请确认网络已连接，并且已登录商店。',
  purchase: {
    unlocked: '欢迎使用 Pro，所有功能已解锁。',
    pending: '正在等待付款或批准，完成后即可解锁 Pro。',
    cancelled: '已取消购买，未产生任何费用。',
    refused: '购买未成功。请检查网络和付款方式后重试。',
    unconfirmed: '购买已完成，但暂时无法开启 Pro。请稍后轻点“恢复购买”。',
  },
  restore: {
    label: '恢复购买',
    restored: '已恢复你的订阅。',
    notFound: '此商店账户没有有效的订阅。',
    failed: '无法恢复购买。请检查网络后重试。',
  },
  sectionTitle: '订阅',
  status: {
    free: {
      title: '免费版',
      description: '心情、日记和最多 {{habitLimit}} 个习惯',
    },
    trial: {
      title: 'Pro 试用中',
      description: '免费试用至 {{date}}',
    },
    pro: {
      title: 'Pro 已开通',
      description: '感谢你的支持',
    },
    unconfirmed: {
      title: 'Pro 已暂停',
      description: '请连接网络，以便商店确认续订',
    },
  },
  upgrade: '升级到 Pro',
  manage: '管理订阅',
};
