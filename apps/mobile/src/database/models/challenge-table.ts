import type { Challenge } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const challengeTable = defineTable({
  name: 'challenges',
  columns: [
    { name: 'started_on', type: 'string', isOptional: true },
    { name: 'target_days', type: 'number' },
    { name: 'progress', type: 'number' },
    { name: 'state', type: 'string' },
  ],
  toRow: (challenge: Challenge) => ({
    id: challenge.key,
    started_on: challenge.startedOn,
    target_days: challenge.targetDays,
    progress: challenge.progress,
    state: challenge.state,
  }),
  fromRow: (row): Challenge => ({
    key: row.id,
    startedOn: row.started_on,
    targetDays: row.target_days,
    progress: row.progress,
    state: row.state,
  }),
});
