import {
  DAYS_PER_WEEK,
  getDateParts,
  getWeekday,
  type HeatmapCell,
  type MonthlyReport,
} from '@mood-habit-journal/domain';
import type { Locale } from '../../i18n/locale';
import { lightTheme } from '../../ui/theme-tokens';
import { html, type Html } from './html';

const { colors, moodColors } = lightTheme;
const EMPTY_CELL_COLORS = {
  fill: colors.moodEmpty,
  outline: colors.moodEmpty,
  glyph: colors.textSecondary,
};
const CELL_SIZE = 46;
const HEADER_HEIGHT = 20;

/** Renders the month as a calendar. Each cell prints its score, so it also reads in grayscale. */
export function renderCalendarHeatmap(
  { month, heatmapCells }: MonthlyReport,
  { t, formatter }: Locale,
): Html {
  const firstCellIndex = formatter.orderedWeekdays.indexOf(getWeekday(month.start));
  const rowCount = Math.ceil((firstCellIndex + heatmapCells.length) / DAYS_PER_WEEK);
  const viewBox = [0, 0, DAYS_PER_WEEK * CELL_SIZE, HEADER_HEIGHT + rowCount * CELL_SIZE].join(' ');
  const weekdayLabels = formatter.orderedWeekdays.map((weekday, columnIndex) => {
    const label = formatter.formatWeekday(weekday, 'weekdayShort');
    return html`<text x="${(columnIndex + 0.5) * CELL_SIZE}" y="13">${label}</text>`;
  });
  const cells = heatmapCells.map((cell, index) => renderCell(cell, firstCellIndex + index));
  return html`<svg viewBox="${viewBox}" role="img" aria-label="${t('monthlyReport.calendar')}">
    <g font-size="11" text-anchor="middle" fill="${colors.textSecondary}">${weekdayLabels}</g>
    ${cells}
  </svg>`;
}

/** `ratio` is from 0 to 1. */
export function renderBar(ratio: number, color: string): Html {
  return html`<svg height="10" aria-hidden="true">
    <rect width="100%" height="10" rx="5" fill="${colors.surfaceMuted}" />
    <rect width="${ratio * 100}%" height="10" rx="5" fill="${color}" />
  </svg>`;
}

function renderCell({ date, score }: HeatmapCell, cellIndex: number): Html {
  const { fill, outline, glyph } = score === null ? EMPTY_CELL_COLORS : moodColors[score];
  const x = (cellIndex % DAYS_PER_WEEK) * CELL_SIZE;
  const y = HEADER_HEIGHT + Math.floor(cellIndex / DAYS_PER_WEEK) * CELL_SIZE;
  return html`<g transform="translate(${x} ${y})" fill="${glyph}">
    <rect x="2" y="2" width="42" height="42" rx="8" fill="${fill}" stroke="${outline}" />
    <text x="7" y="14" font-size="9">${getDateParts(date).day}</text>
    <text x="23" y="34" font-size="17" font-weight="700" text-anchor="middle">${score}</text>
  </g>`;
}
