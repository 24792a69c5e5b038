import { LOCALES } from '../locales';
import type { CompletionRequest } from '../model/language-model';
import { listExampleMessages } from './example-messages';
import { listPlaceholders } from './placeholders';
import { type MessageKey, ROLES_BY_TOPIC } from './topics';

const MAX_TOKEN_COUNT = 200;

// Identical for every key, so its evaluation is cached across generations.
const SYSTEM_PROMPT =
  'You write short, kind messages for a mood journal app. Keep each placeholder in braces, ' +
  'and the words next to it. Add no numbers, causes, praise or medical advice. ' +
  'Reply with the message only.';

export function buildCompletionRequest(key: MessageKey, seed: number): CompletionRequest {
  const { englishName } = LOCALES[key.language];
  return {
    systemPrompt: SYSTEM_PROMPT,
    examples: listExampleMessages(key).map((response, index) => ({
      prompt: index === 0 ? `Write a message in ${englishName}.` : 'Another version.',
      response,
    })),
    prompt: `A new version in ${englishName}, mixing phrases from your earlier ones.`,
    grammar: buildGrammar(key),
    maxTokens: MAX_TOKEN_COUNT,
    seed,
  };
}

/** Lists the allowed characters, because excluding 0-9 would admit the digits of other scripts. */
function buildGrammar({ topic, language }: MessageKey): string {
  const { characters, examples, sentenceSeparator } = LOCALES[language];
  const sentenceRules = ROLES_BY_TOPIC[topic].map((role) => {
    const [example] = examples[role];
    const placeholders = listPlaceholders(example).map((placeholder) => `"${placeholder}"`);
    const finalPunctuation = example.slice(-1);
    return `(${[`[${characters}]`, ...placeholders].join(' | ')})+ "${finalPunctuation}"`;
  });
  return `root ::= ${sentenceRules.join(` "${sentenceSeparator}" `)}`;
}
