export const health = {
  title: 'Health',
  switchLabel: 'Apple Health',
  footnote: 'See how your steps and sleep go with your mood. The app only reads them.',
  problem: {
    noData:
      'No steps or sleep were found for the last 30 days. Either access is off or nothing was recorded. In the Health app, tap your picture, then Apps, to check access.',
    notRequested: 'Apple Health isn’t connected on this phone yet. Turn it on to allow access.',
  },
  readFailed: 'Apple Health data couldn’t be read. Try again in a moment.',
  syncFailed: 'Steps and sleep couldn’t be updated. The app will try again later.',
  removeData: 'Remove saved steps and sleep',
  removeTitle: 'Remove saved steps and sleep?',
  removeMessage: 'They will no longer appear in your insights. Nothing changes in Apple Health.',
  remove: 'Remove',
  keep: 'Keep',
};
