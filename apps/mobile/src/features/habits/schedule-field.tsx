import type { HabitInput } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../ui/field';
import { SegmentedControl } from '../../ui/segmented-control';
import { WeekdayPicker } from '../../ui/weekday-picker';
import { translateFieldError } from './translate-field-error';

export function ScheduleField({ control }: { control: Control<HabitInput> }): ReactNode {
  const { t } = useTranslation();
  const { field: frequency } = useController({ control, name: 'frequency' });
  const { field: weekdays, fieldState } = useController({ control, name: 'weekdays' });
  const hasWeekdays = frequency.value === 'weekdays';
  return (
    <Field
      label={t('habits.form.frequency')}
      error={hasWeekdays ? translateFieldError(fieldState.error, t) : undefined}
    >
      <SegmentedControl
        label={t('habits.form.frequency')}
        options={[
          { value: 'daily', label: t('habits.everyDay') },
          { value: 'weekdays', label: t('habits.form.chosenDays') },
        ]}
        value={frequency.value}
        onChange={frequency.onChange}
      />
      {hasWeekdays && (
        <WeekdayPicker
          label={t('habits.form.chosenDays')}
          weekdays={weekdays.value}
          onChange={weekdays.onChange}
        />
      )}
    </Field>
  );
}
