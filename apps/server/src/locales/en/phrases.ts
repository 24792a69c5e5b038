import type { Phrases } from '../locale';

export const phrases: Phrases = {
  points: { other: '{count} points' },
  days: { one: '{count} day', other: '{count} days' },
  higher: '{points} higher',
  lower: '{points} lower',
  factors: {
    habit: 'the habit “{name}”',
    tag: 'the tag “{name}”',
    sleep: 'at least {hours} hours of sleep',
    steps: 'at least {steps} steps',
  },
  habit: 'the habit “{name}”',
  sameDayComparison:
    'on average {gap} on the {daysWith} with {factor} than on the {daysWithout} without',
  nextDayComparison:
    'on average {gap} on the {daysWith} after a day with {factor} than on the {daysWithout} after a day without',
  weekComparison: 'on average {gap} that week ({average} out of 5) than in the weeks before',
  habitComparison: 'on average {gap} on days with {factor}',
  habitChange: '{days} that week, compared with {daysBefore} the week before',
  habitProgress: '{doneCount} of the {days} it was due in the past week',
  stableWeekday: '{weekday}s (an average of {average} over {days})',
  bestDay: '{weekday} ({score} out of 5, against an average of {average})',
  average: '{average} out of 5 over {days}',
};
