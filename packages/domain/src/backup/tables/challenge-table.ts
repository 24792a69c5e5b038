import * as v from 'valibot';
import { type Challenge, CHALLENGE_KEYS, CHALLENGE_STATES } from '../../challenge';
import { countSchema, defineTable, localDateSchema } from './backup-table';

export const challengeTable = defineTable({
  name: 'challenges',
  columns: {
    key: v.picklist(CHALLENGE_KEYS),
    started_on: v.nullable(localDateSchema),
    target_days: v.pipe(countSchema, v.minValue(1)),
    progress: countSchema,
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
