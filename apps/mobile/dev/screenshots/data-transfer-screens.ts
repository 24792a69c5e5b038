import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AppDriver } from './app-driver';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../../packages/domain/src/import/fixtures');
const LOOP_ARCHIVE = readFileSync(path.join(FIXTURE_DIRECTORY, 'loop.zip'));
// A custom mood name adds the mapping step.
const DAYLIO_CSV = Buffer.from(
  readFileSync(path.join(FIXTURE_DIRECTORY, 'daylio.csv'), 'utf8').replace(',meh,', ',restless,'),
);
const UNSUPPORTED_FILE = Buffer.from('Plain text');

export async function captureImportScreens(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.openTab('Settings');
  await app.clickButton(t('dataTransfer.import'));
  await app.captureScreen('import');
  await app.pickFile(t('importData.instructions.chooseFile'), 'notes.txt', UNSUPPORTED_FILE);
  await app.captureScreen('import-rejected');
  await app.pickFile(t('dataTransfer.restore.chooseAnother'), 'loop.zip', LOOP_ARCHIVE);
  await app.captureScreen('import-preview-loop');
  await app.navigateBack();

  await app.clickButton(t('dataTransfer.import'));
  await app.pickFile(t('importData.instructions.chooseFile'), 'daylio.csv', DAYLIO_CSV);
  await app.selectRadio(t('mood.score.3'));
  await app.captureScreen('import-moods');
  await app.clickButton(t('importData.continue'));
  await app.clickButton('swim');
  await app.captureScreen('import-preview-daylio');
  await app.clickButton(t('importData.preview.action'));
  await app.captureScreen('import-result');
  await app.navigateBack();
}

export async function captureRestoreScreens(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.openTab('Settings');
  const pendingDownload = app.page.waitForEvent('download');
  await app.clickButton(t('dataTransfer.backup.create'));
  const download = await pendingDownload;
  const backup = readFileSync(await download.path());

  await app.pickFile(t('dataTransfer.restore.row'), 'notes.txt', UNSUPPORTED_FILE);
  await app.captureScreen('restore-rejected');
  await app.pickFile(t('dataTransfer.restore.chooseAnother'), download.suggestedFilename(), backup);
  await app.captureScreen('restore');
  await app.clickButton(t('dataTransfer.restore.replace.action'));
  await app.captureScreen('restore-result');
  await app.clickButton(t('app.done'));
}
