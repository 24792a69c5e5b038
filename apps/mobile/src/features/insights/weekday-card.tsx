import { findMostStableWeekday, type WeekdayMood } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/language-provider';
import { ChartCard } from '../../ui/chart-card';
import { MoodColumnChart } from '../../ui/mood-column-chart';

export function WeekdayCard({ weekdayMoods }: { weekdayMoods: WeekdayMood[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (weekdayMoods.length === 0) {
    return null;
  }
  const mostStable = findMostStableWeekday(weekdayMoods);
  const summary = mostStable
    ? t(`insights.weekdays.${mostStable.isEstablished ? 'mostStable' : 'mostStableSoFar'}`, {
        weekday: formatter.formatWeekday(mostStable.weekday),
      })
    : t('insights.weekdays.noneStable');
  const columns = formatter.orderedWeekdays.map((weekday) => ({
    name: formatter.formatWeekday(weekday),
    shortLabel: formatter.formatWeekday(weekday, 'weekdayShort'),
    summary: weekdayMoods.find((mood) => mood.weekday === weekday) ?? null,
  }));
  return (
    <ChartCard title={t('insights.weekdays.title')} summary={summary}>
      <MoodColumnChart columns={columns} />
    </ChartCard>
  );
}
