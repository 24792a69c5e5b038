import { type ChallengeKey, getActiveHabits } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeCanStartSleepChallenge, observeChallenges } from '../../database/challenges';
import { observeHabits } from '../../database/habits';
import { useIsPaid, useServices, useSettings, useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { LoadingState } from '../../ui/loading-state';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ChallengeCard } from './challenge-card';

export function ChallengesScreen(): ReactNode {
  const { t } = useTranslation();
  const { healthSource } = useServices();
  const today = useToday();
  const isHealthEnabled = useSettings().healthEnabled && healthSource.isAvailable;
  const challenges = useFocusedQuery(observeChallenges, today, useIsPaid());
  const canStartSleep = useFocusedQuery(observeCanStartSleepChallenge, today, isHealthEnabled);
  const habits = useFocusedQuery(observeHabits);
  useScreenTitle(t('challenges.title'));
  if (!challenges || !habits || canStartSleep === undefined) {
    return <LoadingState />;
  }

  const missingSleepKey = isHealthEnabled ? 'noSleepData' : 'needsSleepData';
  const sleepNoteKey = healthSource.isAvailable ? missingSleepKey : 'healthUnavailable';
  const notesByKey: Partial<Record<ChallengeKey, string>> = {
    all_habits: getActiveHabits(habits).length > 0 ? undefined : t('challenges.note.needsHabit'),
    sleep_days: canStartSleep ? undefined : t(`challenges.note.${sleepNoteKey}`),
  };
  return (
    <ScrollScreen>
      <Text variant="callout" color="textSecondary">
        {t('challenges.introduction')}
      </Text>
      {challenges.map((challenge) => (
        <ChallengeCard
          key={challenge.key}
          challenge={challenge}
          canStart={challenge.key !== 'sleep_days' || canStartSleep}
          note={notesByKey[challenge.key]}
        />
      ))}
    </ScrollScreen>
  );
}
