import {
  type Insight,
  type InsightDraft,
  NAME_PLACEHOLDER,
  parseInsightContent,
  type Statement,
} from '@mood-habit-journal/domain';
import { formatInsightTemplate, joinSentences } from './insight-template';
import type { Locale } from './locale';

/** Returns the stored text if it is in the language of `locale`, and the template otherwise. */
export function getInsightText(insight: Insight, locale: Locale): string {
  return insight.language === locale.language
    ? insight.text
    : composeInsightText(insight, locale) || insight.text;
}

/**
 * Returns the whole text of `draft`, or '' if its `statsJson` is invalid.
 * `aiText` replaces the template of the main statement.
 */
export function composeInsightText(draft: InsightDraft, locale: Locale, aiText?: string): string {
  const content = parseInsightContent(draft.statsJson);
  if (!content) {
    return '';
  }
  const formatStatement = (
    statement: Statement,
    text = formatInsightTemplate(statement.stats, draft.periodEnd, locale),
  ): string =>
    joinSentences([insertName(text, statement, locale), formatRemark(statement, locale)], locale);

  const { introduction, statement } = content;
  const mainText = formatStatement(statement, aiText);
  return introduction ? `${formatStatement(introduction)}\n\n${mainText}` : mainText;
}

function insertName(text: string, { name = '', tagLabelKey }: Statement, { t }: Locale): string {
  // A replacement string would expand patterns such as "$&" in the name.
  return text.replaceAll(NAME_PLACEHOLDER, () =>
    tagLabelKey ? t(`mood.tag.${tagLabelKey}`) : name,
  );
}

/** Returns the sentence that follows both the template and the AI text. */
function formatRemark({ topScore, stats }: Statement, { t }: Locale): string | undefined {
  // The habit may be a medication, which a negative gap must not discourage.
  if ('factor_type' in stats && stats.factor_type === 'habit' && stats.gap < 0) {
    return t('insightTemplates.notCausal');
  }
  if (!topScore) {
    return undefined;
  }
  return 'days_logged' in stats && stats.days_logged === topScore.dayCount
    ? t('insightTemplates.sameScore')
    : t('insightTemplates.topScore', { score: topScore.score, count: topScore.dayCount });
}
