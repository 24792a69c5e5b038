import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from './theme';
import type { ColorToken } from './theme-tokens';

/** Decorative. `ActivityIndicator` itself ignores `aria-*` props. */
export function Spinner({ color = 'accent' }: { color?: ColorToken }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
