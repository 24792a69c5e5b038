import { createHabit, type Habit, type HabitLog } from '../src/habit';
import type { JournalEntry } from '../src/journal';
import { toLocalInstant } from '../src/local-date';
import type { MoodEntry, MoodTag } from '../src/mood';

const DEFAULT_DATE = '2027-01-06';
const DEFAULT_TIMESTAMP = Date.UTC(2027, 0, 6, 12);

/** Returns a habit that is due on `weekdays` (default: daily) since `startDate` (default: 2026-01-01). */
export function buildHabit(overrides: Partial<Habit> = {}): Habit {
  const { weekdays, archived = false, startDate = '2026-01-01' } = overrides;
  const habit = createHabit(
    {
      name: 'Run',
      icon: 'walk',
      color: 'violet',
      frequency: weekdays ? 'weekdays' : 'daily',
      weekdays: weekdays ?? [],
      archived,
    },
    'run',
    0,
    toLocalInstant(startDate, 12),
  );
  return { ...habit, ...overrides };
}

export function buildHabitLog(overrides: Partial<HabitLog> = {}): HabitLog {
  return { habitId: 'run', date: DEFAULT_DATE, done: true, skipped: false, ...overrides };
}

export function buildMoodEntry(overrides: Partial<MoodEntry> = {}): MoodEntry {
  return {
    date: DEFAULT_DATE,
    score: 3,
    tags: [],
    noteTime: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildMoodTag(overrides: Partial<MoodTag> = {}): MoodTag {
  return {
    key: 'garden',
    labelKey: null,
    customLabel: 'Garden',
    kind: 'context',
    hidden: false,
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    date: DEFAULT_DATE,
    prompt: 'What went well today?',
    body: 'A quiet day.',
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}
