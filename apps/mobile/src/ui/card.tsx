import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './theme-tokens';
import { Touchable } from './touchable';

interface CardProps extends Pick<ViewProps, 'style' | 'children' | 'aria-label'> {
  title?: string;
  background?: 'surface' | 'accentMuted';
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({
  title,
  background = 'surface',
  onPress,
  style,
  children,
  ...props
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors[background] }, style];
  const content = (
    <>
      {title !== undefined && (
        <Text role="heading" variant="headline">
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable role="button" onPress={onPress} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.lg },
});
