import type { MoodScore } from '@mood-habit-journal/domain';
import type { AppDriver } from './app-driver';

/** Starts on Today. */
export async function saveCheckIn(app: AppDriver, score: MoodScore): Promise<void> {
  const moodLabel = app.t(`mood.score.${score}`);
  await app.selectRadio(moodLabel);
  await app.clickButton(app.t('app.save'));
  await app.getControl('button', app.t('today.editCheckIn', { summary: moodLabel })).waitFor();
}

/** Ends on Settings. */
export async function startTrial(app: AppDriver): Promise<void> {
  await app.openTab('Settings');
  await app.clickButton(app.t('paywall.upgrade'));
  await app.clickButton(app.t('paywall.startTrial'));
  await app.skipToast();
}
