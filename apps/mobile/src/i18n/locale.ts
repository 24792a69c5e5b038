import type { Language } from '@mood-habit-journal/domain';
import type { i18n, TFunction } from 'i18next';
import { createI18n } from './create-i18n';
import { Formatter } from './formatter';

export interface Locale {
  language: Language;
  t: TFunction;
  formatter: Formatter;
}

export function createLocale(language: Language): Locale & { i18n: i18n } {
  const i18n = createI18n(language);
  return { language, i18n, t: i18n.t, formatter: new Formatter(language) };
}
