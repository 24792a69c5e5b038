import type { Language } from '@mood-habit-journal/domain';
import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as ja from './ja';
import * as ko from './ko';
import type { Locale, WritingSystem } from './locale';
import * as pt from './pt';
import * as zh from './zh';

const HANGUL_SYLLABLES = '가-힣';
const KANA = 'ぁ-んァ-ヶー々';
const HAN_IDEOGRAPHS = '一-龥';

// Particles attach to the word before them, so a space does not delimit a term.
const KOREAN: WritingSystem = {
  sentenceSeparator: ' ',
  characters: `${HANGUL_SYLLABLES} ,`,
  hasWordBoundaries: false,
  contextLength: 3,
};

export const LOCALES: Record<Language, Locale> = {
  en: { ...en, ...defineLatinSystem("'"), englishName: 'English' },
  ko: { ...ko, ...KOREAN, englishName: 'Korean' },
  ja: { ...ja, ...defineHanSystem(`${KANA}、`), englishName: 'Japanese' },
  zh: { ...zh, ...defineHanSystem('，、'), englishName: 'Simplified Chinese' },
  de: { ...de, ...defineLatinSystem('äöüßÄÖÜ'), englishName: 'German' },
  es: { ...es, ...defineLatinSystem('áéíóúüñÁÉÍÓÚ¿'), englishName: 'Spanish' },
  fr: { ...fr, ...defineLatinSystem("àâçéèêëîïôùûœÀÇÉÊ'"), englishName: 'French' },
  pt: { ...pt, ...defineLatinSystem('áàâãçéêíóôõúÁÀÉÓÚ'), englishName: 'Brazilian Portuguese' },
};

function defineLatinSystem(extraCharacters: string): WritingSystem {
  return {
    sentenceSeparator: ' ',
    characters: `a-zA-Z${extraCharacters} ,\\x2D`,
    hasWordBoundaries: true,
    contextLength: 6,
  };
}

function defineHanSystem(extraCharacters: string): WritingSystem {
  return {
    sentenceSeparator: '',
    characters: HAN_IDEOGRAPHS + extraCharacters,
    hasWordBoundaries: false,
    contextLength: 3,
  };
}
