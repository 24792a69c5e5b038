import fc from 'fast-check';
import { type Challenge, CHALLENGE_KEYS, CHALLENGE_STATES } from '../src/challenge';
import {
  type Habit,
  HABIT_COLORS,
  HABIT_FREQUENCIES,
  HABIT_ICONS,
  type HabitLog,
} from '../src/habit';
import type { HealthDay } from '../src/health';
import { type Insight, INSIGHT_KINDS, INSIGHT_STATUSES } from '../src/insight';
import type { JournalEntry } from '../src/journal';
import { fromEpochDay, WEEKDAYS } from '../src/local-date';
import {
  DEFAULT_TAG_KEYS,
  MOOD_SCORES,
  type MoodEntry,
  type MoodTag,
  TAG_KINDS,
} from '../src/mood';
import { LANGUAGES, type Settings, THEME_PREFERENCES } from '../src/settings';
import type { UserData } from '../src/user-data';

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(
    '',
    ' a\r\nb\t',
    '"\\{}',
    "'); drop table habits; --",
    '=1+1',
    '007',
    'null',
    '기분 🙂',
  ),
  fc.constant('Longer than the limits of the forms. '.repeat(60)),
);
const id = fc.oneof(fc.uuid(), fc.constantFrom('__proto__', "it's", '1', '산책'));
const date = fc.integer({ min: -25_567, max: 47_482 }).map(fromEpochDay);
const timestamp = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 0) });
const weekdays = fc.subarray([...WEEKDAYS]);
const schedulePeriod = fc.record({ start: date, weekdays });

const moodEntry = fc.record<MoodEntry>({
  date,
  score: fc.constantFrom(...MOOD_SCORES),
  tags: fc.uniqueArray(id, { maxLength: 3 }),
  noteTime: timestamp,
  updatedAt: timestamp,
});

const moodTag = fc.record<MoodTag>({
  key: id,
  labelKey: fc.option(fc.constantFrom(...DEFAULT_TAG_KEYS)),
  customLabel: fc.option(text),
  kind: fc.constantFrom(...TAG_KINDS),
  hidden: fc.boolean(),
});

const habit = fc.record<Habit>({
  id,
  name: text,
  icon: fc.constantFrom(...HABIT_ICONS),
  color: fc.constantFrom(...HABIT_COLORS),
  frequency: fc.constantFrom(...HABIT_FREQUENCIES),
  weekdays,
  archived: fc.boolean(),
  createdAt: timestamp,
  sort: fc.integer(),
  startDate: date,
  scheduleHistory: fc.oneof(fc.tuple(schedulePeriod), fc.tuple(schedulePeriod, schedulePeriod)),
});

const journalEntry = fc.record<JournalEntry>({
  date,
  prompt: text,
  body: text,
  createdAt: timestamp,
  updatedAt: timestamp,
});

const insight = fc.record<Insight>({
  id,
  kind: fc.constantFrom(...INSIGHT_KINDS),
  periodStart: date,
  periodEnd: date,
  text,
  language: fc.constantFrom(...LANGUAGES),
  statsJson: text,
  createdAt: timestamp,
  status: fc.constantFrom(...INSIGHT_STATUSES),
});

const challenge = fc.record<Challenge>({
  key: fc.constantFrom(...CHALLENGE_KEYS),
  startedOn: fc.option(date),
  targetDays: fc.integer({ min: 1, max: 14 }),
  progress: fc.nat(14),
  state: fc.constantFrom(...CHALLENGE_STATES),
});

const healthDay = fc.record<HealthDay>({
  date,
  steps: fc.option(fc.nat(50_000)),
  sleepMinutes: fc.option(fc.nat(1440)),
  syncedAt: timestamp,
});

const settings = fc.record<Settings>({
  language: fc.option(fc.constantFrom(...LANGUAGES)),
  theme: fc.constantFrom(...THEME_PREFERENCES),
  reminderTimes: fc.subarray(['00:00', '08:30', '23:59']),
  healthEnabled: fc.boolean(),
  aiEnabled: fc.boolean(),
  onboardingDone: fc.boolean(),
});

function createHabitLogsArbitrary(habits: Habit[]): fc.Arbitrary<HabitLog[]> {
  const logsPerHabit = habits.map((parentHabit) => {
    const habitId = fc.constant(parentHabit.id);
    const log = fc.record<HabitLog>({ habitId, date, done: fc.boolean(), skipped: fc.boolean() });
    return fc.uniqueArray(log, { selector: (record) => record.date });
  });
  return fc.tuple(...logsPerHabit).map((logs) => logs.flat());
}

/** Generates any `UserData` whose unique and foreign keys hold. */
export const userDataArbitrary: fc.Arbitrary<UserData> = fc
  .uniqueArray(habit, { selector: (record) => record.id })
  .chain((habits) =>
    fc.record<UserData>({
      moodEntries: fc.uniqueArray(moodEntry, { selector: (record) => record.date }),
      moodTags: fc.uniqueArray(moodTag, { selector: (record) => record.key }),
      habits: fc.constant(habits),
      habitLogs: createHabitLogsArbitrary(habits),
      journalEntries: fc.uniqueArray(journalEntry, { selector: (record) => record.date }),
      insights: fc.uniqueArray(insight, { selector: (record) => record.id }),
      challenges: fc.uniqueArray(challenge, { selector: (record) => record.key }),
      healthDays: fc.uniqueArray(healthDay, { selector: (record) => record.date }),
      settings,
    }),
  );
