import type { Insight } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const insightTable = defineTable({
  name: 'insights',
  columns: [
    { name: 'kind', type: 'string' },
    { name: 'period_start', type: 'string' },
    { name: 'period_end', type: 'string', isIndexed: true },
    { name: 'text', type: 'string' },
    { name: 'language', type: 'string' },
    { name: 'stats_json', type: 'string' },
    { name: 'created_at', type: 'number' },
    { name: 'status', type: 'string', isIndexed: true },
  ],
  indexSql: `
    create index insights_kind_period_end on insights (kind, period_end);
    create index insights_kind_created_at on insights (kind, created_at);`,
  toRow: (insight: Insight) => ({
    id: insight.id,
    kind: insight.kind,
    period_start: insight.periodStart,
    period_end: insight.periodEnd,
    text: insight.text,
    language: insight.language,
    stats_json: insight.statsJson,
    created_at: insight.createdAt,
    status: insight.status,
  }),
  fromRow: (row): Insight => ({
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
