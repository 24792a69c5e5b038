import {
  buildHabit,
  buildHabitLogs,
  buildMoodEntries,
  buildMoodEntry,
} from '@mood-habit-journal/domain/testing';
import { screen, within } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressControl } from '../../../test/user-actions';

const RECORDS = {
  moodEntries: [
    ...buildMoodEntries('2024-05-01', Array(7).fill(2)),
    ...buildMoodEntries('2024-08-01', Array(7).fill(4)),
    buildMoodEntry({ date: '2024-08-08', score: 4, tags: ['travel'] }),
    buildMoodEntry({ date: '2026-12-31', score: 5 }),
  ],
  habits: [buildHabit({ startDate: '2024-05-01' })],
  habitLogs: buildHabitLogs('run', '2024-08-01', [1, 1, 1, 1, 1]),
};

async function openYearInReview(records) {
  await renderApp({ records });
  await pressButton('Insights');
  await pressButton('Year in Review');
}

it('shows an empty state without check-ins', async () => {
  await openYearInReview({});

  expect(await screen.findByText('Your year starts with one check-in')).toBeOnTheScreen();
});

it('offers a free user each year with data, with the latest selected', async () => {
  await openYearInReview(RECORDS);

  expect(await screen.findByRole('radio', { name: '2026' })).toBeChecked();
  expect(screen.getByRole('radio', { checked: false })).toHaveAccessibleName('2024');
});

describe('a picked year', () => {
  beforeEach(async () => {
    await openYearInReview(RECORDS);
    await pressControl('radio', '2024');
  });

  it('draws no cell for an impossible date', async () => {
    const month = await screen.findByLabelText('February 2024: No check-ins');

    expect(within(month).UNSAFE_getAllByType(Rect)).toHaveLength(29);
  });

  it('labels each monthly average', async () => {
    expect(await screen.findByLabelText('May: 7 days logged, average mood 2.0')).toBeOnTheScreen();
  });

  it('names the compared quarters', async () => {
    expect(
      await screen.findByText(
        'Your mood averaged 2.0 higher in the third quarter than in the second quarter.',
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    ['best month', 'August · average 4.0'],
    ['longest check-in streak', '8 days'],
    ['longest habit streak', 'Run · 5 days'],
    ['top tag', 'Travel'],
  ])('shows the %s', async (_title, expectedText) => {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the pattern of the top habit for that year', async () => {
    await pressButton('Run');

    expect(
      await screen.findByText('On these days, your mood averaged 1.4 higher.'),
    ).toBeOnTheScreen();
  });
});
