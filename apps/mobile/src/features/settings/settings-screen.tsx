import type { ReactNode } from 'react';

export function SettingsScreen({ children }: { children: ReactNode }): ReactNode {
  return children;
}
