import type { TranslationWithoutSingular } from '../../translation';

export const settings: TranslationWithoutSingular['settings'] = {
  appearance: '화면',
  language: '언어',
  deviceLanguage: '휴대폰 언어 사용',
  themeLabel: '테마',
  theme: {
    system: '시스템',
    light: '라이트',
    dark: '다크',
  },
};
