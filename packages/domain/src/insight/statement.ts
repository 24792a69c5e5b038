import * as v from 'valibot';
import type { DateRange } from '../local-date';
import { DEFAULT_TAG_KEYS } from '../mood';
import type { Insight, InsightKind } from './insight';
import { coachingStatsSchema, patternStatsSchema } from './insight-stats';

const statementSchema = v.object({
  /** Two statements with the same topic count as a repetition. */
  topic: v.string(),
  /** The only part that is sent to the server. `stats.habit` is always `NAME_PLACEHOLDER`. */
  stats: v.union([coachingStatsSchema, patternStatsSchema]),
  /** The user's name for the habit or tag. */
  name: v.optional(v.string()),
  /** Set instead of `name` for a default tag, whose name follows the language. */
  tagLabelKey: v.optional(v.picklist(DEFAULT_TAG_KEYS)),
  /** The period's highest score, if several days share it. */
  topScore: v.optional(v.object({ score: v.number(), dayCount: v.number() })),
});

const contentSchema = v.object({
  /** The statement whose text is requested from the server. */
  statement: statementSchema,
  /** Describes the period, if `statement` does not. It always uses its template. */
  introduction: v.optional(statementSchema),
});

const statsJsonSchema = v.pipe(v.string(), v.parseJson(), contentSchema);

/** One fact or suggestion, independent of language. */
export type Statement = v.InferOutput<typeof statementSchema>;

/** What `Insight.statsJson` holds. */
export type InsightContent = v.InferOutput<typeof contentSchema>;

/** An insight before it has a text. */
export type InsightDraft = Pick<Insight, 'id' | 'kind' | 'periodStart' | 'periodEnd' | 'statsJson'>;

/** The id is a natural key, so generating the same insight twice cannot make two records. */
export function createInsightDraft(
  kind: InsightKind,
  period: DateRange,
  content: InsightContent,
): InsightDraft {
  return {
    id: kind === 'first' ? kind : `${kind}-${period.end}`,
    kind,
    periodStart: period.start,
    periodEnd: period.end,
    statsJson: JSON.stringify(content),
  };
}

/** Returns null if `statsJson`, which may come from a backup file, is not an `InsightContent`. */
export function parseInsightContent(statsJson: string): InsightContent | null {
  const result = v.safeParse(statsJsonSchema, statsJson);
  return result.success ? result.output : null;
}

export function listStatements({ statsJson }: InsightDraft): Statement[] {
  const content = parseInsightContent(statsJson);
  return [content?.statement, content?.introduction].filter((statement) => statement !== undefined);
}
