import type { HabitColor } from '@mood-habit-journal/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { SpringScale } from '../../ui/spring-scale';
import { useTheme } from '../../ui/theme';
import { radius } from '../../ui/theme-tokens';

const SIZE = 30;
const UNCHECKED_SCALE = 0.85;

interface CheckCircleProps {
  isChecked: boolean;
  color: HabitColor;
}

/** Decorative. The control around it has the checked state. */
export function CheckCircle({ isChecked, color }: CheckCircleProps): ReactNode {
  const { colors, habitColors } = useTheme();
  const stateStyle = isChecked
    ? { backgroundColor: habitColors[color] }
    : { borderWidth: 2, borderColor: colors.border };
  return (
    <SpringScale scale={isChecked ? 1 : UNCHECKED_SCALE} style={[styles.circle, stateStyle]}>
      {isChecked && <Icon icon={Check} color="onAccent" size={20} />}
    </SpringScale>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
