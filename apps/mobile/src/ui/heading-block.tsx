import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

interface HeadingBlockProps {
  title: string;
  description: string;
  variant?: 'title' | 'headline';
}

export function HeadingBlock({
  title,
  description,
  variant = 'title',
}: HeadingBlockProps): ReactNode {
  return (
    <Column gap={variant === 'title' ? 'sm' : 'xs'}>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      <Text variant="callout" color="textSecondary">
        {description}
      </Text>
    </Column>
  );
}
