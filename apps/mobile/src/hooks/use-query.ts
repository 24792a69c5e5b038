import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal/es6';
import { useCallback, useEffect, useState } from 'react';
import type { Observable } from 'rxjs';
import type { Database } from '../database/database';
import { useDatabase } from './app-contexts';

type Query<Args extends unknown[], Value> = (
  database: Database,
  ...args: Args
) => Observable<Value>;
type QueryResult<Value> = { argsJson: string; value: Value } | { error: unknown };

/**
 * Returns the live result of `query(database, ...args)`, or undefined while it loads. `query` must
 * be a module-level function and `args` must be JSON values. Errors go to the error boundary.
 */
export function useQuery<Args extends unknown[], Value>(
  query: Query<Args, Value>,
  ...args: Args
): Value | undefined {
  const { value, subscribe } = useQuerySubscription(query, args);
  useEffect(() => subscribe(), [subscribe]);
  return value;
}

/** Like `useQuery`, but does no work and keeps its last result while the screen is not focused. */
export function useFocusedQuery<Args extends unknown[], Value>(
  query: Query<Args, Value>,
  ...args: Args
): Value | undefined {
  const { value, subscribe } = useQuerySubscription(query, args);
  useFocusEffect(subscribe);
  return value;
}

function useQuerySubscription<Args extends unknown[], Value>(
  query: Query<Args, Value>,
  args: Args,
): { value: Value | undefined; subscribe: () => () => void } {
  const database = useDatabase();
  const [result, setResult] = useState<QueryResult<Value>>();
  // Serializing compares `args` by value, so callers need not memoize them.
  const argsJson = JSON.stringify(args);

  const subscribe = useCallback(() => {
    const subscription = query(database, ...(JSON.parse(argsJson) as Args)).subscribe({
      // Each focus subscribes again; keeping an equal result avoids rendering the screen again.
      next: (value) =>
        setResult((previous) => {
          const nextResult = { argsJson, value };
          return isEqual(previous, nextResult) ? previous : nextResult;
        }),
      error: (error: unknown) => setResult({ error }),
    });
    return () => subscription.unsubscribe();
  }, [database, query, argsJson]);

  if (result && 'error' in result) {
    throw result.error;
  }
  return { value: result?.argsJson === argsJson ? result.value : undefined, subscribe };
}
