import type { ReactNode } from 'react';

export function MonthlyReportSection(): ReactNode {
  return null;
}
