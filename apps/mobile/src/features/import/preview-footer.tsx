import type { ImportPreview } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { WriteProgress } from '../../ui/write-progress';
import { ChooseFileButton } from './choose-file-button';

interface PreviewFooterProps {
  preview: ImportPreview;
  importAction: Action<[]>;
}

export function PreviewFooter({ preview, importAction }: PreviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const { dateRange, ...additionCounts } = preview.additions;
  if (importAction.isPending) {
    return <WriteProgress label={t('importData.preview.progress')} />;
  }
  if (Object.values(additionCounts).every((count) => count === 0)) {
    return (
      <>
        <Text variant="callout" align="center">
          {t('importData.preview.nothingNew')}
        </Text>
        <ChooseFileButton label={t('dataTransfer.restore.chooseAnother')} />
      </>
    );
  }
  return (
    <Button
      label={t('importData.preview.action')}
      disabled={preview.weekdayQuestions.some(({ weekdays }) => weekdays.length === 0)}
      onPress={importAction.run}
    />
  );
}
