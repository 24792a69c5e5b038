import type { TranslationWithoutSingular } from '../../translation';

export const monthlyReport: TranslationWithoutSingular['monthlyReport'] = {
  title: '월간 리포트',
  emptyRowDescription: '{{month}}에는 기분 기록이 없어요. 다음 리포트는 {{date}}에 나와요.',
  rowDescription: '{{month}} PDF, 일기 내용 제외',
  loggedDays: '{{total}}일 중 {{logged}}일 기분 기록',
  noMoods: '이달에는 기분 기록이 없어요.',
  calendar: '날짜별 기분',
  distribution: '기분별 일수',
  averages: '하루 평균',
  change: '변화',
  metric: {
    mood: '기분(1~5)',
    sleep: '수면(시간)',
    steps: '걸음 수',
  },
  loggedDayCount: '기분을 기록한 날',
  weekdays: '요일별 평균',
  tags: '자주 쓴 태그',
  habits: '예정된 날의 습관 실천',
  doneDays: '실천한 날',
  dayRatio: '{{scheduled}}일 중 {{done}}일',
  insights: '인사이트',
  disclaimer:
    '기분과 습관은 본인이 직접 기록한 내용이에요. 이 리포트는 함께 나타나는 경향을 보여 줄 뿐, 원인이나 진단을 뜻하지 않아요. 일기 내용은 담겨 있지 않아요.',
};
