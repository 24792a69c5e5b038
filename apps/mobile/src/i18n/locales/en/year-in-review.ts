export const yearInReview = {
  title: 'Year in Review',
  year: 'Year',
  emptyTitle: 'Your year starts with one check-in',
  emptyMessage: 'Each day you log adds its color here.',
  heatmapTitle: 'Day by day',
  monthlyTitle: 'Monthly averages',
  quarter: {
    '1': 'first quarter',
    '2': 'second quarter',
    '3': 'third quarter',
    '4': 'fourth quarter',
  },
  growth: {
    higher: 'Your mood averaged {{change}} higher in the {{last}} than in the {{first}}.',
    lower: 'Your mood averaged {{change}} lower in the {{last}} than in the {{first}}.',
    none: 'Your mood was about the same in the {{last}} as in the {{first}}.',
    unavailable:
      'Seeing the change over a year takes two quarters with {{minimum}} logged days each.',
  },
  topHabit: {
    title: 'Top habit',
    summary: 'The habit that went most clearly with a better mood.',
    none: 'No habit clearly went with a better mood in this year’s check-ins.',
  },
  highlights: 'Highlights',
  bestMonth: 'Best month',
  bestMonthValue: '{{month}} · average {{average}}',
  checkInStreak: 'Longest check-in streak',
  habitStreak: 'Longest habit streak',
  topTags: 'Most used tags',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
};
