import type { YearInReview } from '@mood-habit-journal/domain';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/language-provider';
import { formatMeanScore } from '../../i18n/score-summary-text';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function YearHighlights({ review }: { review: YearInReview }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { bestMonth, longestCheckInStreak, longestHabitStreak } = review;
  return (
    <Card title={t('yearInReview.highlights')}>
      {bestMonth && (
        <Highlight icon={Sun} label={t('yearInReview.bestMonth')}>
          {t('yearInReview.bestMonthValue', {
            month: formatter.formatDate(bestMonth.startDate, 'month'),
            average: formatMeanScore(bestMonth.meanScore, formatter),
          })}
        </Highlight>
      )}
      <Highlight icon={CalendarCheck} label={t('yearInReview.checkInStreak')}>
        {t('yearInReview.days', { count: longestCheckInStreak })}
      </Highlight>
      {longestHabitStreak && (
        <Highlight icon={Flame} label={t('yearInReview.habitStreak')}>
          {`${longestHabitStreak.habit.name} · ${t('yearInReview.days', { count: longestHabitStreak.dayCount })}`}
        </Highlight>
      )}
    </Card>
  );
}

interface HighlightProps {
  icon: LucideIcon;
  label: string;
  children: string;
}

function Highlight({ icon, label, children }: HighlightProps): ReactNode {
  return (
    <Row accessible>
      <Icon icon={icon} color="accent" />
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text>{children}</Text>
      </Column>
    </Row>
  );
}
