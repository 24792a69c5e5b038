import type { Language } from '@mood-habit-journal/domain';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createRequiredContext } from '../hooks/create-required-context';
import type { Formatter } from './formatter';
import { createLocale, type Locale } from './locale';

const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleContext');

export { useLocale };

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
  // A new i18n instance per language makes `t` and `formatter` change in the same render.
  const locale = useMemo(() => createLocale(language), [language]);
  return (
    <I18nextProvider i18n={locale.i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
