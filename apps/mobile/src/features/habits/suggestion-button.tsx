import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { HabitBadge } from '../../ui/habit-badge';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import type { HabitSuggestion } from './habit-presets';

interface SuggestionButtonProps {
  suggestion: HabitSuggestion;
  onPress: () => void;
}

export function SuggestionButton({ suggestion, onPress }: SuggestionButtonProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.button}>
      <HabitBadge icon={suggestion.icon} color={suggestion.color} size={32} />
      <Text variant="callout">{suggestion.name}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
});
