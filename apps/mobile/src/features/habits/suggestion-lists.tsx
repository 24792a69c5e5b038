import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../ui/card';
import { HabitBadge } from '../../ui/habit-badge';
import { Column } from '../../ui/layout';
import { SectionTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import type { HabitSuggestion } from './habit-suggestions';

/** In points at a font scale of 1. */
const MIN_GRID_COLUMN_WIDTH = 140;

interface SuggestionListProps {
  suggestions: HabitSuggestion[];
  onSelect: (suggestion: HabitSuggestion) => void;
}

export function SuggestionGrid(props: SuggestionListProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="sm">
      <SectionTitle title={t('habits.suggestionsTitle')} />
      <View style={styles.grid}>
        <SuggestionButtons {...props} flexBasis={MIN_GRID_COLUMN_WIDTH * fontScale} />
      </View>
    </Column>
  );
}

export function SuggestionCarousel(props: SuggestionListProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    >
      <SuggestionButtons {...props} />
    </ScrollView>
  );
}

function SuggestionButtons({
  suggestions,
  onSelect,
  flexBasis,
}: SuggestionListProps & { flexBasis?: number }): ReactNode {
  return suggestions.map((suggestion) => (
    <Card
      key={suggestion.icon}
      onPress={() => onSelect(suggestion)}
      style={[styles.button, { flexBasis }]}
    >
      <HabitBadge icon={suggestion.icon} color={suggestion.color} size={32} />
      <Text variant="callout">{suggestion.name}</Text>
    </Card>
  ));
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  carousel: { marginHorizontal: -spacing.lg },
  carouselContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
});
