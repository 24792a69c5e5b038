import type { ReactNode } from 'react';
import { observeInitialJournalEntry } from '../../database/journal-entries';
import { useJournalPrompt } from '../../hooks/use-journal-prompt';
import { useLastDefined } from '../../hooks/use-last-defined';
import { useQuery } from '../../hooks/use-query';
import { useFormatter } from '../../i18n/language-provider';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { LoadingState } from '../../ui/loading-state';
import { JournalEditor } from './journal-editor';

export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>): ReactNode {
  const { date } = route.params;
  const entry = useQuery(observeInitialJournalEntry, date);
  // The editor must stay mounted while the prompt reloads.
  const dayPrompt = useLastDefined(useJournalPrompt(date));
  useScreenTitle(useFormatter().formatDate(date, 'full'));

  if (entry === undefined || dayPrompt === undefined) {
    return <LoadingState />;
  }
  return (
    <JournalEditor
      key={date}
      date={date}
      initialPrompt={entry?.prompt ?? dayPrompt}
      initialBody={entry?.body ?? ''}
    />
  );
}
