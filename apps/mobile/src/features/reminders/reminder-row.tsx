import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/app-contexts';
import { useFormatter, useLanguage } from '../../i18n/language-provider';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/theme-tokens';
import { Touchable } from '../../ui/touchable';

interface ReminderRowProps {
  time: string;
  isEditing: boolean;
  onEditStart: () => void;
  onEditEnd: () => void;
  onChange: (time: string) => void;
  onRemove: () => void;
}

export function ReminderRow({
  time,
  isEditing,
  onEditStart,
  onEditEnd,
  onChange,
  onRemove,
}: ReminderRowProps): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const formattedTime = useFormatter().formatTime(time);
  return (
    <>
      <Row style={styles.row}>
        <Touchable
          role="button"
          aria-label={t('reminders.edit', { time: formattedTime })}
          aria-expanded={isEditing}
          onPress={isEditing ? onEditEnd : onEditStart}
          style={styles.timeButton}
        >
          <Icon icon={Bell} color="accent" />
          <View
            style={[styles.time, { backgroundColor: colors[isEditing ? 'accent' : 'accentMuted'] }]}
          >
            <Text variant="headline" color={isEditing ? 'onAccent' : 'accent'}>
              {formattedTime}
            </Text>
          </View>
        </Touchable>
        {isEditing ? (
          <IconButton icon={Check} label={t('app.done')} onPress={onEditEnd} />
        ) : (
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('reminders.remove', { time: formattedTime })}
            onPress={onRemove}
          />
        )}
      </Row>
      {isEditing && (
        <View style={styles.picker}>
          <TimePicker
            time={time}
            locale={language}
            colorScheme={scheme}
            accessibilityLabel={t('reminders.time')}
            onChange={onChange}
            onClose={onEditEnd}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  timeButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  time: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  picker: { alignItems: 'center' },
});
