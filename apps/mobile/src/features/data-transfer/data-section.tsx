import Archive from 'lucide-react-native/icons/archive';
import Braces from 'lucide-react-native/icons/braces';
import Sheet from 'lucide-react-native/icons/sheet';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LAST_BACKUP_DATE } from '../../database/backup-status';
import { observeDeviceValue } from '../../database/device-values';
import { observeCanUndoRestore } from '../../database/undo-snapshots';
import { useFocusedQuery } from '../../hooks/use-query';
import { useFormatter } from '../../i18n/language-provider';
import { useAppNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { ImportRow } from './import-row';
import { RestoreRow } from './restore-row';
import { ShareRow } from './share-row';
import { UndoRestoreRow } from './undo-restore-row';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const canUndoRestore = useFocusedQuery(observeCanUndoRestore);
  const lastBackupDate = useFocusedQuery(observeDeviceValue, LAST_BACKUP_DATE);
  const backupStatus = lastBackupDate
    ? t('dataTransfer.backup.lastCreated', { date: formatter.formatDate(lastBackupDate, 'medium') })
    : t('dataTransfer.backup.neverCreated');
  return (
    <>
      <Section title={t('dataTransfer.sectionTitle')} footnote={t('dataTransfer.footnote')}>
        <ShareRow
          format="backup"
          icon={Archive}
          title={t('dataTransfer.backup.create')}
          description={backupStatus}
        />
        <RestoreRow />
        {canUndoRestore && <UndoRestoreRow />}
        <ImportRow />
        <ShareRow
          format="csv"
          icon={Sheet}
          title={t('dataTransfer.exportCsv')}
          description={t('dataTransfer.exportCsvDescription')}
        />
        <ShareRow format="json" icon={Braces} title={t('dataTransfer.exportJson')} />
      </Section>
      <Section>
        <ButtonRow
          icon={Trash}
          title={t('dataTransfer.deleteAll.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAll')}
        />
      </Section>
    </>
  );
}
