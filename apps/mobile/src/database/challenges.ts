import {
  applyChallengeProgress,
  canStartSleepChallenge,
  type Challenge,
  type ChallengeKey,
  getRecentHealthRange,
  type LocalDate,
  mergeWithIdleChallenges,
} from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { fetchQualifyingDates, SOURCE_TABLES_BY_CHALLENGE } from './challenge-dates';
import type { Database } from './database';
import { fetchHealthDays } from './health-days';
import { challengeTable } from './models/challenge-table';
import { healthDayTable } from './models/health-day-table';
import { fetchRecord, fetchRecords, observeTables } from './read-records';
import { prepareSave, saveRecord, writeChanges } from './write-records';

/** Emits all five challenges, each with its current progress. */
export function observeChallenges(
  database: Database,
  today: LocalDate,
  isPaid: boolean,
): Observable<Challenge[]> {
  const tables = [challengeTable, ...Object.values(SOURCE_TABLES_BY_CHALLENGE).flat()];
  return observeTables(database, tables, async () => {
    const challenges = mergeWithIdleChallenges(await fetchRecords(database, challengeTable));
    return Promise.all(
      challenges.map((challenge) => fetchWithProgress(database, challenge, today, isPaid)),
    );
  });
}

/** Emits the stored rows, without derived progress. */
export function observeActiveChallenges(database: Database): Observable<Challenge[]> {
  return observeTables(database, [challengeTable], () =>
    fetchRecords(database, challengeTable, Q.where('state', 'active')),
  );
}

export function observeCanStartSleepChallenge(
  database: Database,
  today: LocalDate,
  isHealthEnabled: boolean,
): Observable<boolean> {
  return observeTables(database, [healthDayTable], async () => {
    const healthDays = await fetchHealthDays(database, getRecentHealthRange(today));
    return canStartSleepChallenge(isHealthEnabled, healthDays);
  });
}

export function saveChallenge(database: Database, challenge: Challenge): Promise<void> {
  return saveRecord(database, challengeTable, challenge);
}

/**
 * Stores an active challenge that has reached its target as completed, so that later edits of the
 * records cannot undo it. Returns true only for the call that stores it.
 */
export async function saveChallengeCompletion(
  database: Database,
  key: ChallengeKey,
  today: LocalDate,
  isPaid: boolean,
): Promise<boolean> {
  let isCompleted = false;
  await writeChanges(database, async () => {
    const storedChallenge = await fetchRecord(database, challengeTable, key);
    if (storedChallenge?.state !== 'active') {
      return [];
    }
    const challenge = await fetchWithProgress(database, storedChallenge, today, isPaid);
    isCompleted = challenge.state === 'completed';
    return isCompleted ? [prepareSave(database, challengeTable, challenge)] : [];
  });
  return isCompleted;
}

async function fetchWithProgress(
  database: Database,
  challenge: Challenge,
  today: LocalDate,
  isPaid: boolean,
): Promise<Challenge> {
  const { key, startedOn, state } = challenge;
  if (state !== 'active' || startedOn === null) {
    return challenge;
  }
  const dates = await fetchQualifyingDates(database, key, { start: startedOn, end: today }, isPaid);
  return applyChallengeProgress(challenge, dates, today);
}
