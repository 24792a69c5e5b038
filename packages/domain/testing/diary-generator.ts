import { randomLcg, randomNormal } from 'd3-random';
import { type Habit, isHabitScheduled } from '../src/habit';
import {
  getTrailingRange,
  getWeekday,
  listDates,
  type LocalDate,
  toLocalInstant,
} from '../src/local-date';
import type { MoodScore } from '../src/mood';
import type { UserRecords } from '../src/user-data';
import { buildHabit, buildHabitLog } from './record-builders';

interface DiaryOptions {
  endDate: LocalDate;
  dayCount: number;
  habitCount: number;
  /** The share of days, from 0 to 1, that have a check-in. */
  checkInRate: number;
  /** The share of check-ins, from 0 to 1, that have a journal entry. */
  journalRate: number;
  seed: number;
}

type Diary = Pick<UserRecords, 'habits' | 'habitLogs' | 'moodEntries' | 'journalEntries'>;

const HABIT_TEMPLATES: Partial<Habit>[] = [
  { name: 'Morning walk', icon: 'walk', color: 'green' },
  { name: 'Read 20 minutes', icon: 'read', color: 'violet' },
  { name: 'Gym', icon: 'workout', color: 'rose', weekdays: [1, 2, 4, 5] },
  { name: 'Drink water', icon: 'water', color: 'blue' },
  { name: 'In bed by 11', icon: 'sleep', color: 'amber' },
];
const HABIT_DONE_RATE = 0.62;

/** The true effects on mood, in points. Every other factor has none. */
const MOOD_EFFECTS: Record<string, number> = { 'habit-0': 0.8, 'habit-2': 0.35, friends: 0.5 };

const FEELING_TAGS: Record<MoodScore, string[]> = {
  1: ['sad', 'anxious', 'lonely'],
  2: ['tired', 'stressed', 'anxious'],
  3: ['calm', 'tired'],
  4: ['calm', 'grateful', 'happy'],
  5: ['happy', 'energetic', 'grateful'],
};

const JOURNAL_SENTENCES = [
  'Took the long way home along the river.',
  'The meeting I had been dreading was over in ten minutes.',
  'Called my sister and we talked for an hour.',
  'Made soup from whatever was left in the fridge.',
  'Could not focus all morning, so I tidied the desk instead.',
  'Finished the chapter and went straight into the next one.',
  'It rained the whole afternoon.',
  'A neighbor brought over tomatoes from her garden.',
  'Woke up before the alarm and had a slow coffee.',
  'I want to leave more space between things this week.',
  'Found an old photo from the summer by the lake.',
  'Said no to one more project, and it felt right.',
];

/** Returns a realistic diary. Equal options give equal records. */
export function generateDiary(options: DiaryOptions): Diary {
  const random = randomLcg(options.seed);
  const sampleNoise = randomNormal.source(random)(0, 0.65);
  const range = getTrailingRange(options.endDate, options.dayCount);
  const habits = Array.from({ length: options.habitCount }, (_, index) =>
    createTemplateHabit(index, range.start),
  );
  const diary: Diary = { habits, habitLogs: [], moodEntries: [], journalEntries: [] };

  let noise = 0;
  for (const date of listDates(range)) {
    noise = 0.3 * noise + sampleNoise();
    const doneHabitIds = habits
      .filter((habit) => isHabitScheduled(habit, date) && random() < HABIT_DONE_RATE)
      .map((habit) => habit.id);
    diary.habitLogs.push(...doneHabitIds.map((habitId) => buildHabitLog({ habitId, date })));
    if (random() >= options.checkInRate) {
      continue;
    }

    const contextTags = sampleContextTags(date, random);
    const score = calculateScore([...doneHabitIds, ...contextTags], noise);
    const tags = [...sampleItems(FEELING_TAGS[score], 1, random), ...contextTags];
    const time = toLocalInstant(date, 21).getTime();
    diary.moodEntries.push({ date, score, tags, noteTime: time, updatedAt: time });
    if (random() < options.journalRate) {
      const body = sampleItems(JOURNAL_SENTENCES, 4, random).join(' ');
      diary.journalEntries.push({
        date,
        prompt: 'What stayed with you today?',
        body,
        createdAt: time,
        updatedAt: time,
      });
    }
  }
  return diary;
}

function createTemplateHabit(index: number, startDate: LocalDate): Habit {
  return buildHabit({
    name: `Habit ${index + 1}`,
    ...HABIT_TEMPLATES[index],
    id: `habit-${index}`,
    sort: index,
    startDate,
  });
}

function sampleContextTags(date: LocalDate, random: () => number): string[] {
  const isWeekend = [0, 6].includes(getWeekday(date));
  const rates = isWeekend
    ? { friends: 0.45, family: 0.4, outdoors: 0.4 }
    : { work: 0.7, friends: 0.15, family: 0.15, outdoors: 0.1 };
  return Object.entries(rates)
    .filter(([, rate]) => random() < rate)
    .map(([key]) => key);
}

function calculateScore(factorKeys: string[], noise: number): MoodScore {
  const mood = factorKeys.reduce((sum, key) => sum + (MOOD_EFFECTS[key] ?? 0), 2.8 + noise);
  return Math.min(5, Math.max(1, Math.round(mood))) as MoodScore;
}

function sampleItems(items: string[], count: number, random: () => number): string[] {
  const remainingItems = [...items];
  return Array.from({ length: count }).flatMap(() =>
    remainingItems.splice(Math.floor(random() * remainingItems.length), 1),
  );
}
