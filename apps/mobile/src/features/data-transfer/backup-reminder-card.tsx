import type { ReactNode } from 'react';

export function BackupReminderCard(): ReactNode {
  return null;
}
