import type { LocalDate, MoodScore } from '@mood-habit-journal/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveMoodEntry } from '../../database/mood-entries';
import { useDatabase, useServices } from '../../hooks/app-contexts';
import { useLifecycleListener } from '../../hooks/use-lifecycle-listener';
import { useAppNavigation } from '../../navigation/routes';
import { useShowToast } from '../../ui/toast';

interface CheckInDraft {
  date: LocalDate;
  score: MoodScore | null;
  tags: string[];
}

export interface CheckInDraftState {
  /** The unsaved input, or null if there is none. */
  draft: CheckInDraft | null;
  /** The day that stays on screen across midnight, or null if no check-in is in progress. */
  pinnedDate: LocalDate | null;
  setDraft: (draft: CheckInDraft | null) => void;
  /** Saves a draft that has a score. On failure it keeps the draft and resolves to false. */
  saveDraft: () => Promise<boolean>;
}

/** Holds the unsaved check-in, and saves it when the user leaves the screen or the app. */
export function useCheckInDraft(): CheckInDraftState {
  const { t } = useTranslation();
  const { clock } = useServices();
  const database = useDatabase();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [draft, setDraft] = useState<CheckInDraft | null>(null);
  // Tags without a score cannot be saved, so they pin their day only until the user leaves.
  const [isInputActive, setIsInputActive] = useState(false);

  function changeDraft(nextDraft: CheckInDraft | null): void {
    setDraft(nextDraft);
    setIsInputActive(true);
  }

  async function saveDraft(): Promise<boolean> {
    setIsInputActive(false);
    if (!draft?.score) {
      return true;
    }
    try {
      await saveMoodEntry(database, { ...draft, score: draft.score }, clock.getNow());
    } catch {
      showToast(t('app.saveFailed'));
      return false;
    }
    setDraft((latestDraft) => (latestDraft === draft ? null : latestDraft));
    return true;
  }

  const handleBlur = useEffectEvent(saveDraft);
  useEffect(() => navigation.addListener('blur', () => void handleBlur()), [navigation]);

  useLifecycleListener((state) => {
    if (state !== 'active') {
      void saveDraft();
    }
  });

  const pinnedDate = draft && (draft.score !== null || isInputActive) ? draft.date : null;
  return { draft, pinnedDate, setDraft: changeDraft, saveDraft };
}
