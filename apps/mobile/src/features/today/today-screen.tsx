import type { ReactNode } from 'react';

export function TodayScreen({ footer }: { footer: ReactNode }): ReactNode {
  return footer;
}
