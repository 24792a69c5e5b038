import { expect, type Page, test } from '@playwright/test';
import {
  addHabit,
  clickButton,
  completeOnboarding,
  openApp,
  openTab,
  saveCheckIn,
  writeJournalEntry,
} from './app-actions';

const FIRST_DATE = '2027-03-01';

// The mean is 4.5 on the four days with a run and 2.33 on the other three: a gap of 2.2.
const FIRST_WEEK = [
  { date: '2027-03-01', moodLabel: 'Great', hasRun: true },
  { date: '2027-03-02', moodLabel: 'Low', hasRun: false },
  { date: '2027-03-03', moodLabel: 'Great', hasRun: true },
  { date: '2027-03-04', moodLabel: 'Low', hasRun: false },
  { date: '2027-03-05', moodLabel: 'Good', hasRun: true },
  { date: '2027-03-06', moodLabel: 'Okay', hasRun: false },
  { date: '2027-03-07', moodLabel: 'Good', hasRun: true },
];

async function logFirstWeek(page: Page) {
  for (const { date, moodLabel, hasRun } of FIRST_WEEK) {
    await openApp(page, date);
    await saveCheckIn(page, moodLabel);
    if (hasRun) {
      await page.getByRole('checkbox', { name: 'Run' }).click();
      await expect(page.getByRole('checkbox', { name: 'Run' })).toBeChecked();
    }
  }
}

test.beforeEach(({ page }) => completeOnboarding(page, FIRST_DATE));

test('onboarding leads to Today', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'How are you today?' })).toBeVisible();
});

test('two new habits appear on Today', async ({ page }) => {
  await addHabit(page, 'Run');
  await addHabit(page, 'Read');

  await expect(page.getByRole('checkbox', { name: /^(Run|Read)$/ })).toHaveText(['Run', 'Read']);
});

test('a check-in counts toward the first insight', async ({ page }) => {
  await saveCheckIn(page, 'Good');

  await openTab(page, 'Insights');

  await expect(page.getByRole('heading', { name: '1/7 days logged' })).toBeVisible();
});

test('a journal entry appears in the list', async ({ page }) => {
  await writeJournalEntry(page, 'Walked by the lake.');

  await clickButton(page, 'All journal entries');

  await expect(page.getByRole('button', { name: /Mar 1, 2027.*Walked by the lake/ })).toBeVisible();
});

test('a check-in survives a reload', async ({ page }) => {
  await saveCheckIn(page, 'Good');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Edit check-in: Good' })).toBeVisible();
});

test('seven days of check-ins give the first insight with the right gap', async ({ page }) => {
  await addHabit(page, 'Run');

  await logFirstWeek(page);

  await expect(page.getByRole('button', { name: /Run.*2\.2 points higher/ })).toBeVisible();
});
