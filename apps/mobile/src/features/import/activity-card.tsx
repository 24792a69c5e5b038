import type { ActivityKind, MatchedActivity } from '@mood-habit-journal/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/language-provider';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import { Touchable } from '../../ui/touchable';

interface ActivityCardProps {
  activity: MatchedActivity;
  onKindChange: (kind: ActivityKind) => void;
}

export function ActivityCard({ activity, onKindChange }: ActivityCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, dayCount, kind, availableKinds } = activity;
  const getKindLabel = (value: ActivityKind): string =>
    value === 'habit' ? t('importData.activities.habit') : t(`tags.kind.${value}`);

  return (
    <Section>
      <Touchable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          title={name}
          description={t('importData.activities.dayCount', {
            count: dayCount,
            formattedCount: formatter.formatNumber(dayCount),
          })}
          trailing={
            <Row gap="xs" style={{ maxWidth: '50%' }}>
              <Text variant="callout" color={kind === 'context' ? 'textSecondary' : 'accent'}>
                {getKindLabel(kind)}
              </Text>
              <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />
            </Row>
          }
        />
      </Touchable>
      {isExpanded && (
        <Column gap="sm" style={{ padding: spacing.lg }}>
          <SegmentedControl
            label={name}
            options={availableKinds.map((value) => ({ value, label: getKindLabel(value) }))}
            value={kind}
            onChange={onKindChange}
          />
          <Text variant="caption" color="textSecondary">
            {kind === 'habit' ? t('importData.activities.habitHint') : t(`tags.kindHint.${kind}`)}
          </Text>
        </Column>
      )}
    </Section>
  );
}
