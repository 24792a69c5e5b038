import type { TagUsage } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTagLabel } from '../../i18n/tag-label';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function TopTagsCard({ topTags }: { topTags: TagUsage[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('yearInReview.topTags')}>
      {topTags.map(({ tag, dayCount }) => (
        <Row key={tag.key} accessible>
          <Column fill>
            <Text>{getTagLabel(tag, t)}</Text>
          </Column>
          <Text variant="callout" color="textSecondary">
            {t('yearInReview.days', { count: dayCount })}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
