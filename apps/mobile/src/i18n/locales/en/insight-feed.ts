export const insightFeed = {
  title: {
    first: 'Your first insight',
    weekly: 'Weekly insight',
    coaching: 'Daily coaching',
  },
  period: '{{start}} – {{end}}',
  locked: {
    weekly: 'Every Monday: what was different about your week, and which patterns hold up.',
    coaching: 'One small suggestion each day, based on your last seven days.',
  },
  notEnoughData:
    'Not enough data for last week. Log your mood on at least {{dayCount}} days this week, and your insight arrives on Monday. Days you fill in later count too.',
  nextWeekly: 'Last week’s insight is at the top of this page. The next one arrives on Monday.',
  preparing: 'Looking at your recent days…',
  failed: 'AI wording isn’t available right now.',
  retry: 'Retry',
  offline: 'You’re offline. We’ll retry when you’re connected again.',
  history: {
    title: 'All insights',
  },
  ai: {
    title: 'AI wording',
    description:
      'To write insights and prompts, our server gets statistics, mood scores, built-in tags and a random ID, but never anything you type.',
    sectionTitle: 'Privacy',
  },
  support: {
    title: 'It’s been a hard few days',
    message:
      'You don’t have to carry this alone. Talking to someone can help: a person you trust, or a free, confidential helpline.',
    open: 'Find a helpline',
    dismiss: 'Dismiss',
    openFailed: 'The page couldn’t be opened. You can find it at findahelpline.com.',
  },
};
