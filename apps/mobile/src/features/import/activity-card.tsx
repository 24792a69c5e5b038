import type { ActivityKind, MatchedActivity } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/language-provider';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';

interface ActivityCardProps {
  activity: MatchedActivity;
  onKindChange: (kind: ActivityKind) => void;
}

export function ActivityCard({ activity, onKindChange }: ActivityCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const options = activity.availableKinds.map((value) => ({
    value,
    label: value === 'habit' ? t('importData.activities.habit') : t(`tags.kind.${value}`),
  }));
  return (
    <Card>
      <Row accessible>
        <Column fill>
          <Text variant="headline">{activity.name}</Text>
        </Column>
        <Text variant="callout" color="textSecondary">
          {t('importData.activities.dayCount', {
            count: activity.dayCount,
            formattedCount: formatter.formatNumber(activity.dayCount),
          })}
        </Text>
      </Row>
      <SegmentedControl
        label={activity.name}
        options={options}
        value={activity.kind}
        onChange={onKindChange}
      />
    </Card>
  );
}
