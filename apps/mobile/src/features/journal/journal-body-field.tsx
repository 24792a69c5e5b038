import { MAX_JOURNAL_BODY_LENGTH } from '@mood-habit-journal/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/language-provider';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { spacing } from '../../ui/theme-tokens';

interface JournalBodyFieldProps {
  initialBody: string;
  onChangeBody: (body: string) => void;
}

/** Uncontrolled: writing a value back would break Korean, Japanese and Chinese composition. */
export function JournalBodyField({ initialBody, onChangeBody }: JournalBodyFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [length, setLength] = useState(initialBody.length);
  // The native input truncates to `maxLength` UTF-16 units, and an imported body can be longer.
  const maxLength = Math.max(MAX_JOURNAL_BODY_LENGTH, initialBody.length);

  function changeBody(body: string): void {
    setLength(body.length);
    onChangeBody(body);
  }

  return (
    <Card style={styles.card}>
      <TextInput
        label={t('journal.bodyLabel')}
        placeholder={t('journal.placeholder')}
        defaultValue={initialBody}
        onChangeText={changeBody}
        maxLength={maxLength}
        autoFocus={initialBody === ''}
        multiline
        style={styles.input}
      />
      <Text variant="caption" color="textSecondary" align="right">
        {formatter.formatNumber(length)} / {formatter.formatNumber(maxLength)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  input: { flex: 1, padding: 0, verticalAlign: 'top' },
});
