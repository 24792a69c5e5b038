import { LOCALES } from '../locales';
import { type MessageKey, ROLES_BY_TOPIC } from './topics';

const EXAMPLE_INDEXES = [0, 1, 2] as const;

/** Returns the messages that the prompt for `key` shows to the model. */
export function listExampleMessages({ topic, language }: MessageKey): string[] {
  const { examples, sentenceSeparator } = LOCALES[language];
  return EXAMPLE_INDEXES.map((index) =>
    ROLES_BY_TOPIC[topic].map((role) => examples[role][index]).join(sentenceSeparator),
  );
}
