import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE } from './theme-tokens';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Actions, usually `IconButton` elements. */
  children?: ReactNode;
}

/** The title of a tab, as the first element of its scroll content. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <Row gap="xs" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="callout" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
