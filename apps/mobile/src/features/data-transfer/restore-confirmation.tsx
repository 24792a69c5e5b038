import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { yieldToEventLoop } from '../../concurrency/yield-to-event-loop';
import { restoreUserData } from '../../database/user-data';
import { useDatabase, useServices, useSettings } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { Button } from '../../ui/button';
import { HeadingBlock } from '../../ui/heading-block';
import { NoticeRow } from '../../ui/notice-row';
import { ScrollScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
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
  const { clock, healthSource } = useServices();
  const { healthEnabled, onboardingDone } = useSettings();
  const { isPermissionMissing, requestPermission } = useNotificationPermission();
  const showToast = useShowToast();
  const { backup, backupSummary, currentSummary } = preview;
  const mode = currentSummary ? 'replace' : 'fresh';
  const isHealthAccessMissing =
    backup.settings.healthEnabled && healthSource.isAvailable && !healthEnabled;

  const restore = useAction(async () => {
    if (backup.settings.reminderTimes.length > 0 && isPermissionMissing) {
      await requestPermission();
    }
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
      {isHealthAccessMissing && (
        <Section>
          <NoticeRow message={t('dataTransfer.restore.healthNotice')} />
        </Section>
      )}
    </ScrollScreen>
  );
}
