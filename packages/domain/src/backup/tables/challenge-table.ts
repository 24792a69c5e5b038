import * as v from 'valibot';
import { type Challenge, CHALLENGE_KEYS, CHALLENGE_STATES } from '../../challenge';
import { defineBackupTable, localDateSchema, nonNegativeNumberSchema } from './backup-table';

export const challengeTable = defineBackupTable({
  name: 'challenges',
  columns: {
    key: v.picklist(CHALLENGE_KEYS),
    started_on: v.nullable(localDateSchema),
    target_days: v.pipe(nonNegativeNumberSchema, v.minValue(1)),
    progress: nonNegativeNumberSchema,
    state: v.picklist(CHALLENGE_STATES),
  },
  toRow: (challenge: Challenge) => ({
    key: challenge.key,
    started_on: challenge.startedOn,
    target_days: challenge.targetDays,
    progress: challenge.progress,
    state: challenge.state,
  }),
  toRecord: (row) => ({
    key: row.key,
    startedOn: row.started_on,
    targetDays: row.target_days,
    progress: row.progress,
    state: row.state,
  }),
});
