import { buildHabit } from '@mood-habit-journal/domain/testing';
import { generateDiary } from '@mood-habit-journal/domain/testing/diary-generator';
import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import { Rect } from 'react-native-svg';
import { HeatmapRect } from '../../src/ui/heatmap-rect';
import { darkTheme } from '../../src/ui/theme-tokens';
import { calculateContrast } from '../color-contrast';
import { renderApp, TODAY } from '../render-app';
import { pressButton, pressControl, resumeApp } from '../user-actions';

const ENGLISH_WORD_PATTERN = /\b(?!(Pro|Apple|Daylio|Loop|Pixy)\b)[A-Za-z][a-z]+/;

async function switchToJapanese() {
  await pressButton('Settings');
  await pressButton(/^Language/);
  await pressControl('radio', '日本語');
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function findBackgroundColor(element) {
  // A heatmap cell draws its background as an SVG rectangle.
  const [cellRect] = element.props.role === 'button' ? element.findAllByType(HeatmapRect) : [];
  const color = cellRect?.findByType(Rect).props.fill ?? getStyle(element).backgroundColor;
  return color && color !== 'transparent' ? color : findBackgroundColor(element.parent);
}

describe('acceptance check 10: after a switch to Japanese', () => {
  beforeEach(async () => {
    await renderApp();
    await switchToJapanese();
    await pressButton('今日');
  });

  it('shows the tab labels in Japanese', () => {
    expect(screen.getAllByRole('button', { name: /^(今日|習慣|気づき|設定)$/ })).toHaveLength(4);
  });

  it('shows the default tags in Japanese', () => {
    expect(screen.getByRole('checkbox', { name: '穏やか' })).toBeOnTheScreen();
  });

  it('shows the prompt in Japanese', () => {
    expect(screen.getByRole('button', { name: /^日記/ })).toHaveTextContent(/^日記[^a-z]{5,}$/i);
  });
});

it.each([
  ['Today', '今日'],
  ['Habits', '習慣'],
  ['Insights', '気づき'],
  ['Settings', '設定'],
])('leaves no English text on the mounted tab %s', async (englishTabName, japaneseTabName) => {
  const records = generateDiary({
    endDate: TODAY,
    dayCount: 10,
    habitCount: 0,
    checkInRate: 1,
    journalRate: 0,
    seed: 1,
  });
  await renderApp({
    records: { ...records, habits: [buildHabit({ name: '散歩' })] },
    isPaid: true,
  });
  await pressButton(englishTabName);
  await switchToJapanese();

  await pressButton(japaneseTabName);

  expect(screen.queryAllByText(ENGLISH_WORD_PATTERN).map((text) => text.props.children)).toEqual(
    [],
  );
});

it('follows a change of the device language on foreground', async () => {
  const getLocaleTags = jest.fn(() => ['en-US']);
  const app = await renderApp({
    configureServices: (services) => (services.getLocaleTags = getLocaleTags),
  });
  getLocaleTags.mockReturnValue(['de-DE']);

  await resumeApp(app);

  expect(screen.getByText('Wie geht es dir heute?')).toBeOnTheScreen();
});

describe.each(['Today', 'Habits', 'Insights', 'Settings'])(
  'acceptance check 12: %s on the system dark theme',
  (tabName) => {
    const records = generateDiary({
      endDate: TODAY,
      dayCount: 30,
      habitCount: 3,
      checkInRate: 1,
      journalRate: 1,
      seed: 1,
    });

    beforeEach(async () => {
      jest.mocked(useColorScheme).mockReturnValue('dark');
      await renderApp({ records });
      await pressButton(tabName);
    });

    afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

    it('has no white background', () => {
      const whiteElements = screen.root.findAll(
        (element) =>
          typeof element.type === 'string' &&
          /^(#fff|#ffffff|white|rgb\(255, 255, 255\))$/i.test(getStyle(element).backgroundColor),
      );

      expect(whiteElements).toHaveLength(0);
    });

    it('gives all text a contrast of at least 4.5', () => {
      const contrasts = screen
        .getAllByText(/./)
        .map((text) => calculateContrast(getStyle(text).color, findBackgroundColor(text)));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    });
  },
);

it('applies a chosen theme to the system UI', async () => {
  const { systemUi } = await renderApp();
  await pressButton('Settings');

  await pressControl('radio', 'Dark');

  expect(systemUi.applyTheme).toHaveBeenLastCalledWith('dark', darkTheme.colors.background);
});
