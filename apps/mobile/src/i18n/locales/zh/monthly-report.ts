import type { TranslationWithoutSingular } from '../../translation';

export const monthlyReport: TranslationWithoutSingular['monthlyReport'] = {
  title: '月度报告',
  emptyRowDescription: '{{month}}没有心情记录。下一份报告可在{{date}}生成。',
  rowDescription: '{{month}}的 PDF，不含日记内容',
  loggedDays: '{{total}} 天中有 {{logged}} 天记录了心情',
  noMoods: '这个月没有心情记录。',
  calendar: '每日心情',
  distribution: '每种心情的天数',
  averages: '每日平均',
  change: '变化',
  metric: {
    mood: '心情（1 至 5）',
    sleep: '睡眠（小时）',
    steps: '步数',
  },
  loggedDayCount: '记录心情的天数',
  weekdays: '一周各天的平均心情',
  tags: '最常用的标签',
  habits: '计划日的习惯完成情况',
  doneDays: '完成天数',
  dayRatio: '{{done}} / {{scheduled}}',
  insights: '洞察',
  disclaimer:
    '心情和习惯均为本人记录。本报告呈现的是相关性，不代表因果，也不是诊断。其中不含日记内容。',
};
