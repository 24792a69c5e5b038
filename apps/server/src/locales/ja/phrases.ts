import type { Phrases } from '../locale';

export const phrases: Phrases = {
  points: { other: '{count}ポイント' },
  days: { other: '{count}日' },
  higher: '{points}高く',
  lower: '{points}低く',
  factors: {
    habit: '習慣「{name}」を実行した',
    tag: 'タグ「{name}」を付けた',
    sleep: '{hours}時間以上眠った',
    steps: '{steps}歩以上歩いた',
  },
  habit: '習慣「{name}」',
  sameDayComparison:
    '{factor}日（{daysWith}間）のほうが、それ以外の日（{daysWithout}間）より平均で{gap}',
  nextDayComparison:
    '{factor}日の翌日（{daysWith}間）のほうが、それ以外の日（{daysWithout}間）より平均で{gap}',
  weekComparison: 'その週の平均が{average}で、それまでの数週間より{gap}',
  habitComparison: '{factor}日のほうが平均で{gap}',
  habitChange: '前の週は{daysBefore}、その週は{days}',
  habitProgress: '直近1週間の予定{days}のうち{doneCount}日',
  stableWeekday: '{weekday}（{days}分の平均は{average}）',
  bestDay: '{weekday}（5段階中{score}、期間の平均は{average}）',
  average: '{days}間の平均で5段階中{average}',
};
