import type { Translation } from '../../translation';

export const settings: Translation['settings'] = {
  appearance: 'Apariencia',
  language: 'Idioma',
  deviceLanguage: 'Igual que el teléfono',
  themeLabel: 'Tema',
  theme: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
};
