import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { CartesianChart, HorizontalBar } from 'victory-native';
import { LanguageProvider } from '../i18n/language-provider';
import { FactorBars } from './factor-bars';
import { ThemeContext } from './theme';
import { lightTheme } from './theme-tokens';

// Reanimated updates the chart on the next animation frame, after the test has ended.
jest.useFakeTimers();

function buildSummary(type, moodGap, evidenceLevel) {
  const group = { dayCount: 30, meanScore: 3 };
  const sameDay = { moodGap, evidenceLevel, withFactor: group, withoutFactor: group };
  return { factorId: type, factor: { type }, sameDay, nextDay: null };
}

function fireLayout(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 200, height } } });
}

/** Lays out rows of 60 and 100 points, 24 apart, and returns the props of their bars. */
function renderBars() {
  const summaries = [buildSummary('sleep', 2, 'strong'), buildSummary('steps', -1, 'early')];
  render(
    <ThemeContext value={lightTheme}>
      <LanguageProvider language="en">
        <FactorBars summaries={summaries} onSelect={jest.fn()} />
      </LanguageProvider>
    </ThemeContext>,
  );
  const [firstRow, secondRow] = screen.getAllByRole('button');
  const chartViews = screen.UNSAFE_getByType(CartesianChart).findAllByType(View);
  fireLayout(firstRow, 60);
  fireLayout(secondRow, 100);
  fireLayout(
    chartViews.find((view) => view.props.onLayout),
    184,
  );
  return screen.UNSAFE_getAllByType(HorizontalBar).map((bar) => bar.props);
}

it('draws each gap to scale on the track of its row', () => {
  expect(renderBars()).toMatchObject([
    { points: [{ x: 200, y: 55 }] },
    { points: [{ x: 50, y: 179 }] },
  ]);
});

it('draws an early gap as a thin, neutral bar', () => {
  expect(renderBars()).toMatchObject([
    { barWidth: 10, color: '#5B43C4' },
    { barWidth: 5, color: '#827D8E' },
  ]);
});
