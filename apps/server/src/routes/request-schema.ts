import {
  ANALYSIS_DAY_COUNT,
  type CoachingAction,
  countCharacters,
  DAYS_PER_WEEK,
  DEFAULT_TAG_KEYS,
  EVIDENCE_LEVELS,
  INSIGHT_REQUEST_KINDS,
  type InsightRequest,
  LANGUAGES,
  MAX_HABIT_NAME_LENGTH,
  MIN_GROUP_DAY_COUNT,
  MOOD_SCORES,
  type PatternStats,
  STATS_FACTOR_TYPES,
  WEEKDAYS,
} from '@mood-habit-journal/domain';
import Joi from 'joi';

const MIN_SCORE = Math.min(...MOOD_SCORES);
const MAX_SCORE = Math.max(...MOOD_SCORES);
const MAX_GAP = MAX_SCORE - MIN_SCORE;

// joi's own `max` counts UTF-16 units, and the app counts code points.
const habit = Joi.string()
  .pattern(/\S/, 'non-blank')
  .custom((value: string, helpers) =>
    countCharacters(value) > MAX_HABIT_NAME_LENGTH
      ? helpers.error('string.max', { limit: MAX_HABIT_NAME_LENGTH })
      : value,
  );
const score = Joi.valid(...MOOD_SCORES);
const weekday = Joi.valid(...WEEKDAYS);
const average = Joi.number().min(MIN_SCORE).max(MAX_SCORE).precision(1);
const gap = Joi.number().min(-MAX_GAP).max(MAX_GAP).precision(1).invalid(0);
const dayCount = Joi.number().integer().min(MIN_GROUP_DAY_COUNT).max(ANALYSIS_DAY_COUNT);
const dayCountInWeek = Joi.number().integer().min(0).max(DAYS_PER_WEEK);
const establishedEvidence = Joi.valid('likely', 'strong');

const factorFields = {
  factor_type: Joi.valid(...STATS_FACTOR_TYPES).optional(),
  habit: habit.when('factor_type', {
    is: Joi.valid('sleep', 'steps').required(),
    then: Joi.forbidden(),
  }),
  gap,
  days_done: dayCount,
  days_not: dayCount,
};

const progressFields = {
  habit,
  days_scheduled: dayCountInWeek.min(2),
  days_done: dayCountInWeek.min(1).max(Joi.ref('days_scheduled')),
};

const FIELDS_BY_CANDIDATE: Record<NonNullable<PatternStats['candidate']>, Joi.SchemaMap> = {
  factor: { ...factorFields, evidence: Joi.valid(...EVIDENCE_LEVELS).optional() },
  next_day: { ...factorFields, evidence: establishedEvidence },
  mood_change: { average, gap },
  habit_change: {
    habit,
    days_done: dayCountInWeek,
    days_before: dayCountInWeek.invalid(Joi.ref('days_done')),
  },
  stable_weekday: { weekday, average, days_logged: dayCount },
  best_day: { weekday, score, average },
  summary: { average, days_logged: dayCount },
};

const FIELDS_BY_ACTION: Record<CoachingAction, Joi.SchemaMap> = {
  linked_habit: { habit, gap: gap.positive(), evidence: establishedEvidence },
  continue_habit: progressFields,
  plan_habit: progressFields,
  start_habit: { habit },
  gentle_habit: { habit },
  rest: {},
  reflect: {},
  savor: {},
};

const patternStatsSchema = Joi.alternatives().conditional('.candidate', {
  is: Joi.exist(),
  then: buildUnionSchema('candidate', FIELDS_BY_CANDIDATE),
  otherwise: Joi.object(FIELDS_BY_CANDIDATE.factor),
});

const promptStatsSchema = Joi.object({
  score,
  tags: Joi.array()
    .items(Joi.valid(...DEFAULT_TAG_KEYS).optional())
    .unique(),
});

export const insightRequestSchema = Joi.object<InsightRequest>({
  kind: Joi.valid(...INSIGHT_REQUEST_KINDS),
  language: Joi.valid(...LANGUAGES),
  stats: Joi.alternatives().conditional('kind', {
    switch: [
      { is: 'coaching', then: buildUnionSchema('action', FIELDS_BY_ACTION) },
      { is: 'prompt', then: promptStatsSchema },
    ],
    otherwise: patternStatsSchema,
  }),
})
  .label('body')
  .prefs({ convert: false, presence: 'required' });

/** Returns the schema of an object whose `discriminator` field selects its other fields. */
function buildUnionSchema(
  discriminator: string,
  fieldsByValue: Record<string, Joi.SchemaMap>,
): Joi.Schema {
  return Joi.alternatives().conditional(`.${discriminator}`, {
    switch: Object.entries(fieldsByValue).map(([value, fields]) => ({
      is: value,
      then: Joi.object({ [discriminator]: value, ...fields }),
    })),
    otherwise: Joi.object({ [discriminator]: Joi.valid(...Object.keys(fieldsByValue)) }),
  });
}
