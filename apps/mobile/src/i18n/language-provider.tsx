import type { Language } from '@mood-habit-journal/domain';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createRequiredContext } from '../hooks/create-required-context';
import { createI18n } from './create-i18n';
import { Formatter } from './formatter';

const [LocaleContext, useLocale] = createRequiredContext<{
  language: Language;
  formatter: Formatter;
}>('LocaleContext');

export function useLanguage(): Language {
  return useLocale().language;
}

export function useFormatter(): Formatter {
  return useLocale().formatter;
}

export function LanguageProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactNode {
  // One instance per language makes `t`, `language` and `formatter` change in the same render.
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(() => ({ language, formatter: new Formatter(language) }), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
