export const insights = {
  checkIn: 'Log today’s mood',
  progress: {
    title: '{{logged}}/{{total}} days logged',
    remaining_one: 'Log {{count}} more day to get your first insight.',
    remaining_other:
      'Log {{count}} more days to get your first insight. They don’t have to be in a row.',
  },
  heatmapTitle: 'Last 28 days',
  calendar: 'Calendar',
  noCheckIns: 'No check-ins',
  scoreSummary_one: '{{count}} day logged, mood {{average}}',
  scoreSummary_other: '{{count}} days logged, average mood {{average}}',
  daysWith_one: '{{count}} day with',
  daysWith_other: '{{count}} days with',
  daysWithout_one: '{{count}} day without',
  daysWithout_other: '{{count}} days without',
  factor: {
    sleep: '7+ hours of sleep',
    steps: '8,000+ steps',
  },
  evidence: {
    early: 'Could be chance',
    likely: 'Likely pattern',
    strong: 'Strong pattern',
  },
  evidenceMeaning: {
    early:
      'This is what your check-ins show so far, but it isn’t a reliable pattern. Chance, the day of the week or a slow change in your mood could explain it. We’ll keep checking.',
    likely:
      'This is unlikely to be chance alone. It holds over at least three weeks of check-ins, even allowing for weekends and slow changes in your mood. It may still fade as you log more.',
    strong:
      'This is very unlikely to be chance alone. It holds over at least six weeks of check-ins, even allowing for weekends and slow changes in your mood.',
  },
  patterns: {
    title: 'What goes with your mood',
    summary: 'Your mood on days with each one, compared with days without.',
    empty:
      'Nothing to compare yet. Check off habits and tag what you did, and patterns will show up here.',
    dayCounts: '{{withCount}} days with, {{withoutCount}} without',
    nextDay: 'Next day {{gap}} · {{evidence}}',
    showAll: 'Show all',
    showFewer: 'Show fewer',
    noDifference: 'No difference so far',
  },
  unqualified: {
    missing: 'Missing for a comparison: {{days}}',
    footnote:
      'A comparison takes {{minimum}} logged days with a habit and {{minimum}} without. There’s no need to skip a habit for this.',
  },
  weekdays: {
    title: 'Mood by weekday',
    mostStable: '{{weekday}} is your most stable day.',
    mostStableSoFar: 'So far, {{weekday}} has been your most stable day.',
    noneStable: 'No day stands out as the most stable yet.',
  },
  trend: {
    title: 'Mood over time',
    summary: 'Your {{days}}-day average was {{first}} at the start and {{last}} most recently.',
  },
  detail: {
    title: 'Pattern',
    unavailable: 'Not enough days',
    sameDay: {
      title: 'The same day',
      higher: 'On these days, your mood averaged {{gap}} higher.',
      lower: 'On these days, your mood averaged {{gap}} lower.',
      none: 'Your mood was about the same with and without.',
    },
    nextDay: {
      title: 'The next day',
      higher: 'The day after, your mood averaged {{gap}} higher.',
      lower: 'The day after, your mood averaged {{gap}} lower.',
      none: 'No reliable link to the next day’s mood so far.',
    },
    footnote:
      'Based on your check-ins from {{start}} to {{end}}, on a scale of 1 to 5. Numbers are rounded. A pattern shows what goes together, not what causes what.',
  },
  day: {
    edit: 'Edit this day',
    checkIn: 'Log this day',
    habitDone: '{{name}}: done',
    habitNotDone: '{{name}}: not done',
    journal: 'Journal',
    noJournalEntry: 'No entry for this day.',
    editJournalEntry: 'Edit entry',
  },
};
