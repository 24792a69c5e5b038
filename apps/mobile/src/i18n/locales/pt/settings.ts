import type { Translation } from '../../translation';

export const settings: Translation['settings'] = {
  appearance: 'Aparência',
  language: 'Idioma',
  deviceLanguage: 'Igual ao celular',
  themeLabel: 'Tema',
  theme: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
  },
};
