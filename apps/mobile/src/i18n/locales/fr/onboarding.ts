import type { Translation } from '../../translation';

export const onboarding: Translation['onboarding'] = {
  title: 'Découvrez ce qui accompagne vos meilleurs jours',
  subtitle:
    'Deux gestes par jour, une première observation après une semaine. Sans compte : votre journal reste sur votre téléphone.',
  start: 'Commencer',
};
