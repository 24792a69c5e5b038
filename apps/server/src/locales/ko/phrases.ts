import type { Phrases } from '../locale';

export const phrases: Phrases = {
  points: { other: '{count}점' },
  days: { other: '{count}일' },
  higher: '{points} 높게',
  lower: '{points} 낮게',
  factors: {
    habit: '‘{name}’ 습관을 실천한',
    tag: '‘{name}’ 태그를 붙인',
    sleep: '{hours}시간 이상 잔',
    steps: '{steps}보 이상 걸은',
  },
  habit: '‘{name}’ 습관',
  sameDayComparison: '{factor} 날(총 {daysWith})에 그렇지 않은 날(총 {daysWithout})보다 평균 {gap}',
  nextDayComparison:
    '{factor} 날의 다음 날(총 {daysWith})에 그 외의 날(총 {daysWithout})보다 평균 {gap}',
  weekComparison: '그 주에 평균 {average}점으로, 이전 몇 주보다 {gap}',
  habitComparison: '{factor} 날에 평균 {gap}',
  habitChange: '그 전주에는 {daysBefore}, 그 주에는 {days}',
  habitProgress: '최근 일주일 동안 예정된 {days} 중 {doneCount}일',
  stableWeekday: '{weekday}({days} 평균 {average}점)',
  bestDay: '{weekday}({score}점, 기간 평균 {average}점)',
  average: '{days} 동안 5점 만점에 평균 {average}점',
};
