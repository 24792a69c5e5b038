import type { Challenge, ChallengeKey } from '@mood-habit-journal/domain';
import type { LucideIcon } from 'lucide-react-native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Flame from 'lucide-react-native/icons/flame';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/language-provider';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorToken } from '../../ui/theme-tokens';
import { ChallengeButton } from './challenge-button';
import { ProgressRing } from './progress-ring';
import { useCompletionCheck } from './use-completion-check';

const ICON_BY_KEY: Record<ChallengeKey, LucideIcon> = {
  mood_streak: Flame,
  journal_days: PenLine,
  all_habits: ListChecks,
  mood_total: CalendarHeart,
  sleep_days: Moon,
};

const COLOR_BY_STATE: Record<Challenge['state'], ColorToken> = {
  idle: 'accent',
  active: 'accent',
  completed: 'success',
  abandoned: 'textSecondary',
};

interface ChallengeCardProps {
  challenge: Challenge;
  canStart: boolean;
  /** Names an unmet prerequisite. */
  note?: string;
}

export function ChallengeCard({ challenge, canStart, note }: ChallengeCardProps): ReactNode {
  const { key, state, startedOn, progress, targetDays: target } = challenge;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = t(`challenges.name.${key}`);
  const color = COLOR_BY_STATE[state];
  const isCompleted = state === 'completed';
  const hasProgress = isCompleted || state === 'active';

  // ChallengeSync misses a completion whose days all precede the editable range, as after an import.
  const checkCompletion = useEffectEvent(useCompletionCheck(key));
  useEffect(() => {
    if (isCompleted) {
      void checkCompletion();
    }
  }, [isCompleted]);

  return (
    <Card style={styles.card}>
      <Row style={[styles.summary, hasProgress && styles.fullWidth]}>
        <ProgressRing
          label={name}
          value={hasProgress ? progress : 0}
          maxValue={target}
          color={color}
        >
          <Icon icon={isCompleted ? Trophy : ICON_BY_KEY[key]} color={color} size={24} />
        </ProgressRing>
        <Column fill>
          <Text role="heading" variant="headline">
            {name}
          </Text>
          <Text variant="callout" color="textSecondary">
            {t(`challenges.goal.${key}`, { target })}
          </Text>
        </Column>
      </Row>
      {hasProgress && (
        <Column style={styles.status}>
          <Text variant="headline" color={isCompleted ? 'success' : 'text'}>
            {isCompleted
              ? t('challenges.completed')
              : t('challenges.progress', { progress, target })}
          </Text>
          {!isCompleted && startedOn !== null && (
            <Text variant="caption" color="textSecondary">
              {t('challenges.startedOn', { date: formatter.formatDate(startedOn, 'monthAndDay') })}
            </Text>
          )}
        </Column>
      )}
      <ChallengeButton challenge={challenge} canStart={canStart} />
      {note !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.fullWidth}>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button stays beside the summary where both fit, and otherwise wraps below it.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  summary: { flexBasis: 230, flexGrow: 1 },
  status: { flexGrow: 1, flexShrink: 1 },
  fullWidth: { flexBasis: '100%' },
});
