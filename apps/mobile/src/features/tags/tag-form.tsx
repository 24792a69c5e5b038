import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  createTagInputSchema,
  MAX_TAG_LABEL_LENGTH,
  type MoodTag,
  type TagInput,
  type TagInputErrorCode,
} from '@mood-habit-journal/domain';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveMoodTag } from '../../database/mood-tags';
import { useDatabase, useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { getTagLabel } from '../../i18n/tag-label';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { SwitchRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

interface TagFormProps {
  /** Undefined creates a tag. */
  editedTag: MoodTag | undefined;
  otherLabels: string[];
}

export function TagForm({ editedTag, otherLabels }: TagFormProps): ReactNode {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const database = useDatabase();
  const [key] = useState(() => editedTag?.key ?? idGenerator.generateId());
  const currentLabel = editedTag ? getTagLabel(editedTag, t) : '';
  const { control, handleSubmit, formState } = useForm<TagInput>({
    resolver: standardSchemaResolver(createTagInputSchema(currentLabel, otherLabels)),
    defaultValues: {
      label: currentLabel,
      kind: editedTag?.kind ?? 'context',
      hidden: editedTag?.hidden ?? false,
    },
  });
  const closeScreen = useDiscardConfirmation(formState.isDirty);

  const saveTag = useAction(
    handleSubmit(async ({ label, kind, hidden }) => {
      const labelKey = editedTag?.labelKey ?? null;
      // A default tag that keeps its name continues to follow the language.
      const customLabel = labelKey && label === t(`mood.tag.${labelKey}`) ? null : label;
      await saveMoodTag(database, { key, labelKey, customLabel, kind, hidden });
      closeScreen();
    }),
  );

  const errorCode = formState.errors.label?.message as TagInputErrorCode | undefined;
  return (
    <ScrollScreen footer={<Button label={t('app.save')} onPress={saveTag.run} />}>
      <Controller
        control={control}
        name="label"
        render={({ field }) => (
          <TextField
            label={t('tags.name')}
            defaultValue={currentLabel}
            onChangeText={field.onChange}
            autoFocus={!editedTag}
            error={errorCode && t(`tags.error.${errorCode}`, { maxLength: MAX_TAG_LABEL_LENGTH })}
          />
        )}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Field label={t('tags.kindLabel')}>
            <SegmentedControl
              label={t('tags.kindLabel')}
              options={[
                { value: 'context', label: t('tags.kind.context') },
                { value: 'feeling', label: t('tags.kind.feeling') },
              ]}
              value={field.value}
              onChange={field.onChange}
            />
            <Text variant="callout" color="textSecondary">
              {t(`tags.kindHint.${field.value}`)}
            </Text>
          </Field>
        )}
      />
      {editedTag && (
        <Controller
          control={control}
          name="hidden"
          render={({ field }) => (
            <Section>
              <SwitchRow
                title={t('tags.hide')}
                description={t('tags.hideHint')}
                value={field.value}
                onValueChange={field.onChange}
              />
            </Section>
          )}
        />
      )}
    </ScrollScreen>
  );
}
