import { useTranslation } from 'react-i18next';
import type { Locale } from '../../i18n/insight-template';
import { useFormatter, useLanguage } from '../../i18n/language-provider';

export function useLocale(): Locale {
  const { t } = useTranslation();
  return { t, language: useLanguage(), formatter: useFormatter() };
}
