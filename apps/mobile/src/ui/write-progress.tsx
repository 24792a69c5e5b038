import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Observable } from 'rxjs';
import type { Database } from '../database/database';
import { useQuery } from '../hooks/use-query';
import { Column } from './layout';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

/** Shows the progress of the running write, and keeps the screen open while it is mounted. */
export function WriteProgress({ label }: { label: string }): ReactNode {
  const progress = useQuery(observeWriteProgress) ?? 0;
  // Every other screen would wait for the transaction, and appear frozen.
  usePreventRemove(true, () => undefined);
  return (
    <Column gap="md">
      <Text variant="headline" align="center">
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </Column>
  );
}

function observeWriteProgress(database: Database): Observable<number> {
  return database.writeProgress;
}
