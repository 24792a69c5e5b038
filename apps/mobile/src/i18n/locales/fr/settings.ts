import type { Translation } from '../../translation';

export const settings: Translation['settings'] = {
  appearance: 'Apparence',
  language: 'Langue',
  deviceLanguage: 'Comme le téléphone',
  themeLabel: 'Thème',
  theme: {
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
};
