import { fromEpochDay, type InsightRequest, type Language } from '@mood-habit-journal/domain';
import { formatInsightTemplate, joinSentences } from '../../src/i18n/insight-template';
import { createLocale } from '../../src/i18n/locale';
import type { InsightClient, InsightResult } from '../../src/services/insight-client';

const CANNED_TEXTS: Record<Language, { opening: string; prompt: string }> = {
  en: { opening: 'Here’s something to notice.', prompt: 'What made today a {score} out of 5?' },
  ko: {
    opening: '눈여겨볼 점이 있어요.',
    prompt: '오늘이 5점 만점에 {score}점인 이유는 무엇인가요?',
  },
  ja: { opening: 'ひとつお伝えします。', prompt: '今日が5段階で{score}だったのは、なぜですか？' },
  zh: { opening: '有一点值得留意。', prompt: '满分5分，今天为什么是{score}分？' },
  de: {
    opening: 'Das ist einen Blick wert.',
    prompt: 'Was hat den Tag zu einer {score} von 5 gemacht?',
  },
  es: { opening: 'Fíjate en esto.', prompt: '¿Qué hizo que hoy fuera un {score} de 5?' },
  fr: {
    opening: 'Voici un point à retenir.',
    prompt: 'Pourquoi cette journée vaut-elle {score} sur 5\u00a0?',
  },
  pt: { opening: 'Repare nisto.', prompt: 'O que fez de hoje um dia nota {score} de 5?' },
};

/** Answers with canned sentences that carry the request's numbers. */
export class FakeInsightClient implements InsightClient {
  readonly requests: InsightRequest[] = [];
  /** If set, every request resolves to it instead of a canned sentence. */
  result: InsightResult | Promise<InsightResult> | null = null;

  async requestText(request: InsightRequest): Promise<InsightResult> {
    this.requests.push(request);
    return (
      this.result ?? { status: 'ready', text: formatCannedText(request, this.requests.length) }
    );
  }
}

function formatCannedText({ kind, language, stats }: InsightRequest, requestCount: number): string {
  const { opening, prompt } = CANNED_TEXTS[language];
  if (kind === 'prompt') {
    return prompt.replace('{score}', String(stats.score));
  }
  const locale = createLocale(language);
  const text = formatInsightTemplate(stats, fromEpochDay(requestCount), locale);
  return kind === 'coaching' ? text : joinSentences([opening, text], locale);
}
