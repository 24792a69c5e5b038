import type { ReactNode } from 'react';
import { useFormatter } from '../i18n/language-provider';
import { Column, Row } from './layout';
import { Text } from './text';

export function CountRow({ label, count }: { label: string; count: number }): ReactNode {
  const formatter = useFormatter();

  return (
    <Row accessible>
      <Column fill>
        <Text variant="callout" color="textSecondary">
          {label}
        </Text>
      </Column>
      <Text variant="headline">{formatter.formatNumber(count)}</Text>
    </Row>
  );
}
