import type { LocalDate } from '../local-date';
import type { Language } from '../settings';

export const INSIGHT_KINDS = ['first', 'weekly', 'coaching'] as const;
export type InsightKind = (typeof INSIGHT_KINDS)[number];

export const INSIGHT_STATUSES = ['pending', 'ready', 'failed'] as const;
export type InsightStatus = (typeof INSIGHT_STATUSES)[number];

export interface Insight {
  id: string;
  kind: InsightKind;
  periodStart: LocalDate;
  periodEnd: LocalDate;
  text: string;
  /** The language of `text`. */
  language: Language;
  statsJson: string;
  createdAt: number;
  status: InsightStatus;
}
