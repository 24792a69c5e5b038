import type { Weekday, WeekdayQuestion } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { ErrorText } from '../../ui/error-text';
import { HeadingBlock } from '../../ui/heading-block';
import { Column } from '../../ui/layout';
import { WeekdayPicker } from '../../ui/weekday-picker';

interface WeekdayQuestionsProps {
  questions: WeekdayQuestion[];
  onChange: (habitId: string, weekdays: Weekday[]) => void;
}

export function WeekdayQuestions({ questions, onChange }: WeekdayQuestionsProps): ReactNode {
  const { t } = useTranslation();
  if (questions.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <HeadingBlock
        variant="headline"
        title={t('importData.weekdays.title')}
        description={t('importData.weekdays.description')}
      />
      {questions.map(({ habit, weekdays }) => (
        <Card key={habit.id}>
          <HeadingBlock
            variant="headline"
            title={habit.name}
            description={t('importData.weekdays.frequency', {
              count: habit.repetitionCount,
              dayCount: habit.intervalDayCount,
            })}
          />
          <WeekdayPicker
            label={habit.name}
            weekdays={weekdays}
            onChange={(nextWeekdays) => onChange(habit.id, nextWeekdays)}
          />
          {weekdays.length === 0 && <ErrorText message={t('habits.error.weekdayRequired')} />}
        </Card>
      ))}
    </Column>
  );
}
