import type { RequiredTermGroup } from '../locales/locale';

export interface SentenceRule {
  /** A 'finding' is about the user's data, so it must not advise. */
  type: 'finding' | 'suggestion' | 'question';
  /** The sentence must contain a term of each of these groups. */
  requiredTerms?: RequiredTermGroup[];
}

/** What one sentence of a message can do. Every language has three examples of each role. */
export const SENTENCE_RULES = {
  comparison: { type: 'finding', requiredTerms: ['mood'] },
  habitCount: { type: 'finding' },
  stableWeekday: { type: 'finding', requiredTerms: ['mood', 'stability'] },
  bestDay: { type: 'finding', requiredTerms: ['mood', 'maximum'] },
  summary: { type: 'finding', requiredTerms: ['mood'] },
  earlyEvidence: { type: 'finding', requiredTerms: ['uncertainty'] },
  likelyEvidence: { type: 'finding', requiredTerms: ['probability'] },
  strongEvidence: { type: 'finding' },
  // As a 'question' it could presuppose a direction or a cause: "What made it better?"
  weekQuestion: { type: 'finding' },
  moreData: { type: 'finding' },
  habitDue: { type: 'finding' },
  lowDays: { type: 'finding' },
  goodDays: { type: 'finding' },
  keepGoing: { type: 'suggestion' },
  pickTime: { type: 'suggestion' },
  linkRoutine: { type: 'suggestion' },
  easyMoment: { type: 'suggestion' },
  takeBreak: { type: 'suggestion' },
  pause: { type: 'suggestion' },
  notice: { type: 'suggestion' },
  repeatActivity: { type: 'suggestion' },
  invitation: { type: 'suggestion' },
  lowQuestion: { type: 'question' },
  neutralQuestion: { type: 'question' },
  highQuestion: { type: 'question' },
  tasksQuestion: { type: 'question' },
  peopleQuestion: { type: 'question' },
  leisureQuestion: { type: 'question' },
  energyQuestion: { type: 'question' },
  tensionQuestion: { type: 'question' },
} satisfies Record<string, SentenceRule>;

export type SentenceRole = keyof typeof SENTENCE_RULES;
