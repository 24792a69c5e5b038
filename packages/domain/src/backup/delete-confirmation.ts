/** The same in every language. */
export const DELETE_CONFIRMATION_WORD = 'DELETE';

/** Also accepts the full-width letters of a Japanese or Chinese keyboard. */
export function isDeleteConfirmation(text: string): boolean {
  return text.normalize('NFKC').trim() === DELETE_CONFIRMATION_WORD;
}
