import type { AppDriver } from './app-driver';
import { saveCheckIn, startTrial } from './user-flows';

export async function captureEmptyScreens(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.captureScreen('onboarding');
  await app.clickButton(t('onboarding.start'));
  await app.captureScreen('today-empty');
  await app.captureDestination(t('journal.title'), 'journal-editor-empty');
  await app.captureDestination(t('journal.allEntries'), 'journal-list-empty');
  await app.captureDestination(t('today.music'), 'music-empty');

  await app.openTab('Insights');
  await app.captureScreen('insights-empty');
  await app.captureDestination(t('insights.calendar'), 'calendar-empty');
  await app.captureDestination(t('yearInReview.title'), 'year-in-review-empty');
  await app.captureDestination(t('mood.notLogged'), 'day-detail-empty');

  await app.openTab('Habits');
  await app.captureScreen('habits-empty');
  await app.captureDestination(t('challenges.title'), 'challenges-empty');
}

export async function captureFirstWeekScreens(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.openTab('Habits');
  await app.clickButton(t('habits.add'));
  await app.captureScreen('habit-form-empty');
  await app.clickButton(t('app.save'));
  await app.captureScreen('habit-form-error');
  await app.clickButton(t('habits.suggestion.walk'));
  await app.clickButton(t('app.save'));
  await app.captureDestination(t('habits.everyDay'), 'habit-detail-empty');

  await app.openTab('Today');
  await saveCheckIn(app, 1);
  await app.clickButton(t('today.previousDay'));
  await saveCheckIn(app, 1);
  await app.clickButton(t('today.previousDay'));
  await app.captureScreen('today-past-day');
  await saveCheckIn(app, 1);
  await app.clickButton(t('today.backToToday'));
  await app.captureScreen('today-support');

  await startTrial(app);
  await app.openTab('Insights');
  await app.captureScreen('insights-first-week-pro');
}

export async function captureLockScreen(app: AppDriver): Promise<void> {
  await app.openTab('Settings');
  await app.getControl('switch', app.t('appLock.switchLabel')).click();
  await app.page.getByTestId('preview-blocker').waitFor({ state: 'attached' });
  app.acceptsDialogs = false;
  await app.resumeApp('2026-12-18T21:00Z');
  await app.getControl('button', app.t('appLock.unlock')).waitFor();
  await app.captureScreen('lock');
}

export async function captureDatabaseRetryScreen(app: AppDriver): Promise<void> {
  // Without its WebAssembly module, SQLite cannot open the database.
  await app.page.route('**/sql-wasm*', (route) => route.fulfill({ status: 404 }));
  await app.openApp({ isDemo: false });
  await app.captureScreen('database-retry');
}
