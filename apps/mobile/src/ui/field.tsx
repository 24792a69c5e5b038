import type { ReactNode } from 'react';
import { ErrorText } from './error-text';
import { Column } from './layout';
import { Text } from './text';

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="headline">{label}</Text>
      {children}
      {error !== undefined && <ErrorText message={error} />}
    </Column>
  );
}
