import {
  MAX_REMINDER_COUNT,
  normalizeReminderTimes,
  suggestReminderTime,
} from '@mood-habit-journal/domain';
import { useFocusEffect } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../database/settings';
import { useDatabase, useSettings } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/list-row';
import { NoticeRow } from '../../ui/notice-row';
import { Section } from '../../ui/section';
import { useShowToast } from '../../ui/toast';
import { ReminderRow } from './reminder-row';

/** The stored times are sorted and distinct; these keep their order while the picker is open. */
interface Draft {
  times: string[];
  editedIndex: number;
}

export function ReminderSection({
  maxCount = MAX_REMINDER_COUNT,
}: {
  maxCount?: number;
}): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { reminderTimes } = useSettings();
  const showToast = useShowToast();
  const { isPermissionMissing, requestPermission, enableNotifications } =
    useNotificationPermission();
  const [draft, setDraft] = useState<Draft | null>(null);
  const times = draft?.times ?? reminderTimes;
  const suggestedTime = suggestReminderTime(times, maxCount);

  // Another screen can replace the stored times, by a restore for example.
  useFocusEffect(useCallback(() => () => setDraft(null), []));

  function saveTimes(newTimes: string[]): Promise<void> {
    return updateSettings(database, { reminderTimes: normalizeReminderTimes(newTimes) });
  }

  const addReminder = useAction(async (time: string) => {
    await requestPermission();
    const newTimes = normalizeReminderTimes([...times, time]);
    await saveTimes(newTimes);
    setDraft({ times: newTimes, editedIndex: newTimes.indexOf(time) });
  });

  const removeReminder = useAction(async (removedIndex: number) => {
    await saveTimes(times.filter((_, index) => index !== removedIndex));
    setDraft(null);
  });

  // `useAction` would drop an adjustment that arrives while the previous one is being saved.
  function changeReminder(editedIndex: number, newTime: string): void {
    const newTimes = times.map((time, index) => (index === editedIndex ? newTime : time));
    setDraft({ times: newTimes, editedIndex });
    saveTimes(newTimes).catch(() => showToast(t('app.saveFailed')));
  }

  return (
    <Section title={t('reminders.title')} footnote={t('reminders.footnote')}>
      {times.map((time, index) => (
        <ReminderRow
          key={index}
          time={time}
          isEditing={draft?.editedIndex === index}
          onEditStart={() => setDraft({ times, editedIndex: index })}
          onEditEnd={() => setDraft(null)}
          onChange={(newTime) => changeReminder(index, newTime)}
          onRemove={() => removeReminder.run(index)}
        />
      ))}
      {suggestedTime !== undefined && (
        <ButtonRow
          icon={BellPlus}
          title={t('reminders.add')}
          trailing={null}
          onPress={() => addReminder.run(suggestedTime)}
        />
      )}
      {times.length > 0 && isPermissionMissing && (
        <NoticeRow message={t('reminders.permissionMissing')}>
          <Button label={t('reminders.allow')} onPress={enableNotifications} />
        </NoticeRow>
      )}
    </Section>
  );
}
