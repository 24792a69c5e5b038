import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import type { ColorToken } from './theme-tokens';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: the package root bundles every icon. */
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon. The control around it has the accessible name. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
