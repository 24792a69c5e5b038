/** Returns the length of `text` in code points, where `text.length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
