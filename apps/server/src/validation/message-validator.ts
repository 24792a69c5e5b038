import { listExampleMessages } from '../generation/example-messages';
import { removePlaceholders } from '../generation/placeholders';
import { type MessageKey, ROLES_BY_TOPIC } from '../generation/topics';
import { LOCALES } from '../locales';
import type { Completion, TextSpan } from '../model/language-model';
import { detectLanguage } from './detect-language';
import { findSentenceDefect, type Sentence, type SentenceDefect } from './sentence-validator';

export type RejectionReason = 'truncated' | 'malformed' | 'language' | 'copy' | SentenceDefect;

/**
 * Returns why `completion` must not be served for `key`, or undefined if it may be. Wherever it
 * departs from the examples, each token needs a probability of at least `minTokenProbability`.
 */
export function findRejectionReason(
  key: MessageKey,
  completion: Completion,
  minTokenProbability: number,
): RejectionReason | undefined {
  if (completion.isTruncated) {
    return 'truncated';
  }
  const uncertainSpans = completion.tokens.filter(
    (token) => token.probability < minTokenProbability,
  );
  const sentences = parseSentences(key, completion.text, uncertainSpans);
  if (sentences === undefined) {
    return 'malformed';
  }
  if (detectLanguage(removePlaceholders(completion.text)) !== key.language) {
    return 'language';
  }
  const defect = sentences
    .map((sentence) => findSentenceDefect(sentence, LOCALES[key.language]))
    .find((reason) => reason !== undefined);
  return defect ?? (listExampleMessages(key).includes(completion.text) ? 'copy' : undefined);
}

/** Returns one sentence per role of the topic, or undefined if the text has another structure. */
function parseSentences(
  key: MessageKey,
  text: string,
  uncertainSpans: TextSpan[],
): Sentence[] | undefined {
  const { characters, examples, sentenceSeparator } = LOCALES[key.language];
  const roles = ROLES_BY_TOPIC[key.topic];
  const messagePattern = roles
    .map((role) => buildSentencePattern(characters, examples[role][0]))
    .join(sentenceSeparator);
  const indices = new RegExp(`^${messagePattern}$`, 'du').exec(text)?.indices;
  if (indices === undefined) {
    return undefined;
  }
  return roles.map((role, index) => {
    const [start, end] = indices[index + 1] ?? [0, 0];
    return {
      role,
      text: text.slice(start, end),
      uncertainSpans: uncertainSpans
        .filter((span) => span.end >= start && span.start < end)
        .map((span) => ({ start: span.start - start, end: span.end - start })),
    };
  });
}

/** Matches a sentence that starts with no lowercase letter and is punctuated like `example`. */
function buildSentencePattern(characters: string, example: string): string {
  const opening = example.startsWith('¿') ? '¿' : '';
  const finalPunctuation = example.slice(-1);
  return `(${opening}(?=[\\p{Lu}\\p{Lo}])(?:[${characters}]|\\{\\w+\\})+[${finalPunctuation}])`;
}
