import * as v from 'valibot';
import { type Insight, INSIGHT_KINDS, INSIGHT_STATUSES } from '../../insight';
import { LANGUAGES } from '../../settings';
import { defineBackupTable, idSchema, localDateSchema, timestampSchema } from './backup-table';

export const insightTable = defineBackupTable({
  name: 'insights',
  columns: {
    id: idSchema,
    kind: v.picklist(INSIGHT_KINDS),
    period_start: localDateSchema,
    period_end: localDateSchema,
    text: v.string(),
    language: v.picklist(LANGUAGES),
    stats_json: v.string(),
    created_at: timestampSchema,
    status: v.picklist(INSIGHT_STATUSES),
  },
  toRow: (insight: Insight) => ({
    id: insight.id,
    kind: insight.kind,
    period_start: insight.periodStart,
    period_end: insight.periodEnd,
    text: insight.text,
    language: insight.language,
    stats_json: insight.statsJson,
    created_at: new Date(insight.createdAt),
    status: insight.status,
  }),
  toRecord: (row) => ({
    id: row.id,
    kind: row.kind,
    periodStart: row.period_start,
    periodEnd: row.period_end,
    text: row.text,
    language: row.language,
    statsJson: row.stats_json,
    createdAt: row.created_at,
    status: row.status,
  }),
});
