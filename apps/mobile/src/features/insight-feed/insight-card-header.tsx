import type { InsightKind } from '@mood-habit-journal/domain';
import type { LucideIcon } from 'lucide-react-native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Compass from 'lucide-react-native/icons/compass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const ICON_BY_KIND: Record<InsightKind, LucideIcon> = {
  first: Sparkles,
  weekly: CalendarRange,
  coaching: Compass,
};

interface InsightCardHeaderProps {
  kind: InsightKind;
  caption?: string;
  trailing?: ReactNode;
}

export function InsightCardHeader({ kind, caption, trailing }: InsightCardHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Icon icon={ICON_BY_KIND[kind]} color="accent" />
      <Column fill>
        <Text role="heading" variant="headline">
          {t(`insightFeed.title.${kind}`)}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
