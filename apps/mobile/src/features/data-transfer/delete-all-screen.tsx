import { DELETE_CONFIRMATION_WORD, isDeleteConfirmation } from '@mood-habit-journal/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { observeRecordSummary } from '../../database/record-summary';
import { deleteAllData } from '../../database/user-data';
import { useDatabase, useIsPaid, useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-query';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { RecordSummaryCard } from '../../ui/record-summary-card';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useShowToast } from '../../ui/toast';
import { useShareUserData } from './use-share-user-data';

export function DeleteAllScreen(): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { documentService } = useServices();
  const isPaid = useIsPaid();
  const showToast = useShowToast();
  const summary = useQuery(observeRecordSummary);
  const [confirmationText, setConfirmationText] = useState('');
  const backup = useShareUserData('backup');
  useScreenTitle(t('dataTransfer.deleteAll.title'));

  const deletion = useAction(async () => {
    await Promise.all([documentService.deleteCachedFiles(), deleteAllData(database)]);
    showToast(t('dataTransfer.deleteAll.done'));
  }, t('dataTransfer.deleteAll.failed'));

  const footer = (
    <>
      <TextField
        label={t('dataTransfer.deleteAll.fieldLabel', { word: DELETE_CONFIRMATION_WORD })}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="destructivePrimary"
        label={t('dataTransfer.deleteAll.action')}
        disabled={!isDeleteConfirmation(confirmationText) || backup.isPending}
        isPending={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <Card title={t('dataTransfer.deleteAll.warning')}>
        <Text variant="callout" color="textSecondary">
          {t('dataTransfer.deleteAll.consequence')}
        </Text>
        {isPaid && (
          <Text variant="callout" color="textSecondary">
            {t('dataTransfer.deleteAll.subscription')}
          </Text>
        )}
        <Button
          variant="secondary"
          label={t('dataTransfer.deleteAll.backUpFirst')}
          disabled={deletion.isPending}
          isPending={backup.isPending}
          onPress={backup.run}
        />
      </Card>
      {summary && <RecordSummaryCard title={t('dataTransfer.summary.onPhone')} summary={summary} />}
    </ScrollScreen>
  );
}
