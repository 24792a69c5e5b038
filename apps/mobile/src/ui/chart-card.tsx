import type { ReactNode } from 'react';
import { Card } from './card';
import { HeadingBlock } from './heading-block';

interface ChartCardProps {
  title: string;
  /** What the chart shows, in words. */
  summary: string;
  children?: ReactNode;
}

export function ChartCard({ title, summary, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <HeadingBlock variant="headline" title={title} description={summary} />
      {children}
    </Card>
  );
}
