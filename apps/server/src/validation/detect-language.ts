import { LANGUAGES } from '@mood-habit-journal/domain';
import { eld } from 'eld/small';

const detector = eld.newInstance();
detector.setLanguageSubset([...LANGUAGES]);

/** Returns the code of the most probable supported language, or '' if there is none. */
export function detectLanguage(text: string): string {
  return detector.detect(text).language;
}
