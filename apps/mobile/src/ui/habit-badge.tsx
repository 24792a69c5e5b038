import type { Habit, HabitIcon } from '@mood-habit-journal/domain';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pill from 'lucide-react-native/icons/pill';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { radius } from './theme-tokens';

const GLYPHS: Record<HabitIcon, LucideIcon> = {
  check: Target,
  walk: Footprints,
  workout: Dumbbell,
  bike: Bike,
  water: GlassWater,
  food: Apple,
  sleep: Moon,
  meditate: Flower,
  read: BookOpen,
  write: PenLine,
  music: Music,
  art: Palette,
  people: Users,
  sun: Sun,
  nature: Leaf,
  medication: Pill,
  home: House,
  phone: Smartphone,
};
const GLYPH_SIZE_RATIO = 0.56;
const TINT_ALPHA_HEX = '22';

interface HabitBadgeProps extends Pick<Habit, 'icon' | 'color'> {
  size?: number;
}

/** A habit's icon on a tint of its color. Decorative. */
export function HabitBadge({ icon, color, size = 36 }: HabitBadgeProps): ReactNode {
  const habitColor = useTheme().habitColors[color];
  const Glyph = GLYPHS[icon];
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: habitColor + TINT_ALPHA_HEX },
      ]}
    >
      <Glyph color={habitColor} size={Math.round(size * GLYPH_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
