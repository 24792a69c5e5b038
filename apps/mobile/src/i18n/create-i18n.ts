// Hermes lacks Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import type { Language } from '@mood-habit-journal/domain';
import { createInstance, type i18n } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { pt } from './locales/pt';
import { zh } from './locales/zh';
import type { TranslationWithoutSingular } from './translation';

const resources: Record<Language, { translation: TranslationWithoutSingular }> = {
  en: { translation: en },
  ko: { translation: ko },
  ja: { translation: ja },
  zh: { translation: zh },
  de: { translation: de },
  es: { translation: es },
  fr: { translation: fr },
  pt: { translation: pt },
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // Text components show strings verbatim, so HTML escaping would corrupt user text.
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
