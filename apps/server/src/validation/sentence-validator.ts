import { listPlaceholders, removePlaceholders } from '../generation/placeholders';
import { SENTENCE_RULES, type SentenceRole, type SentenceRule } from '../generation/sentence-roles';
import type { ForbiddenTermGroup, Locale } from '../locales/locale';
import type { TextSpan } from '../model/language-model';
import { countWords } from './count-words';
import { findTerms } from './find-terms';

const MIN_LENGTH_RATIO = 0.5;
const MAX_LENGTH_RATIO = 1.3;
// In units of `contextLength`. A wrong word ending often follows an improbable token.
const LOOKAHEAD_FACTOR = 2;

const ALWAYS_FORBIDDEN: ForbiddenTermGroup[] = [
  'number',
  'medical',
  'negation',
  'time',
  'judgment',
  'wrongPerson',
];

const FORBIDDEN_GROUPS: Record<SentenceRule['type'], ForbiddenTermGroup[]> = {
  finding: [
    ...ALWAYS_FORBIDDEN,
    'direction',
    'overstatement',
    'cause',
    'habitAlteration',
    'advice',
  ],
  suggestion: [...ALWAYS_FORBIDDEN, 'habitAlteration', 'direction', 'overstatement', 'cause'],
  question: [...ALWAYS_FORBIDDEN, 'habitAlteration'],
};

export interface Sentence {
  role: SentenceRole;
  text: string;
  /** The tokens to which the model gave a low probability. */
  uncertainSpans: TextSpan[];
}

export type SentenceDefect =
  | ForbiddenTermGroup
  | 'placeholder'
  | 'missingTerm'
  | 'length'
  | 'incomplete'
  | 'repetition'
  | 'uncertain';

export function findSentenceDefect(sentence: Sentence, locale: Locale): SentenceDefect | undefined {
  const { type, requiredTerms = [] }: SentenceRule = SENTENCE_RULES[sentence.role];
  const forbiddenGroup = FORBIDDEN_GROUPS[type].find((group) =>
    hasNewTerm(sentence, group, locale),
  );
  if (forbiddenGroup !== undefined) {
    return forbiddenGroup;
  }
  if (!hasExpectedPlaceholders(sentence, locale)) {
    return 'placeholder';
  }
  if (requiredTerms.some((group) => findTerms(sentence.text, group, locale).length === 0)) {
    return 'missingTerm';
  }
  if (!hasExpectedLength(sentence, locale)) {
    return 'length';
  }
  if (isIncomplete(sentence, locale)) {
    return 'incomplete';
  }
  if (hasRepeatedWord(sentence, locale)) {
    return 'repetition';
  }
  if (hasUncertainWording(sentence, locale)) {
    return 'uncertain';
  }
  return undefined;
}

/** A forbidden term is allowed in a role whose own examples use it, such as "highest" in bestDay. */
function hasNewTerm({ role, text }: Sentence, group: ForbiddenTermGroup, locale: Locale): boolean {
  const allowedTerms = findTerms(locale.examples[role].join(' '), group, locale);
  return findTerms(removePlaceholders(text), group, locale).some(
    (term) => !allowedTerms.includes(term),
  );
}

/** The words beside a placeholder decide what its value means, and whether it is grammatical. */
function hasExpectedPlaceholders(sentence: Sentence, locale: Locale): boolean {
  const placeholders = listPlaceholders(sentence.text);
  const [example] = locale.examples[sentence.role];
  return (
    placeholders.join() === listPlaceholders(example).join() &&
    placeholders.every((placeholder) => {
      const start = sentence.text.indexOf(placeholder);
      const span = { start, end: start + placeholder.length };
      return occursInExamples(sentence, span, locale);
    })
  );
}

function hasExpectedLength({ role, text }: Sentence, { examples }: Locale): boolean {
  const exampleLengths = examples[role].map((example) => example.length);
  return (
    text.length >= MIN_LENGTH_RATIO * Math.min(...exampleLengths) &&
    text.length <= MAX_LENGTH_RATIO * Math.max(...exampleLengths)
  );
}

/** Returns whether the sentence is a proper prefix of an example, ended by early punctuation. */
function isIncomplete({ role, text }: Sentence, { examples }: Locale): boolean {
  const textWithoutPunctuation = text.slice(0, -1);
  return examples[role].some(
    (example) => example !== text && example.startsWith(textWithoutPunctuation),
  );
}

/** Returns whether a word occurs more than once, and more often than in any example. */
function hasRepeatedWord({ role, text }: Sentence, { examples }: Locale): boolean {
  const exampleCounts = examples[role].map(countWords);
  return [...countWords(text)].some(
    ([word, count]) => count > Math.max(...exampleCounts.map((counts) => counts.get(word) ?? 1)),
  );
}

/**
 * Detects ungrammatical text, which usually contains a token of low probability. Such a token is
 * allowed only while the sentence still equals the start of an example: a check of its neighbors
 * alone would accept the first half of one example joined to the second half of another.
 */
function hasUncertainWording(
  { role, text, uncertainSpans }: Sentence,
  { contextLength, examples }: Locale,
): boolean {
  return uncertainSpans.some(({ end }) => {
    const prefix = text.slice(0, end + LOOKAHEAD_FACTOR * contextLength);
    return !examples[role].some((example) => example.startsWith(prefix));
  });
}

/** Returns whether an example contains `span`, with `contextLength` characters on each side. */
function occursInExamples(
  { role, text }: Sentence,
  span: TextSpan,
  { contextLength, examples }: Locale,
): boolean {
  const excerpt = lowercaseFirstLetter(text).slice(
    Math.max(0, span.start - contextLength),
    span.end + contextLength,
  );
  return examples[role].some((example) => lowercaseFirstLetter(example).includes(excerpt));
}

function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
