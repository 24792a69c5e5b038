import { expect, type Page } from '@playwright/test';

/** Loads the app at noon on `date`. */
export async function openApp(page: Page, date: string, url = '/'): Promise<void> {
  await page.clock.setSystemTime(`${date}T12:00:00Z`);
  await page.goto(url);
  await page.getByRole('heading').first().waitFor({ timeout: 0 });
}

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function completeOnboarding(page: Page, date: string): Promise<void> {
  await openApp(page, date);
  await clickButton(page, 'Get started');
}

export async function addHabit(page: Page, name: string): Promise<void> {
  await openTab(page, 'Habits');
  await clickButton(page, 'Add habit');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await clickButton(page, 'Save');
  await openTab(page, 'Today');
}

export async function saveCheckIn(page: Page, moodLabel: string): Promise<void> {
  await page.getByRole('radio', { name: moodLabel, exact: true }).click();
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: `Edit check-in: ${moodLabel}` })).toBeVisible();
}

export async function writeJournalEntry(page: Page, body: string): Promise<void> {
  await clickButton(page, /^Journal/);
  await page.getByRole('textbox', { name: 'Journal entry' }).fill(body);
  await clickButton(page, 'Done');
}
