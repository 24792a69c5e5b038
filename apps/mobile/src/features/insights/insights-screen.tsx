import type { ReactNode } from 'react';

export function InsightsScreen({
  header,
  footer,
}: {
  header: ReactNode;
  footer: ReactNode;
}): ReactNode {
  return (
    <>
      {header}
      {footer}
    </>
  );
}
