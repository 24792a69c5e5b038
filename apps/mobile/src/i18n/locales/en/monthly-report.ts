export const monthlyReport = {
  title: 'Monthly report',
  rowDescription: 'A PDF of {{month}}, without journal text',
  loggedDays: 'Mood logged on {{logged}} of {{total}} days',
  noMoods: 'No mood was logged this month.',
  calendar: 'Mood by day',
  distribution: 'Days at each mood',
  averages: 'Daily averages',
  change: 'Change',
  metric: {
    mood: 'Mood (1 to 5)',
    sleep: 'Sleep (hours)',
    steps: 'Steps',
  },
  loggedDayCount: 'Days with a mood',
  weekdays: 'Average by weekday',
  tags: 'Most used tags',
  habits: 'Habits on planned days',
  doneDays: 'Days done',
  dayRatio: '{{done}} of {{scheduled}}',
  insights: 'Insights',
  disclaimer:
    'Mood and habits are self-reported. This report shows what goes together, not what causes what, and is not a diagnosis. It contains no journal text.',
};
