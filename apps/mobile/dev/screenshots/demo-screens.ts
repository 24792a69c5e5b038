import type { AppDriver } from './app-driver';
import { saveCheckIn, startTrial } from './user-flows';

const MAX_LIST_HEIGHT = 1400;

export async function captureTodayScreens(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.captureScreen('today');
  await app.selectRadio(t('mood.score.4'));
  await app.clickButton(t('today.allTags'));
  await app.getControl('checkbox', t('mood.tag.calm')).click();
  await app.getControl('checkbox', t('mood.tag.friends')).click();
  await app.captureScreen('today-check-in');
  await app.captureDestination(t('tags.newTag'), 'tag-form-empty');
  await app.clickButton(t('tags.manageTags'));
  await app.captureScreen('tag-list', MAX_LIST_HEIGHT);
  await app.captureDestination(t('mood.tag.family'), 'tag-form');
  await app.navigateBack();

  await saveCheckIn(app, 4);
  await app.getControl('checkbox', 'Morning walk').click();
  await app.getControl('checkbox', 'Drink water').click();
  await app.clickButton(t('journal.title'));
  await app.getControl('textbox').fill('Met an old friend by the river. We lost track of time.');
  await app.captureScreen('journal-editor');
  await app.clickButton(t('app.done'));
  await app.clickButton(t('dataTransfer.reminder.dismiss'));
  await app.captureScreen('today-saved');
  await app.clickButton(t('journal.allEntries'));
  await app.captureScreen('journal-list', MAX_LIST_HEIGHT);
  await app.getControl('searchbox').fill('volcano');
  await app.captureScreen('journal-list-no-match');
  await app.navigateBack();
  await app.captureDestination(t('today.music'), 'music');
}

export async function captureHabitScreens(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.openTab('Habits');
  await app.captureScreen('habits');
  await app.clickButton(t('habits.reorder.start'));
  await app.captureScreen('habits-reorder');
  await app.clickButton(t('app.done'));

  await app.clickButton('Gym');
  await app.captureScreen('habit-detail');
  await app.captureDestination(t('habits.form.editTitle'), 'habit-form');
  await app.navigateBack();

  await app.clickButton(t('challenges.title'));
  await app.clickButton(t('challenges.name.mood_streak'));
  await app.captureScreen('challenges');
  await app.navigateBack();
}

export async function captureInsightScreens(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.openTab('Insights');
  await app.captureDestination('Morning walk', 'pattern-detail');
  await app.captureScreen('insights');
  await app.captureDestination(new RegExp(`17.*: ${t('mood.score.4')}$`), 'day-detail');
  await app.captureDestination(t('insights.calendar'), 'calendar', MAX_LIST_HEIGHT);
  await app.captureDestination(t('yearInReview.title'), 'year-in-review');
}

export async function captureSettingsScreens(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.openTab('Settings');
  await app.captureScreen('settings');
  await app.captureDestination(t('settings.language'), 'language');
  await app.captureDestination(t('dataTransfer.deleteAll.title'), 'delete-all');
  await app.clickButton(t('paywall.upgrade'));
  await app.captureScreen('paywall');
  await app.clickButton(t('app.close'));
}

export async function captureSubscriptionScreens(app: AppDriver): Promise<void> {
  const { t } = app;
  await startTrial(app);
  await app.clickButton(t('reminders.add'));
  await app.clickButton(t('app.done'));
  await app.getControl('switch', t('health.switchLabel')).click();
  await app.captureScreen('settings-pro');
  await app.openTab('Insights');
  await app.captureDestination(t('insightFeed.history.title'), 'insight-history');
  await app.captureScreen('insights-pro');

  await app.openTab('Habits');
  await app.clickButton(t('habits.add'));
  await app.clickButton(t('habits.suggestion.meditate'));
  await app.clickButton(t('app.save'));
  await app.openTab('Today');
  // The trial has ended, and the hour is early enough for the offer to log yesterday.
  await app.resumeApp('2027-02-04T01:00Z');
  await app.captureScreen('today-downgraded');
  await app.openTab('Habits');
  await app.captureScreen('habits-downgraded');
  await app.clickButton(t('habits.readOnly'));
  await app.captureScreen('habit-detail-read-only');
  await app.clickButton(t('habits.detail.archive'));
  await app.captureScreen('habits-archived');
}
