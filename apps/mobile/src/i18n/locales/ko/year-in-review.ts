import type { TranslationWithoutSingular } from '../../translation';

export const yearInReview: TranslationWithoutSingular['yearInReview'] = {
  title: '한 해 돌아보기',
  year: '연도',
  emptyTitle: '기분 기록 하나로 한 해가 시작돼요',
  emptyMessage: '기록한 날마다 이곳에 색이 채워져요.',
  heatmapTitle: '하루하루의 기분',
  monthlyTitle: '월별 평균',
  quarter: {
    '1': '1분기',
    '2': '2분기',
    '3': '3분기',
    '4': '4분기',
  },
  growth: {
    higher: '{{last}}의 평균 기분이 {{first}}보다 {{change}}점 높았어요.',
    lower: '{{last}}의 평균 기분이 {{first}}보다 {{change}}점 낮았어요.',
    none: '{{last}}의 평균 기분이 {{first}}와 비슷했어요.',
    unavailable: '한 해의 변화를 보려면 {{minimum}}일 이상 기록한 분기가 두 개 필요해요.',
  },
  topHabit: {
    title: '최고의 습관',
    summary: '좋은 기분과 가장 뚜렷하게 함께 나타난 습관이에요.',
    none: '이 연도의 기록에서는 좋은 기분과 뚜렷하게 관련된 습관이 보이지 않아요.',
  },
  highlights: '하이라이트',
  bestMonth: '기분이 가장 좋았던 달',
  bestMonthValue: '{{month}} · 평균 {{average}}점',
  checkInStreak: '기분 최장 연속 기록',
  habitStreak: '습관 최장 연속 기록',
  topTags: '자주 쓴 태그',
  days_other: '{{count}}일',
};
