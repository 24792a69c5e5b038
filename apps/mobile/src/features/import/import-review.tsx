import {
  DEFAULT_IMPORT_CHOICES,
  type ImportContext,
  ImportError,
  type MoodScore,
  parseImportFile,
  previewImport,
  type RecordSummary,
} from '@mood-habit-journal/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { yieldToEventLoop } from '../../concurrency/yield-to-event-loop';
import { importDiary } from '../../database/import-records';
import { useDatabase, useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { getTagLabel } from '../../i18n/tag-label';
import type { ImportFile } from './load-import-file';
import { MoodMappingStep } from './mood-mapping-step';
import { PreviewFooter } from './preview-footer';
import { PreviewStep } from './preview-step';

interface ImportReviewProps {
  file: ImportFile;
  onImported: (additions: RecordSummary) => void;
  onRejected: (error: ImportError) => void;
}

/** Holds the user's answers across the mood mapping and the preview, and runs the import. */
export function ImportReview({ file, onImported, onRejected }: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { clock } = useServices();
  const moodNames = file.diary.unknownMoodNames;
  const [step, setStep] = useState<'moods' | 'preview'>(moodNames.length > 0 ? 'moods' : 'preview');
  const [scoresByMoodName, setScoresByMoodName] = useState(new Map<string, MoodScore>());
  const [diary, setDiary] = useState(file.diary);
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES);
  const context = useMemo<ImportContext>(
    () => ({
      existingRecords: file.existingRecords,
      getTagLabel: (tag) => getTagLabel(tag, t),
      now: clock.getNow(),
    }),
    [file, t, clock],
  );
  const preview = useMemo(() => previewImport(diary, choices, context), [diary, choices, context]);

  const applyMoodScores = useAction(async () => {
    // Parsing blocks the thread, so the pending state must render first.
    await yieldToEventLoop();
    setDiary(parseImportFile(file.bytes, Object.fromEntries(scoresByMoodName)));
    setStep('preview');
  });

  const runImport = useAction(async () => {
    await yieldToEventLoop();
    try {
      await importDiary(database, diary, choices, { ...context, now: clock.getNow() });
      onImported(preview.additions);
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      onRejected(error);
    }
  }, t('dataTransfer.restore.writeFailed'));

  const hasAnswers = scoresByMoodName.size > 0 || choices !== DEFAULT_IMPORT_CHOICES;
  useDiscardConfirmation(hasAnswers && !runImport.isPending);

  return step === 'moods' ? (
    <MoodMappingStep
      moodNames={moodNames}
      scoresByMoodName={scoresByMoodName}
      onChange={setScoresByMoodName}
      continueAction={applyMoodScores}
    />
  ) : (
    <PreviewStep
      format={diary.format}
      preview={preview}
      onChoicesChange={setChoices}
      onEditMoods={
        moodNames.length > 0 && !runImport.isPending ? () => setStep('moods') : undefined
      }
      footer={<PreviewFooter preview={preview} importAction={runImport} />}
    />
  );
}
