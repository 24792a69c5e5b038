import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type HabitInput, habitInputSchema } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { Button } from '../../ui/button';
import { SwitchRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { AppearanceFields } from './appearance-fields';
import type { HabitSuggestion } from './habit-suggestions';
import { ScheduleField } from './schedule-field';
import { SuggestionCarousel } from './suggestion-lists';
import { translateFieldError } from './translate-field-error';
import { useSaveHabit } from './use-save-habit';

interface HabitFormProps {
  habitId: string;
  initialInput: HabitInput;
  suggestions: HabitSuggestion[];
  canArchive: boolean;
}

export function HabitForm({
  habitId,
  initialInput,
  suggestions,
  canArchive,
}: HabitFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setValue } = useForm<HabitInput>({
    resolver: standardSchemaResolver(habitInputSchema),
    defaultValues: initialInput,
    // By default the resolver stops at a name error and skips the weekday check.
    criteriaMode: 'all',
  });
  const closeScreen = useDiscardConfirmation(formState.isDirty);
  const saveInput = useSaveHabit(habitId, closeScreen);

  function applySuggestion({ name, icon, color }: HabitSuggestion): void {
    setValue('icon', icon);
    setValue('color', color);
    setValue('name', name, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <ScrollScreen footer={<Button label={t('app.save')} onPress={handleSubmit(saveInput)} />}>
      <Controller
        control={control}
        name="name"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('habits.form.name')}
            value={value}
            onChangeText={onChange}
            returnKeyType="done"
            error={translateFieldError(fieldState.error, t)}
          />
        )}
      />
      {suggestions.length > 0 && (
        <SuggestionCarousel suggestions={suggestions} onSelect={applySuggestion} />
      )}
      <ScheduleField control={control} />
      <AppearanceFields control={control} />
      {canArchive && (
        <Section>
          <Controller
            control={control}
            name="archived"
            render={({ field }) => (
              <SwitchRow
                title={t('habits.detail.archive')}
                description={t('habits.detail.archiveHint')}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        </Section>
      )}
    </ScrollScreen>
  );
}
