import type { LocalDate } from '@mood-habit-journal/domain';
import { useEffect, useState } from 'react';
import { saveJournalEntry } from '../../database/journal-entries';
import { useDatabase, useServices } from '../../hooks/app-contexts';
import { useLifecycleListener } from '../../hooks/use-lifecycle-listener';
import { Autosaver, type SaveStatus } from './autosaver';

/** Binds an `Autosaver` to the initial `date` and `prompt`; flushes on backgrounding and unmount. */
export function useJournalAutosave(
  date: LocalDate,
  prompt: string,
): { autosaver: Autosaver; status: SaveStatus } {
  const { clock } = useServices();
  const database = useDatabase();
  const [status, setStatus] = useState<SaveStatus>('unchanged');
  const [autosaver] = useState(
    () =>
      new Autosaver(
        (body) => saveJournalEntry(database, { date, prompt, body }, clock.getNow()),
        setStatus,
      ),
  );

  useEffect(() => () => void autosaver.flushText(), [autosaver]);

  useLifecycleListener((state) => {
    if (state !== 'active') {
      void autosaver.flushText();
    }
  });

  return { autosaver, status };
}
