import { addDays, type LocalDate, MS_PER_HOUR, MS_PER_MINUTE, toLocalDate } from '../local-date';

/** A longer gap between two samples starts a new session. */
const MAX_SESSION_GAP_MS = MS_PER_HOUR;
const NIGHT_START_HOUR = 18;

/** `start` and `end` are epoch milliseconds. */
export interface SleepSample {
  stage: 'asleep' | 'awake' | 'inBed';
  start: number;
  end: number;
}

interface SleepSession {
  start: number;
  end: number;
  asleepMs: number;
}

/** Returns the minutes asleep by day of waking. Overlapping samples count once. */
export function calculateSleepMinutesByDate(samples: SleepSample[]): Map<LocalDate, number> {
  const asleepMsByDate = new Map<LocalDate, number>();
  for (const session of mergeIntoSessions(samples)) {
    const date = getWakeDate(session);
    asleepMsByDate.set(date, (asleepMsByDate.get(date) ?? 0) + session.asleepMs);
  }
  return new Map(
    [...asleepMsByDate].map(([date, asleepMs]) => [date, Math.round(asleepMs / MS_PER_MINUTE)]),
  );
}

function mergeIntoSessions(samples: SleepSample[]): SleepSession[] {
  const asleepSamples = samples
    .filter(({ stage, start, end }) => stage === 'asleep' && end > start)
    .sort((a, b) => a.start - b.start);
  const sessions: SleepSession[] = [];
  for (const { start, end } of asleepSamples) {
    const session = sessions.at(-1);
    if (!session || start - session.end > MAX_SESSION_GAP_MS) {
      sessions.push({ start, end, asleepMs: end - start });
    } else if (end > session.end) {
      session.asleepMs += end - Math.max(start, session.end);
      session.end = end;
    }
  }
  return sessions;
}

/** A session between NIGHT_START_HOUR and midnight is the first part of an interrupted night. */
function getWakeDate(session: SleepSession): LocalDate {
  const start = new Date(session.start);
  return start.getHours() >= NIGHT_START_HOUR
    ? addDays(toLocalDate(start), 1)
    : toLocalDate(new Date(session.end));
}
