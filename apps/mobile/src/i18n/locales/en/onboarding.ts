export const onboarding = {
  title: 'Find out what goes with your better days',
  subtitle:
    'Two taps a day, and a first insight after a week. No account: your diary stays on your phone.',
  start: 'Get started',
};
