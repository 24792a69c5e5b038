import type { TranslationWithoutSingular } from '../../translation';

export const settings: TranslationWithoutSingular['settings'] = {
  appearance: '表示',
  language: '言語',
  deviceLanguage: '端末の設定に合わせる',
  themeLabel: 'テーマ',
  theme: {
    system: '自動',
    light: 'ライト',
    dark: 'ダーク',
  },
};
