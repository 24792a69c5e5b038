import { type DateRange, toLocalDate, type Weekday } from '../local-date';
import {
  findDateRange,
  listDatedRecords,
  removeExistingDates,
  removeFutureRecords,
} from './diary-dates';
import { isDailyHabit, listHabitSources, suggestWeekdays } from './habit-source';
import type { ImportContext } from './import-context';
import type { ImportedDiary, ImportedHabit, OmissionCounts } from './imported-diary';
import { matchActivities, type MatchedActivity } from './match-activities';
import { matchHabits } from './match-habits';

/** A new habit whose frequency, such as 3 times in 7 days, has no equivalent in this app. */
export interface WeekdayQuestion {
  habit: ImportedHabit;
  suggestedWeekdays: Weekday[];
}

export interface ImportPreview {
  /** Null if no record of the file is dated today or earlier. */
  range: DateRange | null;
  additionCounts: Record<'moodDays' | 'journalEntries' | 'habits' | 'doneDays', number>;
  omissionCounts: OmissionCounts;
  activities: MatchedActivity[];
  weekdayQuestions: WeekdayQuestion[];
}

/** Describes what `planImport` adds and omits, apart from the activities that become habits. */
export function previewImport(fileDiary: ImportedDiary, context: ImportContext): ImportPreview {
  const { existingRecords, now } = context;
  const today = toLocalDate(now);
  const diary = removeFutureRecords(fileDiary, today);
  const newEntries = removeExistingDates(diary.moodEntries, existingRecords.moodEntries);
  const newNotes = removeExistingDates(diary.journalEntries, existingRecords.journalEntries);
  const habitMatches = matchHabits(listHabitSources(diary), existingRecords);
  const newHabits = habitMatches
    .filter((match) => !match.existingHabit)
    .map(({ source }) => source);
  // Loop marks days after the export as not due; they hold nothing that the user entered.
  const enteredLogs = fileDiary.habitLogs.filter(({ skipped }) => !skipped);
  const futureDates = listDatedRecords({ ...fileDiary, habitLogs: enteredLogs })
    .map(({ date }) => date)
    .filter((date) => date > today);

  return {
    range: findDateRange(listDatedRecords(diary)),
    additionCounts: {
      moodDays: newEntries.length,
      journalEntries: newNotes.length,
      habits: newHabits.length,
      doneDays: habitMatches.reduce((sum, match) => sum + match.newDoneDayCount, 0),
    },
    omissionCounts: {
      ...diary.omissionCounts,
      existingMoodDays: diary.moodEntries.length - newEntries.length,
      existingJournalDays: diary.journalEntries.length - newNotes.length,
      futureDays: new Set(futureDates).size,
    },
    activities: matchActivities(diary.activities, context),
    weekdayQuestions: newHabits
      .filter((habit) => !habit.archived && !isDailyHabit(habit))
      .map((habit) => ({ habit, suggestedWeekdays: suggestWeekdays(habit) })),
  };
}
