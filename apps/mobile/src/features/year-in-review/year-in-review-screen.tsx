import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { observeLoggedYears } from '../../database/mood-entries';
import { useToday } from '../../hooks/app-contexts';
import { useQuery } from '../../hooks/use-query';
import { useOpenCheckIn } from '../../navigation/use-open-check-in';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/loading-state';
import { RadioGroup } from '../../ui/radio-group';
import { ScrollScreen } from '../../ui/screen';
import { spacing } from '../../ui/theme-tokens';
import { YearCards } from './year-cards';

export function YearInReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const openCheckIn = useOpenCheckIn(today);
  const years = useQuery(observeLoggedYears, today);
  const [pickedYear, setPickedYear] = useState<number>();
  useScreenTitle(t('yearInReview.title'));
  if (!years) {
    return <LoadingState />;
  }
  const selectedYear = pickedYear ?? years[0];
  if (selectedYear === undefined) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={CalendarDays}
          title={t('yearInReview.emptyTitle')}
          message={t('yearInReview.emptyMessage')}
        >
          <Button label={t('insights.checkIn')} onPress={openCheckIn} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <RadioGroup
          label={t('yearInReview.year')}
          style={{ flexDirection: 'row', gap: spacing.sm }}
        >
          {years.map((year) => (
            <Chip
              key={year}
              role="radio"
              label={String(year)}
              isSelected={year === selectedYear}
              onPress={() => setPickedYear(year)}
            />
          ))}
        </RadioGroup>
      </ScrollView>
      <YearCards year={selectedYear} />
    </ScrollScreen>
  );
}
