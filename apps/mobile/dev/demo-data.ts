import {
  addDays,
  getTrailingRange,
  listDates,
  toEpochDay,
  toLocalDate,
} from '@mood-habit-journal/domain';
import { generateDiary } from '@mood-habit-journal/domain/testing/diary-generator';
import { writeStatements } from '../src/database/bulk-write';
import type { Database } from '../src/database/database';
import { fetchSettings, updateSettings } from '../src/database/settings';
import { encodeSaveUserRecords } from '../src/database/user-record-tables';
import { FakeHealthSource } from '../test/fakes/fake-health-source';

const DEMO_DAY_COUNT = 365;

/** Fills a new database with a year of records that ends yesterday. */
export async function seedDemoDatabase(database: Database, now: Date): Promise<void> {
  const { onboardingDone } = await fetchSettings(database);
  if (onboardingDone) {
    return;
  }
  const diary = generateDiary({
    endDate: addDays(toLocalDate(now), -1),
    dayCount: DEMO_DAY_COUNT,
    habitCount: 5,
    checkInRate: 0.9,
    journalRate: 0.5,
    seed: 1,
  });
  await writeStatements(database, () => encodeSaveUserRecords(diary));
  await updateSettings(database, { onboardingDone: true });
}

/** Returns a source whose steps and sleep depend only on the date, so a reload repeats them. */
export function createDemoHealthSource(now: Date): FakeHealthSource {
  const healthSource = new FakeHealthSource();
  healthSource.isAccessRequested = true;
  for (const date of listDates(getTrailingRange(toLocalDate(now), DEMO_DAY_COUNT))) {
    const epochDay = toEpochDay(date);
    healthSource.addDay({
      date,
      steps: 3000 + ((epochDay * 3571) % 9000),
      sleepMinutes: 340 + ((epochDay * 47) % 170),
    });
  }
  return healthSource;
}
