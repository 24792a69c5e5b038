import type { FactorStats } from '@mood-habit-journal/domain';
import type { SentenceRole } from '../generation/sentence-roles';

/** Sentences that show the model what to write. They are never served as a message. */
export type Examples = Record<SentenceRole, [string, string, string]>;

/** `{count}` is the number. The plural category comes from `Intl.PluralRules`. */
export interface PluralForms {
  one?: string;
  other: string;
}

/** The phrases that code puts into the model's placeholders. They hold every name and number. */
export interface Phrases {
  points: PluralForms;
  days: PluralForms;
  higher: string;
  lower: string;
  /** The condition that selects the days of a comparison, in the grammatical form that it needs. */
  factors: Record<NonNullable<FactorStats['factor_type']>, string>;
  /** The habit as a noun phrase in the model's own sentence. */
  habit: string;
  sameDayComparison: string;
  nextDayComparison: string;
  weekComparison: string;
  habitComparison: string;
  habitChange: string;
  habitProgress: string;
  stableWeekday: string;
  bestDay: string;
  average: string;
}

export type RequiredTermGroup = 'mood' | 'stability' | 'maximum' | 'uncertainty' | 'probability';

export type ForbiddenTermGroup =
  | 'number'
  | 'direction'
  | 'negation'
  | 'overstatement'
  | 'cause'
  | 'medical'
  | 'habitAlteration'
  | 'time'
  | 'judgment'
  | 'advice'
  | 'wrongPerson';

/**
 * Comma-separated terms. `*` matches any letters. Where `hasWordBoundaries` is true, a term
 * matches whole words; otherwise it matches anywhere.
 */
export type Terms = Record<RequiredTermGroup | ForbiddenTermGroup, string>;

export interface WritingSystem {
  /** The content of a character class, in the syntax that GBNF and RegExp share. No numerals. */
  characters: string;
  sentenceSeparator: string;
  hasWordBoundaries: boolean;
  /** The number of characters on each side of a span that are compared with the examples. */
  contextLength: number;
}

export interface Locale extends WritingSystem {
  englishName: string;
  examples: Examples;
  phrases: Phrases;
  terms: Terms;
}
