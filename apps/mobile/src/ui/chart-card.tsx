import type { ReactNode } from 'react';
import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';

interface ChartCardProps {
  title: string;
  /** What the chart shows, in words. */
  summary: string;
  children?: ReactNode;
}

export function ChartCard({ title, summary, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary">
          {summary}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
