import type { LocalDate } from '@mood-habit-journal/domain';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { deleteJournalEntry } from '../../database/journal-entries';
import { useDatabase } from '../../hooks/app-contexts';
import { useDestructiveAction } from '../../hooks/use-destructive-action';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/error-text';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { KeyboardSafeView, useBottomPadding } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import { JournalBodyField } from './journal-body-field';
import { useJournalAutosave } from './use-journal-autosave';

interface JournalEditorProps {
  date: LocalDate;
  initialPrompt: string;
  initialBody: string;
}

export function JournalEditor({ date, initialPrompt, initialBody }: JournalEditorProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const navigation = useAppNavigation();
  const bottomPadding = useBottomPadding();
  // An AI prompt that arrives later must not replace the one that the user is answering.
  const [prompt] = useState(initialPrompt);
  const { autosaver, status } = useJournalAutosave(date, prompt);
  const closeScreen = useDiscardConfirmation(status === 'unsaved' || status === 'failed', () =>
    autosaver.flushText(),
  );

  const deleteEntry = useDestructiveAction(
    { title: t('journal.deleteTitle'), message: t('journal.deleteMessage') },
    async () => {
      // Flushing first stops a scheduled save from recreating the entry.
      await autosaver.flushText();
      await deleteJournalEntry(database, date);
      autosaver.discardText();
      closeScreen();
    },
  );

  return (
    <KeyboardSafeView>
      <Column fill gap="sm" style={[styles.container, bottomPadding]}>
        {prompt !== '' && (
          <ScrollView style={styles.prompt}>
            <Text role="heading" variant="headline" color="accent">
              {prompt}
            </Text>
          </ScrollView>
        )}
        <JournalBodyField
          initialBody={initialBody}
          onChangeBody={(body) => autosaver.scheduleSave(body)}
        />
        {status === 'failed' && <ErrorText message={t('app.saveFailed')} />}
        <Row gap="sm">
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('journal.deleteEntry')}
            onPress={deleteEntry.run}
          />
          <Column fill>
            {status !== 'failed' && (
              <Text variant="caption" color="textSecondary" align="center">
                {t(status === 'saved' ? 'journal.saved' : 'journal.savesAutomatically')}
              </Text>
            )}
          </Column>
          <Button label={t('app.done')} onPress={navigation.goBack} />
        </Row>
      </Column>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  // Leaves room for the text with a large font and an open keyboard.
  prompt: { flexGrow: 0, maxHeight: '25%' },
});
