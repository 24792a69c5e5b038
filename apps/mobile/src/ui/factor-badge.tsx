import type { Factor } from '@mood-habit-journal/domain';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Footprints from 'lucide-react-native/icons/footprints';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HabitBadge } from './habit-badge';
import { Icon } from './icon';
import { useTheme } from './theme';
import { radius } from './theme-tokens';

const BADGE_SIZE = 36;
const GLYPHS = { tag: Tag, sleep: BedDouble, steps: Footprints };

/** Decorative. */
export function FactorBadge({ factor }: { factor: Factor }): ReactNode {
  const { colors } = useTheme();
  if (factor.type === 'habit') {
    return <HabitBadge icon={factor.habit.icon} color={factor.habit.color} size={BADGE_SIZE} />;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={GLYPHS[factor.type]} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
