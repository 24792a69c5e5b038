import type { Translation } from '../../translation';

export const onboarding: Translation['onboarding'] = {
  title: 'Entdecke, was zu deinen guten Tagen gehört',
  subtitle:
    'Täglich zweimal tippen, und nach einer Woche kommt die erste Erkenntnis. Ohne Konto: Dein Tagebuch bleibt auf deinem Handy.',
  start: 'Los geht’s',
};
