import type { Habit } from '@mood-habit-journal/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteHabit } from '../../database/habits';
import { useDatabase } from '../../hooks/app-contexts';
import { useDestructiveAction } from '../../hooks/use-destructive-action';
import { useAppNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useSaveHabit } from './use-save-habit';

export function HabitActions({ habit }: { habit: Habit }): ReactNode {
  const { id, name, icon, color, frequency, weekdays, archived } = habit;
  const { t } = useTranslation();
  const database = useDatabase();
  const navigation = useAppNavigation();
  // Unlike `goBack`, `popTo` does nothing more when a double tap calls it twice.
  const returnToList = (): void => navigation.popTo('Tabs');
  const saveInput = useSaveHabit(id, returnToList);

  const deletion = useDestructiveAction(
    { title: t('habits.detail.deleteTitle', { name }), message: t('habits.detail.deleteMessage') },
    async () => {
      await deleteHabit(database, id);
      returnToList();
    },
  );

  return (
    <Section>
      <ButtonRow
        icon={archived ? ArchiveRestore : Archive}
        title={t(archived ? 'habits.detail.unarchive' : 'habits.detail.archive')}
        description={archived ? undefined : t('habits.detail.archiveHint')}
        trailing={null}
        onPress={() => saveInput({ name, icon, color, frequency, weekdays, archived: !archived })}
      />
      <ButtonRow
        isDestructive
        icon={Trash}
        title={t('habits.detail.delete')}
        trailing={null}
        onPress={deletion.run}
      />
    </Section>
  );
}
