import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { RetryScreen } from './retry-screen';

/** Confines a failed read or render to one screen. */
export function RetryBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <RetryScreen cause="error" onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
