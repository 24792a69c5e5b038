import type { HabitColor, MoodScore } from '@mood-habit-journal/domain';

const lightColors = {
  background: '#F7F5F2',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEBF0',
  text: '#1D1B26',
  textSecondary: '#5C5868',
  accent: '#5B43C4',
  accentMuted: '#ECE7FB',
  onAccent: '#FFFFFF',
  success: '#1B6E42',
  danger: '#B3261E',
  border: '#827D8E',
  divider: '#E2DFE6',
  moodEmpty: '#E6E4E9',
  switchThumb: '#FFFFFF',
};

export type ColorToken = keyof typeof lightColors;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorToken, string>;
  /** `outline` equals `fill` where the fill alone has enough contrast with a surface. */
  moodColors: Record<MoodScore, { fill: string; glyph: string; outline: string }>;
  habitColors: Record<HabitColor, string>;
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  moodColors: {
    1: { fill: '#452B6C', glyph: '#FFFFFF', outline: '#452B6C' },
    2: { fill: '#415BB8', glyph: '#FFFFFF', outline: '#415BB8' },
    3: { fill: '#3E97A5', glyph: '#14131A', outline: '#3E97A5' },
    4: { fill: '#69CD8B', glyph: '#14131A', outline: '#35955A' },
    5: { fill: '#FBD847', glyph: '#14131A', outline: '#A68500' },
  },
  habitColors: {
    violet: '#5B43C4',
    blue: '#2B5FB3',
    teal: '#14707C',
    green: '#1B6E42',
    amber: '#8F5A00',
    rose: '#A8356F',
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    background: '#131218',
    surface: '#1E1D26',
    surfaceMuted: '#2A2834',
    text: '#F1EFF5',
    textSecondary: '#B0ABBD',
    accent: '#B7A6FF',
    accentMuted: '#332B57',
    onAccent: '#14131A',
    success: '#7FD6A0',
    danger: '#FF9C92',
    border: '#837E92',
    divider: '#353341',
    moodEmpty: '#32313A',
    switchThumb: '#F1EFF5',
  },
  moodColors: {
    1: { fill: '#855E92', glyph: '#FFFFFF', outline: '#855E92' },
    2: { fill: '#757DE2', glyph: '#14131A', outline: '#757DE2' },
    3: { fill: '#4EACB0', glyph: '#14131A', outline: '#4EACB0' },
    4: { fill: '#95D595', glyph: '#14131A', outline: '#95D595' },
    5: { fill: '#FFE75F', glyph: '#14131A', outline: '#FFE75F' },
  },
  habitColors: {
    violet: '#B7A6FF',
    blue: '#93B8FF',
    teal: '#74D0D8',
    green: '#7FD6A0',
    amber: '#F2C069',
    rose: '#F7A1CB',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 20, full: 999 } as const;
export const MIN_TOUCH_SIZE = 48;

export const typography = {
  display: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  callout: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;
