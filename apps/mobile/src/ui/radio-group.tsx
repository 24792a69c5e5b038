import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface RadioGroupProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
}

export function RadioGroup({ label, ...props }: RadioGroupProps): ReactNode {
  // A role does not prevent view flattening, which would remove the group from the native tree.
  return <View collapsable={false} role="radiogroup" aria-label={label} {...props} />;
}
