import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { yieldToEventLoop } from '../../concurrency/yield-to-event-loop';
import { restoreUserData } from '../../database/user-data';
import { useDatabase, useServices, useSettings } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { HeadingBlock } from '../../ui/heading-block';
import { ScrollScreen } from '../../ui/screen';
import { useShowToast } from '../../ui/toast';
import { RecordSummaryCard } from '../../ui/record-summary-card';
import { WriteProgress } from '../../ui/write-progress';
import type { RestorePreview } from './use-restore-preview';

interface RestoreConfirmationProps {
  fileName: string;
  preview: RestorePreview;
  onRestored: () => void;
}

export function RestoreConfirmation({
  fileName,
  preview,
  onRestored,
}: RestoreConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { clock } = useServices();
  const { onboardingDone } = useSettings();
  const showToast = useShowToast();
  const { backup, backupSummary, currentSummary } = preview;
  const mode = currentSummary ? 'replace' : 'fresh';

  const restore = useAction(async () => {
    await yieldToEventLoop();
    await restoreUserData(database, backup, clock.getNow());
    if (onboardingDone) {
      onRestored();
    } else {
      // The restore ends onboarding, which closes this screen.
      showToast(t('dataTransfer.restore.done'));
    }
  }, t('dataTransfer.restore.writeFailed'));

  const footer = restore.isPending ? (
    <WriteProgress label={t('dataTransfer.restore.progress')} />
  ) : (
    <Button label={t(`dataTransfer.restore.${mode}.action`)} onPress={restore.run} />
  );
  return (
    <ScrollScreen footer={footer}>
      <HeadingBlock
        title={t(`dataTransfer.restore.${mode}.question`)}
        description={t(`dataTransfer.restore.${mode}.consequence`)}
      />
      <RecordSummaryCard
        title={t('dataTransfer.summary.inFile')}
        fileName={fileName}
        summary={backupSummary}
      />
      {currentSummary && (
        <RecordSummaryCard title={t('dataTransfer.summary.toReplace')} summary={currentSummary} />
      )}
    </ScrollScreen>
  );
}
