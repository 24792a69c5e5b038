import { type Language, LANGUAGES } from '@mood-habit-journal/domain';
import type { SentenceRole } from './sentence-roles';

/** The sentences of each message. The pool fills in this order, first insights first. */
export const ROLES_BY_TOPIC = {
  early_pattern: ['comparison', 'earlyEvidence'],
  best_day: ['bestDay', 'moreData'],
  summary: ['summary', 'moreData'],
  low_prompt: ['invitation', 'lowQuestion'],
  neutral_prompt: ['invitation', 'neutralQuestion'],
  high_prompt: ['invitation', 'highQuestion'],
  tasks_prompt: ['invitation', 'tasksQuestion'],
  people_prompt: ['invitation', 'peopleQuestion'],
  leisure_prompt: ['invitation', 'leisureQuestion'],
  energy_prompt: ['invitation', 'energyQuestion'],
  tension_prompt: ['invitation', 'tensionQuestion'],
  linked_habit: ['comparison', 'pickTime'],
  continue_habit: ['habitCount', 'keepGoing'],
  plan_habit: ['habitCount', 'pickTime'],
  start_habit: ['habitDue', 'linkRoutine'],
  gentle_habit: ['lowDays', 'easyMoment'],
  rest: ['lowDays', 'takeBreak'],
  reflect: ['pause', 'notice'],
  savor: ['goodDays', 'repeatActivity'],
  likely_pattern: ['comparison', 'likelyEvidence'],
  strong_pattern: ['comparison', 'strongEvidence'],
  mood_change: ['comparison', 'weekQuestion'],
  habit_change: ['habitCount', 'weekQuestion'],
  stable_weekday: ['stableWeekday', 'moreData'],
} satisfies Record<string, SentenceRole[]>;

export type Topic = keyof typeof ROLES_BY_TOPIC;

/** Everything that a prompt depends on. It holds no name, number or direction. */
export interface MessageKey {
  topic: Topic;
  language: Language;
}

export const MESSAGE_KEYS: MessageKey[] = (Object.keys(ROLES_BY_TOPIC) as Topic[]).flatMap(
  (topic) => LANGUAGES.map((language) => ({ topic, language })),
);

export function isSameKey(first: MessageKey, second: MessageKey): boolean {
  return first.topic === second.topic && first.language === second.language;
}

export function serializeKey({ topic, language }: MessageKey): string {
  return `${language}:${topic}`;
}
