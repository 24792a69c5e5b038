import type { TranslationWithoutSingular } from '../../translation';

export const settings: TranslationWithoutSingular['settings'] = {
  appearance: '外观',
  language: '语言',
  deviceLanguage: '跟随系统',
  themeLabel: '主题',
  theme: {
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
};
