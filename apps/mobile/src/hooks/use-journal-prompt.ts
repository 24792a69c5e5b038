import type { LocalDate } from '@mood-habit-journal/domain';
import { useTranslation } from 'react-i18next';
import { observeAiPromptText } from '../database/daily-prompt';
import { useLanguage } from '../i18n/language-provider';
import { selectDailyText } from '../i18n/select-daily-text';
import { useQuery } from './use-query';

/** Returns the prompt for an entry on `date` that has not been started; undefined while loading. */
export function useJournalPrompt(date: LocalDate): string | undefined {
  const { t } = useTranslation();
  const aiText = useQuery(observeAiPromptText, date, useLanguage());
  return aiText === null
    ? selectDailyText(t('prompts.local', { returnObjects: true }), date)
    : aiText;
}
