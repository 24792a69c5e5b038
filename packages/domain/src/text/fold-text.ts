const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

/** Returns a key for comparing user text that ignores case, accents and character width. */
export function foldText(text: string): string {
  // Converting to lower and then upper case maps "ẞ", "ß" and "ss" to the same letters.
  // NFC recomposes Hangul syllables and voiced kana after NFKD has split them.
  // U+0000 is removed because it would end the SQL statement of a search.
  return text
    .replaceAll('\0', '')
    .normalize('NFKD')
    .replace(LATIN_DIACRITICS, '')
    .toLowerCase()
    .toUpperCase()
    .normalize('NFC');
}
