import { addDays } from '@mood-habit-journal/domain';
import { generateDiary } from '@mood-habit-journal/domain/testing/diary-generator';
import { screen } from '@testing-library/react-native';
import type { SqliteConnection } from '../src/database/sqlite-connection';
import { renderApp, TODAY } from './render-app';
import { advanceTime, enterText, pressButton, pressControl } from './user-actions';

async function renderDiary() {
  const records = generateDiary({
    endDate: addDays(TODAY, -1),
    dayCount: 60,
    habitCount: 20,
    checkInRate: 1,
    journalRate: 1,
    seed: 1,
  });
  const app = await renderApp({ records, isPaid: true, settings: { aiEnabled: false } });
  // Lets the day's insights be generated.
  await advanceTime(1000);
  return app;
}

function listHostViews() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
}

/** Each render of a native view creates a new `props` object. */
async function recordRenders(action: () => Promise<void>) {
  const previousProps = new Set(listHostViews().map((view) => view.props));
  await action();
  const views = listHostViews().filter((view) => !previousProps.has(view.props));
  const texts = views.filter((view) => view.type === 'Text').map((view) => view.children.join(''));
  return { viewCount: views.length, texts };
}

async function recordQueries(connection: SqliteConnection, action: () => Promise<void>) {
  const queryRows = jest.spyOn(connection, 'queryRows').mockClear();
  await action();
  return queryRows.mock.calls.map((call) => call.join()).sort();
}

function toggleHabit() {
  return pressControl('checkbox', 'Drink water');
}

describe('renders', () => {
  it('are limited to the row of a toggled habit', async () => {
    await renderDiary();

    const { texts, viewCount } = await recordRenders(toggleHabit);

    // The section's heading and the wrapper of each of its 20 rows render too.
    expect(texts).toEqual(['Habits', 'Drink water']);
    expect(viewCount).toBeLessThan(40);
  });

  it('are limited to the journal field while typing', async () => {
    await renderDiary();
    await pressButton(/^Journal/);
    await enterText('Journal entry', 'A');

    const renders = await recordRenders(() => enterText('Journal entry', 'An'));

    expect(renders).toEqual({ viewCount: 3, texts: ['2 / 2,000'] });
  });

  it('are limited to the name field while typing a habit name', async () => {
    await renderDiary();
    await pressButton('Habits');
    await pressButton('Add habit');
    await enterText('Name', 'Y');

    const renders = await recordRenders(() => enterText('Name', 'Yo'));

    expect(renders).toEqual({ viewCount: 3, texts: ['Name'] });
  });

  it('skip Insights when it is reopened with the same data', async () => {
    await renderDiary();
    await pressButton('Insights');
    await pressButton('Today');

    const { texts } = await recordRenders(() => pressButton('Insights'));

    expect(texts).toEqual(['Today', 'Habits', 'Insights', 'Settings']);
  });
});

describe('hidden tabs', () => {
  it('add no query to a toggle', async () => {
    const { connection } = await renderDiary();
    const expectedQueries = await recordQueries(connection, toggleHabit);
    await pressButton('Habits');
    await pressButton('Insights');
    await pressButton('Settings');
    await pressButton('Today');

    expect(await recordQueries(connection, toggleHabit)).toEqual(expectedQueries);
  });
});
