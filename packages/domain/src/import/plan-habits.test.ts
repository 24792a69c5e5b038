import { describe, expect, it } from 'vitest';
import { buildHabit, buildHabitLog } from '../../testing';
import { buildImportContext } from '../../testing/import-context';
import { buildDaylioCsv, buildLoopArchive } from '../../testing/import-files';
import { listHabitDays } from '../habit';
import { DEFAULT_IMPORT_CHOICES } from './import-context';
import { parseImportFile } from './parse-import-file';
import { planImport } from './plan-import';

const TODAY = '2025-06-16';
const LAST_WEEK = { start: '2025-06-09', end: '2025-06-15' };
const THIS_WEEK = { start: TODAY, end: '2025-06-22' };
const SYMBOLS_BY_STATUS = { done: 'D', missed: 'M', pending: 'P', unscheduled: '-' };

function planLoopImport(habits, { records = {}, weekdays } = {}) {
  const diary = parseImportFile(buildLoopArchive(habits));
  const weekdaysByHabitId = new Map(weekdays && [[diary.habits[0].id, weekdays]]);
  return planImport(
    diary,
    { ...DEFAULT_IMPORT_CHOICES, weekdaysByHabitId },
    buildImportContext(records, TODAY),
  );
}

/** Returns one symbol a day for the first habit. A later log replaces an earlier one of its date. */
function formatStatuses({ habits, habitLogs }, range = LAST_WEEK) {
  return listHabitDays(habits[0], habitLogs, range, TODAY)
    .map(({ status }) => SYMBOLS_BY_STATUS[status])
    .join('');
}

describe('a new habit', () => {
  it.each([
    [
      'a NO day as missed',
      ['2025-06-13,YES_MANUAL', '2025-06-14,NO', '2025-06-15,YES_MANUAL'],
      '----DMD',
    ],
    ['an unmarked day as missed', ['2025-06-13,YES_MANUAL', '2025-06-15,YES_MANUAL'], '----DMD'],
    [
      'a SKIP day as unscheduled',
      ['2025-06-13,YES_MANUAL', '2025-06-14,SKIP', '2025-06-15,YES_MANUAL'],
      '----D-D',
    ],
    ['the days after the export as unscheduled', ['2025-06-10,YES_MANUAL'], '-D-----'],
  ])('counts %s', (_, checkmarks, expectedStatuses) => {
    expect(formatStatuses(planLoopImport([{ name: 'Floss', checkmarks }]))).toBe(expectedStatuses);
  });

  it('is unscheduled after its last log if it is archived', () => {
    const plan = planLoopImport([
      {
        name: 'Floss',
        archived: true,
        checkmarks: ['2025-06-09,YES_MANUAL', '2025-06-11,YES_MANUAL'],
      },
      { name: 'Read', checkmarks: ['2025-06-15,YES_MANUAL'] },
    ]);

    expect(formatStatuses(plan, { ...LAST_WEEK, end: TODAY })).toBe('DMD-----');
  });

  it('starts today if it has no checkmarks', () => {
    expect(planLoopImport([{ name: 'Floss', checkmarks: [] }])).toMatchObject({
      habits: [{ startDate: TODAY }],
      habitLogs: [],
    });
  });

  it('is sorted after the existing habits, even over the free limit', () => {
    const habits = [0, 1, 2, 3, 4].map((sort) => buildHabit({ id: `habit-${sort}`, sort }));

    const plan = planLoopImport([{ name: 'Floss', checkmarks: [] }], { records: { habits } });

    expect(plan.habits).toMatchObject([{ name: 'Floss', sort: 5, archived: false }]);
  });

  it('is rejected if the histories total over a million days', () => {
    const habits = Array(22).fill({ name: 'Floss', checkmarks: ['1900-01-01,YES_MANUAL'] });

    expect(() => planLoopImport(habits)).toThrow(expect.objectContaining({ code: 'tooLarge' }));
  });
});

describe('a habit due 3 times in 7 days, assigned to Monday, Wednesday and Friday', () => {
  const planCheckmarks = (checkmarks) =>
    planLoopImport([{ name: 'Swim', frequency: [3, 7], checkmarks }], { weekdays: [1, 3, 5] });

  it.each([
    ['misses only the assigned weekdays', ['2025-06-09,NO', '2025-06-15,NO'], 'M-M-M--'],
    ['keeps a done day on another weekday', ['2025-06-15,YES_MANUAL'], '------D'],
    [
      'does not miss a YES_AUTO day',
      ['2025-06-09,NO', '2025-06-11,YES_AUTO', '2025-06-15,NO'],
      'M---M--',
    ],
    [
      'does not miss the day after a done day',
      ['2025-06-10,YES_MANUAL', '2025-06-15,NO'],
      '-D--M--',
    ],
  ])('%s', (_, checkmarks, expectedStatuses) => {
    expect(formatStatuses(planCheckmarks(checkmarks))).toBe(expectedStatuses);
  });

  it('is due on the assigned weekdays from today on', () => {
    expect(formatStatuses(planCheckmarks(['2025-06-15,YES_MANUAL']), THIS_WEEK)).toBe('P-P-P--');
  });
});

describe('a habit that exists', () => {
  const ownHabit = buildHabit({ name: 'Run', startDate: '2025-06-13' });

  it('changes only in its startDate', () => {
    const plan = planLoopImport([{ name: 'run', checkmarks: ['2025-06-09,YES_MANUAL'] }], {
      records: { habits: [ownHabit] },
    });

    expect(plan.habits).toEqual([{ ...ownHabit, startDate: '2025-06-09' }]);
  });

  it('is unscheduled only between the export and its former startDate', () => {
    const plan = planLoopImport([{ name: 'Run', checkmarks: ['2025-06-09,YES_MANUAL'] }], {
      records: { habits: [ownHabit] },
    });

    expect(formatStatuses(plan)).toBe('D---MMM');
  });

  it("keeps the user's own log", () => {
    const habitLogs = [buildHabitLog({ date: '2025-06-14', done: false })];
    const checkmarks = ['2025-06-14,YES_MANUAL', '2025-06-15,YES_MANUAL'];

    const plan = planLoopImport([{ name: 'Run', checkmarks }], {
      records: { habits: [ownHabit], habitLogs },
    });

    expect(plan.habitLogs).toEqual([
      { habitId: 'run', date: '2025-06-15', done: true, skipped: false },
    ]);
  });

  it('receives the days of a newer export after it was renamed', () => {
    const checkmarks = ['2025-06-09,YES_MANUAL'];
    const firstPlan = planLoopImport([{ name: 'Floss', checkmarks }]);
    const habits = [{ ...firstPlan.habits[0], name: 'Teeth' }];

    const { habitLogs } = planLoopImport(
      [{ name: 'Floss', checkmarks: [...checkmarks, '2025-06-12,YES_MANUAL'] }],
      { records: { ...firstPlan, habits } },
    );

    expect(formatStatuses({ habits, habitLogs: [...firstPlan.habitLogs, ...habitLogs] })).toBe(
      'DMMD---',
    );
  });

  it('matches only one of two habits with its name', () => {
    const loopHabit = { name: 'Run', checkmarks: ['2025-06-15,YES_MANUAL'] };

    const plan = planLoopImport([loopHabit, loopHabit], { records: { habits: [ownHabit] } });

    expect(plan.habitLogs.map(({ habitId }) => habitId)).toEqual(['run', plan.habits[0].id]);
  });
});

describe('an activity that becomes a habit', () => {
  it('is missed only on days with a check-in after its first use', () => {
    const diary = parseImportFile(
      buildDaylioCsv([
        '2025-06-14,,good,yoga',
        '2025-06-12,,bad',
        '2025-06-10,,good,yoga',
        '2025-06-09,,bad',
      ]),
    );
    const choices = {
      ...DEFAULT_IMPORT_CHOICES,
      kindsByActivityName: new Map([['yoga', 'habit']]),
    };

    expect(formatStatuses(planImport(diary, choices, buildImportContext()))).toBe('-D-M-D-');
  });
});
