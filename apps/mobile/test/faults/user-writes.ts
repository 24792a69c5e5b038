import type { UserData } from '@mood-habit-journal/domain';
import { buildHabit, buildJournalEntry, buildMoodEntry } from '@mood-habit-journal/domain/testing';
import { buildDaylioCsv } from '@mood-habit-journal/domain/testing/import-files';
import { screen } from '@testing-library/react-native';
import { BACKUP_V1_DATA, BACKUP_V1_TEXT } from '../backup-fixture';
import { pickBackupFile } from '../data-transfer-actions';
import type { FakeServices } from '../fakes/fake-services';
import { buildNumberedHabits } from '../numbered-habits';
import { type RenderAppOptions, TODAY } from '../render-app';
import { advanceTime, enterText, pressButton, pressControl, setSwitch } from '../user-actions';

export interface UserWrite {
  options?: RenderAppOptions;
  /** The buttons that lead from the first screen to the write. */
  buttonNames?: (string | RegExp)[];
  enterInput?: (services: FakeServices) => unknown;
  submit: () => Promise<unknown>;
  expectedData: Partial<Record<keyof UserData, unknown>>;
}

const HABIT_OPTIONS = { records: { habits: [buildHabit()] } };
const CHECK_IN_OPTIONS = { records: { moodEntries: [buildMoodEntry()] } };
const JOURNAL_OPTIONS = { records: { journalEntries: [buildJournalEntry()] } };

/** Every user action that changes the user's data. */
export const USER_WRITES: Record<string, UserWrite> = {
  'finishing onboarding': {
    options: { settings: { onboardingDone: false } },
    submit: () => pressButton('Get started'),
    expectedData: { settings: { onboardingDone: true } },
  },
  'saving a check-in': {
    async enterInput() {
      await pressControl('radio', 'Good');
      await pressControl('checkbox', 'Calm');
    },
    submit: () => pressButton('Save'),
    expectedData: { moodEntries: [{ score: 4, tags: ['calm'] }] },
  },
  'removing a check-in': {
    options: CHECK_IN_OPTIONS,
    buttonNames: [/Edit check-in/],
    submit: () => pressButton('Remove check-in'),
    expectedData: { moodEntries: [] },
  },
  'adding a tag': {
    buttonNames: ['Show all tags', 'New tag'],
    enterInput: () => enterText('Name', 'Choir'),
    submit: () => pressButton('Save'),
    expectedData: { moodTags: [{ customLabel: 'Choir' }] },
  },
  'saving a journal entry': {
    options: JOURNAL_OPTIONS,
    buttonNames: [/A quiet day/],
    async enterInput({ dialogs }) {
      dialogs.isConfirmed = false;
      await enterText('Journal entry', 'A loud day.');
    },
    submit: () => pressButton('Done'),
    expectedData: { journalEntries: [{ body: 'A loud day.' }] },
  },
  'deleting a journal entry': {
    options: JOURNAL_OPTIONS,
    buttonNames: [/A quiet day/],
    submit: () => pressButton('Delete entry'),
    expectedData: { journalEntries: [] },
  },
  'ticking a habit': {
    options: HABIT_OPTIONS,
    submit: () => pressControl('checkbox', 'Run'),
    expectedData: { habitLogs: [{ done: true }] },
  },
  'adding a habit': {
    buttonNames: [/Add your first habit/],
    enterInput: () => enterText('Name', 'Stretch'),
    submit: () => pressButton('Save'),
    expectedData: { habits: [{ name: 'Stretch' }] },
  },
  'moving a habit': {
    options: { records: { habits: buildNumberedHabits(2) } },
    buttonNames: ['Habits', 'Reorder habits'],
    submit: () => pressButton('Move down: Habit 1'),
    expectedData: { habits: [{ sort: 1 }, { sort: 0 }] },
  },
  'archiving a habit': {
    options: HABIT_OPTIONS,
    buttonNames: ['Habits', /^Run,/],
    submit: () => pressButton('Archive'),
    expectedData: { habits: [{ archived: true }] },
  },
  'deleting a habit': {
    options: HABIT_OPTIONS,
    buttonNames: ['Habits', /^Run,/],
    submit: () => pressButton('Delete habit'),
    expectedData: { habits: [] },
  },
  'starting a challenge': {
    buttonNames: ['Habits', /^Challenges/],
    submit: () => pressButton('Start: Dear diary'),
    expectedData: { challenges: [{ state: 'active' }] },
  },
  'abandoning a challenge': {
    buttonNames: ['Habits', /^Challenges/, 'Start: Dear diary'],
    submit: () => pressButton('Abandon: Dear diary'),
    expectedData: { challenges: [{ state: 'abandoned' }] },
  },
  'choosing a theme': {
    buttonNames: ['Settings'],
    submit: () => pressControl('radio', 'Dark'),
    expectedData: { settings: { theme: 'dark' } },
  },
  'choosing a language': {
    buttonNames: ['Settings', /^Language/],
    submit: () => pressControl('radio', 'Deutsch'),
    expectedData: { settings: { language: 'de' } },
  },
  'adding a reminder': {
    buttonNames: ['Settings'],
    submit: () => pressButton('Add a daily reminder'),
    expectedData: { settings: { reminderTimes: ['21:00'] } },
  },
  'turning AI wording off': {
    buttonNames: ['Settings'],
    submit: () => setSwitch('AI wording', false),
    expectedData: { settings: { aiEnabled: false } },
  },
  'disconnecting health': {
    buttonNames: ['Settings'],
    async enterInput({ healthSource }) {
      healthSource.addDay({ date: TODAY, steps: 9000 });
      await setSwitch('Apple Health', true);
    },
    submit: () => setSwitch('Apple Health', false),
    expectedData: { settings: { healthEnabled: false }, healthDays: [] },
  },
  'importing a file': {
    buttonNames: ['Settings', /Import from another app/],
    async enterInput({ documentService }) {
      const content = buildDaylioCsv(['2027-01-05,20:00,rad']);
      documentService.setPickedFile({ name: 'daylio.csv', content });
      await pressButton('Choose a file');
    },
    submit: () => pressButton('Add to my diary'),
    expectedData: { moodEntries: [{ date: '2027-01-05', score: 5 }] },
  },
  'restoring a backup': {
    options: CHECK_IN_OPTIONS,
    buttonNames: ['Settings'],
    enterInput: ({ documentService }) => pickBackupFile(documentService, BACKUP_V1_TEXT),
    submit: () => pressButton('Replace all data'),
    expectedData: { moodEntries: BACKUP_V1_DATA.moodEntries },
  },
  'undoing a restore': {
    options: CHECK_IN_OPTIONS,
    buttonNames: ['Settings'],
    async enterInput({ documentService }) {
      await pickBackupFile(documentService, BACKUP_V1_TEXT);
      await pressButton('Replace all data');
      await advanceTime(0);
      await screen.findByText('Your backup is restored');
    },
    submit: () => pressButton('Undo restore'),
    expectedData: CHECK_IN_OPTIONS.records,
  },
  'deleting all data': {
    options: CHECK_IN_OPTIONS,
    buttonNames: ['Settings', 'Delete all data'],
    enterInput: () => enterText('Type DELETE to confirm', 'DELETE'),
    submit: () => pressButton('Delete everything'),
    expectedData: { moodEntries: [] },
  },
};
