import { DEFAULT_SETTINGS } from '@mood-habit-journal/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import type { Database } from '../database/database';
import { DatabaseContext, useServices } from '../hooks/app-contexts';
import { AppearanceProvider } from './appearance-provider';
import { RetryScreen } from './retry-screen';

type DatabaseState =
  { status: 'opening' } | { status: 'failed' } | { status: 'open'; database: Database };

/** Opens the database for `children`, or shows a retry screen. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const { openDatabase } = useServices();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });

  useEffect(() => {
    if (state.status === 'opening') {
      openDatabase().then(
        (database) => setState({ status: 'open', database }),
        () => setState({ status: 'failed' }),
      );
    }
  }, [openDatabase, state]);

  switch (state.status) {
    case 'opening':
      return null;
    case 'failed':
      return <OpenFailure resetErrorBoundary={() => setState({ status: 'opening' })} />;
    case 'open':
      return (
        <DatabaseContext value={state.database}>
          <ErrorBoundary FallbackComponent={OpenFailure}>{children}</ErrorBoundary>
        </DatabaseContext>
      );
  }
}

// The stored settings are unreadable here, so language and theme follow the device.
function OpenFailure({ resetErrorBoundary }: Pick<FallbackProps, 'resetErrorBoundary'>): ReactNode {
  return (
    <AppearanceProvider settings={DEFAULT_SETTINGS}>
      <RetryScreen cause="openFailed" onRetry={resetErrorBoundary} />
    </AppearanceProvider>
  );
}
