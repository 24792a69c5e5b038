import type { RecordSummary } from '../backup';
import { FREE_HABIT_LIMIT, getActiveHabits } from '../habit';
import { findDateRange, toLocalDate, type Weekday } from '../local-date';
import { listDatedRecords, removeExistingDates, removeFutureRecords } from './diary-dates';
import { isDailyHabit, listHabitSources, suggestWeekdays } from './habit-source';
import type { ImportChoices, ImportContext } from './import-context';
import type { ImportedDiary, ImportedHabit, OmissionCounts } from './imported-diary';
import { matchActivities, type MatchedActivity } from './match-activities';
import { matchHabits } from './match-habits';

/** A new habit whose frequency, such as 3 times in 7 days, has no equivalent in this app. */
export interface WeekdayQuestion {
  habit: ImportedHabit;
  /** The user's choice, or the suggestion. */
  weekdays: Weekday[];
}

export interface ImportPreview {
  /** Counts the new records. Its range is that of the whole file, until today. */
  additions: RecordSummary;
  omissionCounts: OmissionCounts;
  activities: MatchedActivity[];
  weekdayQuestions: WeekdayQuestion[];
  exceedsFreeHabitLimit: boolean;
}

/** Describes what `planImport` adds and omits. */
export function previewImport(
  fileDiary: ImportedDiary,
  choices: ImportChoices,
  context: ImportContext,
): ImportPreview {
  const { existingRecords, now } = context;
  const today = toLocalDate(now);
  const diary = removeFutureRecords(fileDiary, today);
  const newEntries = removeExistingDates(diary.moodEntries, existingRecords.moodEntries);
  const newNotes = removeExistingDates(diary.journalEntries, existingRecords.journalEntries);
  const activities = matchActivities(diary.activities, choices, context);
  const habitMatches = matchHabits(listHabitSources(diary, activities), existingRecords);
  const newHabits = habitMatches
    .filter((match) => !match.existingHabit)
    .map(({ source }) => source);
  const newActiveHabits = newHabits.filter(({ archived }) => !archived);
  const activeHabits = getActiveHabits(existingRecords.habits);
  // Loop marks days after the export as not due; they hold nothing that the user entered.
  const enteredLogs = fileDiary.habitLogs.filter(({ skipped }) => !skipped);
  const futureDates = listDatedRecords({ ...fileDiary, habitLogs: enteredLogs })
    .map(({ date }) => date)
    .filter((date) => date > today);

  return {
    additions: {
      dateRange: findDateRange(listDatedRecords(diary)),
      moodEntryCount: newEntries.length,
      journalEntryCount: newNotes.length,
      habitCount: newHabits.length,
      doneLogCount: habitMatches.reduce((sum, match) => sum + match.newDoneDayCount, 0),
    },
    omissionCounts: {
      ...diary.omissionCounts,
      existingMoodDays: diary.moodEntries.length - newEntries.length,
      existingJournalDays: diary.journalEntries.length - newNotes.length,
      futureDays: new Set(futureDates).size,
    },
    activities,
    weekdayQuestions: newActiveHabits
      .filter((habit) => !isDailyHabit(habit))
      .map((habit) => ({
        habit,
        weekdays: choices.weekdaysByHabitId.get(habit.id) ?? suggestWeekdays(habit),
      })),
    exceedsFreeHabitLimit:
      newActiveHabits.length > 0 && activeHabits.length + newActiveHabits.length > FREE_HABIT_LIMIT,
  };
}
