import type { TranslationWithoutSingular } from '../../translation';

export const yearInReview: TranslationWithoutSingular['yearInReview'] = {
  title: '年度回顾',
  year: '年份',
  emptyTitle: '你的一年从一条记录开始',
  emptyMessage: '每记录一天，这里就多一格颜色。',
  heatmapTitle: '每天的心情',
  monthlyTitle: '每月平均',
  quarter: {
    '1': '第一季度',
    '2': '第二季度',
    '3': '第三季度',
    '4': '第四季度',
  },
  growth: {
    higher: '你{{last}}的平均心情比{{first}}高 {{change}} 分。',
    lower: '你{{last}}的平均心情比{{first}}低 {{change}} 分。',
    none: '你{{last}}的平均心情与{{first}}差不多。',
    unavailable: '需要两个季度各记录满 {{minimum}} 天，才能看到一年的变化。',
  },
  topHabit: {
    title: '年度最佳习惯',
    summary: '与好心情关联最明显的习惯。',
    none: '这一年的记录中，没有哪个习惯与好心情明显相关。',
  },
  highlights: '年度亮点',
  bestMonth: '心情最好的月份',
  bestMonthValue: '{{month}} · 平均 {{average}} 分',
  checkInStreak: '心情记录最长连续天数',
  habitStreak: '习惯最长连续天数',
  topTags: '最常用的标签',
  days_other: '{{count}} 天',
};
