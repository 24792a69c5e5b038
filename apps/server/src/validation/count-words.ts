const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Returns the count of each lowercased word. ICU segments CJK text by dictionary. */
export function countWords(text: string): Map<string, number> {
  const countsByWord = new Map<string, number>();
  for (const { segment, isWordLike } of segmenter.segment(text.toLowerCase())) {
    if (isWordLike) {
      countsByWord.set(segment, (countsByWord.get(segment) ?? 0) + 1);
    }
  }
  return countsByWord;
}
