import { MOOD_SCORES, type MoodScore } from '../mood';

/** Daylio's default moods in the order of `MOOD_SCORES`. Null marks a name that is not documented. */
const DEFAULT_NAMES_BY_LANGUAGE = {
  en: ['awful', 'bad', 'meh', 'good', 'rad'],
  de: ['lausig', 'schlecht', 'ok', 'gut', 'super'],
  fr: ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
  es: [null, 'mal', null, null, null],
  pt: ['horrível', null, null, null, 'incrível'],
  it: ['malissimo', 'male', 'così così', 'bene', 'alla grande'],
  pl: ['okropnie', 'źle', 'tak sobie', 'dobrze', 'wspaniale'],
};

/**
 * Returns the default scores, by name key, of the language that matches the most `nameKeys`.
 * One language applies per file: "ok" in an English diary is a custom mood of unknown score.
 */
export function getDefaultMoodScores(nameKeys: Set<string>): Map<string, MoodScore> {
  let bestScores = new Map<string, MoodScore>();
  for (const names of Object.values(DEFAULT_NAMES_BY_LANGUAGE)) {
    const scores = new Map(
      MOOD_SCORES.flatMap((score, index) => {
        const name = names[index];
        return name && nameKeys.has(name) ? [[name, score] as const] : [];
      }),
    );
    if (scores.size > bestScores.size) {
      bestScores = scores;
    }
  }
  return bestScores;
}
