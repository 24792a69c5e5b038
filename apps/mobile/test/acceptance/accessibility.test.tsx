import { generateDiary } from '@mood-habit-journal/domain/testing/diary-generator';
import { screen } from '@testing-library/react-native';
import { listAccessibilityViolations } from '../accessibility-violations';
import { BACKUP_V1_TEXT } from '../backup-fixture';
import { renderApp, type RenderAppOptions, TODAY } from '../render-app';
import { pressButton, resumeApp, setSwitch } from '../user-actions';

interface ScreenCase extends RenderAppOptions {
  name: string;
  /** The names of the buttons that lead from the first screen to this one. */
  buttonNames: (string | RegExp)[];
  /** Identifies the screen. */
  text: string | RegExp;
  /** The content of the file that the document picker returns. */
  file?: string;
}

// The sixth habit is read-only on the free tier.
const DIARY = generateDiary({
  endDate: TODAY,
  dayCount: 20,
  habitCount: 6,
  checkInRate: 1,
  journalRate: 1,
  seed: 1,
});
const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';

const SCREEN_CASES: ScreenCase[] = [
  { name: 'Onboarding', settings: { onboardingDone: false }, buttonNames: [], text: 'Get started' },
  { name: 'Today', buttonNames: [], text: 'Morning walk' },
  { name: 'Today, empty', records: {}, buttonNames: [], text: 'How are you today?' },
  { name: 'Today, all tags', buttonNames: [/^Edit check-in/, 'Show all tags'], text: 'New tag' },
  { name: 'Tag List', records: {}, buttonNames: ['Show all tags', 'Manage tags'], text: 'Angry' },
  {
    name: 'Tag Form',
    records: {},
    buttonNames: ['Show all tags', 'Manage tags', /^Angry/],
    text: 'Hide this tag',
  },
  { name: 'Journal Editor', buttonNames: [/^Journal/], text: 'Done' },
  { name: 'Journal List', buttonNames: ['All journal entries'], text: 'Wed, Jan 6, 2027' },
  { name: 'Music', buttonNames: ['Music for your mood'], text: 'Open in Spotify' },
  { name: 'Habits', buttonNames: ['Habits'], text: 'Read-only' },
  { name: 'Habits, empty', records: {}, buttonNames: ['Habits'], text: 'Add habit' },
  { name: 'Habits, reordering', buttonNames: ['Habits', 'Reorder habits'], text: 'Gym' },
  { name: 'Habit Detail', buttonNames: ['Habits', /^Gym/], text: 'Best streak' },
  { name: 'Habit Form', buttonNames: ['Habits', /^Gym/, 'Edit habit'], text: 'How often' },
  { name: 'Challenges', buttonNames: ['Habits', /^Challenges/], text: 'Clean sweep' },
  { name: 'Insights', buttonNames: ['Insights'], text: 'Mood over time' },
  { name: 'Calendar', buttonNames: ['Insights', 'Calendar'], text: 'January 2027' },
  { name: 'Day Detail', buttonNames: ['Insights', /January 5/], text: 'Edit entry' },
  { name: 'Pattern Detail', buttonNames: ['Insights', /^Morning walk/], text: 'The same day' },
  {
    name: 'Insight History',
    buttonNames: ['Insights', 'All insights'],
    text: 'Your first insight',
  },
  { name: 'Year in Review', buttonNames: ['Insights', 'Year in Review'], text: 'Highlights' },
  {
    name: 'Settings',
    settings: { reminderTimes: ['21:00'] },
    buttonNames: ['Settings'],
    text: 'App lock',
  },
  { name: 'Language', buttonNames: ['Settings', /^Language/], text: 'Deutsch' },
  { name: 'Paywall', buttonNames: ['Settings', 'Upgrade to Pro'], text: 'Start free trial' },
  { name: 'Delete All', buttonNames: ['Settings', 'Delete all data'], text: 'Delete everything' },
  {
    name: 'Restore',
    file: BACKUP_V1_TEXT,
    buttonNames: ['Settings', 'Restore a backup'],
    text: 'In the backup',
  },
  { name: 'Import', buttonNames: ['Settings', /^Import/], text: 'Choose a file' },
  {
    name: 'Import, mood mapping',
    file: `${DAYLIO_HEADER}\n2025-06-15,June 15,Sunday,20:10,restless,swim,,`,
    buttonNames: ['Settings', /^Import/, 'Choose a file'],
    text: 'restless',
  },
  {
    name: 'Import, preview',
    file: `${DAYLIO_HEADER}\n2025-06-15,June 15,Sunday,20:10,good,swim,,`,
    buttonNames: ['Settings', /^Import/, 'Choose a file', /^swim/],
    text: 'Feeling',
  },
];

async function openScreen({ buttonNames, text, file = '', ...options }: ScreenCase) {
  const { documentService } = await renderApp({ records: DIARY, ...options });
  documentService.setPickedFile({ name: 'export', content: file });
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }
  await screen.findByText(text);
}

describe('every control has a role and a name, and is reachable', () => {
  it.each(SCREEN_CASES)('on $name', async (screenCase) => {
    await openScreen(screenCase);

    expect(listAccessibilityViolations()).toEqual([]);
  });

  it('on the lock screen', async () => {
    const app = await renderApp();
    await pressButton('Settings');
    await setSwitch('App lock', true);
    app.deviceAuthenticator.result = 'failure';
    await resumeApp(app, `${TODAY}T18:00`);
    await screen.findByText('Unlock');

    expect(listAccessibilityViolations()).toEqual([]);
  });
});
