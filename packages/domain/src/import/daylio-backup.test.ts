import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { buildDaylioBackup } from '../../testing/import-files';
import { parseImportFile } from './parse-import-file';

const entry = { year: 2025, month: 0, day: 31, hour: 23, minute: 30, mood: 8 };
const payload = {
  customMoods: [{ id: 8, custom_name: 'wiped out', mood_group_id: 4 }],
  dayEntries: [entry],
};

describe('Daylio backup', () => {
  it('takes the score of a custom mood from its group', () => {
    expect(parseImportFile(buildDaylioBackup(payload))).toMatchObject({
      moodEntries: [{ score: 2 }],
      unknownMoodNames: [],
    });
  });

  it('takes the date from the local fields, not from the UTC timestamp', () => {
    const dayEntries = [{ ...entry, datetime: Date.UTC(2025, 1, 1, 7, 30) }];

    const diary = parseImportFile(buildDaylioBackup({ ...payload, dayEntries }));

    expect(diary.moodEntries).toMatchObject([{ date: '2025-01-31', minuteOfDay: 1410 }]);
  });

  it('reads the payload without its archive', () => {
    const archive = buildDaylioBackup(payload);

    expect(parseImportFile(unzipSync(archive)['backup.daylio'])).toEqual(parseImportFile(archive));
  });

  it('counts the content that it omits', () => {
    const dayEntries = [
      { ...entry, assets: [1, 2], scaleValues: [{ id_scale: 1 }] },
      { ...entry, mood: 99 },
      { ...entry, month: 1 },
      { note: 'No date' },
    ];

    const diary = parseImportFile(buildDaylioBackup({ ...payload, dayEntries, goals: [{}] }));

    expect(diary.omissionCounts).toEqual({
      unreadableEntries: 3,
      photos: 2,
      goals: 1,
      extraFields: 1,
    });
  });

  it('names the invalid field without quoting the content', () => {
    const bytes = buildDaylioBackup({ ...payload, customMoods: 'secret' });

    expect(() => parseImportFile(bytes)).toThrow(/^JSON failed the array check at customMoods$/);
  });
});
