import { buildHabit, buildHabitLogs, buildMoodEntries } from '@mood-habit-journal/domain/testing';
import { screen, within } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

it.each([
  ['light', '#69CD8B'],
  ['dark', '#95D595'],
])(
  'acceptance check 1: a saved mood of 4 colors today’s cell in the %s theme',
  async (theme, expectedFill) => {
    await renderApp({ settings: { theme } });
    await pressButton('Insights');
    await pressButton('Today');

    await pressControl('radio', 'Good');
    await pressControl('checkbox', 'Calm');
    await pressButton('Save');
    await pressButton('Insights');

    const cell = await screen.findByRole('button', { name: 'Wednesday, January 6: Good' });
    expect(within(cell).UNSAFE_getAllByType(Rect)[0].props.fill).toBe(expectedFill);
  },
);

it.each([
  ['+2.1', [2, 2, 2, 3, 3]],
  ['+2.2', [2, 2, 3]],
])(
  'acceptance check 4: the bar reads %s for 5, 5, 4, 4 against %j',
  async (expectedGap, missedScores) => {
    await renderApp({
      records: {
        moodEntries: buildMoodEntries('2026-12-28', [5, 5, 4, 4, ...missedScores]),
        habits: [buildHabit()],
        habitLogs: buildHabitLogs('run', '2026-12-28', [1, 1, 1, 1]),
      },
    });

    await pressButton('Insights');

    const bar = await screen.findByRole('button', { name: 'Run' });
    expect(within(bar).getByText(expectedGap)).toBeOnTheScreen();
  },
);
