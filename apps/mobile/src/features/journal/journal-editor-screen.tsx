import type { ReactNode } from 'react';

export function JournalEditorScreen(): ReactNode {
  return null;
}
