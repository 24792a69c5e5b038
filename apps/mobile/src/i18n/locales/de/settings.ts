import type { Translation } from '../../translation';

export const settings: Translation['settings'] = {
  appearance: 'Darstellung',
  language: 'Sprache',
  deviceLanguage: 'Wie auf dem Handy',
  themeLabel: 'Design',
  theme: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
};
