import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

interface StepHeadingProps {
  title: string;
  description: string;
  variant?: 'title' | 'headline';
}

export function StepHeading({
  title,
  description,
  variant = 'title',
}: StepHeadingProps): ReactNode {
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
