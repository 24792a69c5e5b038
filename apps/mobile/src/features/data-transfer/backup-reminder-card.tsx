import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BACKUP_REMINDER_RESET_DATE, observeIsBackupDue } from '../../database/backup-status';
import { saveDeviceValue } from '../../database/device-values';
import { useDatabase, useToday } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useFocusedQuery } from '../../hooks/use-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useShareUserData } from './use-share-user-data';

export function BackupReminderCard(): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const today = useToday();
  const isBackupDue = useFocusedQuery(observeIsBackupDue, today);
  const backup = useShareUserData('backup');
  const dismissal = useAction(() => saveDeviceValue(database, BACKUP_REMINDER_RESET_DATE, today));
  if (!isBackupDue) {
    return null;
  }
  return (
    <Card title={t('dataTransfer.reminder.title')}>
      <Text variant="callout" color="textSecondary">
        {t('dataTransfer.reminder.message')}
      </Text>
      <Column>
        <Button
          variant="secondary"
          label={t('dataTransfer.backup.create')}
          isPending={backup.isPending}
          onPress={backup.run}
        />
        <Button
          variant="plain"
          label={t('dataTransfer.reminder.dismiss')}
          onPress={dismissal.run}
        />
      </Column>
    </Card>
  );
}
