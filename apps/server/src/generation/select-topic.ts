import type {
  DefaultTagKey,
  InsightRequest,
  MoodScore,
  PatternStats,
  PromptStats,
} from '@mood-habit-journal/domain';
import type { Topic } from './topics';

const TAG_THEMES: { topic: Topic; tags: DefaultTagKey[]; scores: MoodScore[] }[] = [
  { topic: 'tension_prompt', tags: ['anxious', 'stressed', 'angry'], scores: [1, 2, 3] },
  { topic: 'energy_prompt', tags: ['tired', 'rest'], scores: [2, 3, 4] },
  {
    topic: 'people_prompt',
    tags: ['friends', 'family', 'partner', 'lonely'],
    scores: [2, 3, 4, 5],
  },
  { topic: 'leisure_prompt', tags: ['outdoors', 'exercise', 'hobby', 'travel'], scores: [3, 4, 5] },
  { topic: 'tasks_prompt', tags: ['work', 'study'], scores: [2, 3, 4] },
];

const TOPICS_BY_SCORE: Record<MoodScore, Topic> = {
  1: 'low_prompt',
  2: 'low_prompt',
  3: 'neutral_prompt',
  4: 'high_prompt',
  5: 'high_prompt',
};

export function selectTopic({ kind, stats }: InsightRequest): Topic {
  switch (kind) {
    case 'first':
    case 'weekly':
      return selectPatternTopic(stats);
    case 'coaching':
      return stats.action;
    case 'prompt':
      return selectPromptTopic(stats);
  }
}

function selectPatternTopic(stats: PatternStats): Topic {
  switch (stats.candidate) {
    case undefined:
    case 'factor':
    case 'next_day':
      return `${stats.evidence ?? 'early'}_pattern`;
    default:
      return stats.candidate;
  }
}

/** Returns the first theme that has one of `tags` and suits `score`, else the topic of `score`. */
function selectPromptTopic({ score, tags }: PromptStats): Topic {
  const matchingTheme = TAG_THEMES.find(
    (theme) => theme.scores.includes(score) && theme.tags.some((tag) => tags.includes(tag)),
  );
  return matchingTheme?.topic ?? TOPICS_BY_SCORE[score];
}
