import { screen } from '@testing-library/react-native';
import type { FakeDocumentService } from './fakes/fake-document-service';
import { enterText, pressButton } from './user-actions';

/** Starts on Settings or Onboarding, and ends on the Restore screen. */
export async function pickBackupFile(
  documentService: FakeDocumentService,
  content: string | Uint8Array,
  sizeBytes?: number,
): Promise<void> {
  documentService.setPickedFile({ name: 'backup.json', content, sizeBytes });
  await pressButton('Restore a backup');
}

/** Starts on Settings. Returns the content of the shared file. */
export async function createBackupFile(
  documentService: FakeDocumentService,
): Promise<string | Uint8Array> {
  await pressButton(/Create a backup/);
  await screen.findByText(/Last file created/);
  return documentService.sharedFiles.at(-1)?.content ?? '';
}

/** Starts on Settings. */
export async function submitDeleteAll(confirmationText = 'DELETE'): Promise<void> {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', confirmationText);
  await pressButton('Delete everything');
}
