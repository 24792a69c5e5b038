/** Returns the length in code points. Every length limit on user text uses this rule. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
