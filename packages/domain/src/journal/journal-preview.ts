import { foldText } from '../text';

/** Returns the first non-blank line of `body` that contains `searchText`. */
export function getJournalPreview(body: string, searchText = ''): string {
  const foldedSearchText = foldText(searchText);
  const lines = body.split('\n').map((line) => line.trim());
  const isMatch = (line: string): boolean =>
    searchText === '' || foldText(line).includes(foldedSearchText);
  return lines.find((line) => line !== '' && isMatch(line)) ?? '';
}
