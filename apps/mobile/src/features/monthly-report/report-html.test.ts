import { buildMonthlyReport, type Language, type UserRecords } from '@mood-habit-journal/domain';
import {
  buildHabit,
  buildHabitLog,
  buildMoodEntries,
  buildMoodEntry,
  buildMoodTag,
  buildUserData,
} from '@mood-habit-journal/domain/testing';
import { BACKUP_V1_DATA } from '../../../test/backup-fixture';
import { createLocale } from '../../i18n/locale';
import { renderReportHtml } from './report-html';

const MONDAY = 1;
const MARKUP = '<img src="x">';

function renderHtml(records: Partial<UserRecords>, language: Language = 'en') {
  const report = buildMonthlyReport(buildUserData(records), '2027-01-06');
  return renderReportHtml(report, createLocale(language));
}

function renderText(records: Partial<UserRecords>, language?: Language) {
  return renderHtml(records, language).replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('renderReportHtml', () => {
  it.each([
    ['en', 'Mood (1 to 5) 4.5 2.0 +2.5'],
    ['de', 'Stimmung (1 bis 5) 4,5 2,0 +2,5'],
    ['ja', '気分（1〜5） 4.5 2.0 +2.5'],
  ] as const)('compares the mood with the month before in %s', (language, expectedRow) => {
    const moodEntries = buildMoodEntries('2026-11-30', [2, 4, 5]);

    expect(renderText({ moodEntries }, language)).toContain(expectedRow);
  });

  it.each([
    ['en', 'translate(92 20)'],
    ['de', 'translate(46 20)'],
  ] as const)(
    'draws December 1 in the Tuesday column of a calendar in %s',
    (language, expected) => {
      expect(renderHtml({}, language).match(/translate\(.*?\)/)?.[0]).toBe(expected);
    },
  );

  it('shows a habit rate over the scheduled days', () => {
    const habits = [buildHabit({ weekdays: [MONDAY], startDate: '2026-12-01' })];
    const habitLogs = [buildHabitLog({ date: '2026-12-07' })];

    expect(renderText({ habits, habitLogs })).toContain('Run 1 of 4 25% –');
  });

  it('states that an empty month has no moods', () => {
    expect(renderText({})).toContain('December 2026 No mood was logged this month.');
  });

  it.each([
    ['a habit name', { habits: [buildHabit({ name: MARKUP })] }],
    [
      'an insight',
      { insights: BACKUP_V1_DATA.insights.map((insight) => ({ ...insight, text: MARKUP })) },
    ],
    [
      'a tag label',
      {
        moodTags: [buildMoodTag({ customLabel: MARKUP })],
        moodEntries: [buildMoodEntry({ date: '2026-12-01', tags: ['garden'] })],
      },
    ],
  ])('escapes markup in %s', (_description, records) => {
    expect(renderHtml(records)).toContain('&#60;img src=&#34;x&#34;&#62;');
  });
});
