import type { Locale, Terms } from '../locales/locale';

/** Returns the terms of `group` that occur in `text`. */
export function findTerms(text: string, group: keyof Terms, locale: Locale): string[] {
  const alternatives = locale.terms[group]
    .split(',')
    .map((term) => term.trim().replaceAll('*', '\\p{L}*'))
    .join('|');
  const pattern = locale.hasWordBoundaries
    ? `(?<!\\p{L})(?:${alternatives})(?!\\p{L})`
    : alternatives;
  return text.toLowerCase().match(new RegExp(pattern, 'gu')) ?? [];
}
