import { abandonChallenge, type Challenge, startChallenge } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChallenge } from '../../database/challenges';
import { useDatabase, useToday } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useDestructiveAction } from '../../hooks/use-destructive-action';
import { Button } from '../../ui/button';

const BUTTON_BY_STATE = {
  idle: { labelKey: 'challenges.start', variant: 'secondary' },
  active: { labelKey: 'challenges.abandon', variant: 'plain' },
  completed: { labelKey: 'challenges.restart', variant: 'plain' },
  abandoned: { labelKey: 'challenges.restart', variant: 'secondary' },
} as const;

interface ChallengeButtonProps {
  challenge: Challenge;
  canStart: boolean;
}

/** Abandons an active challenge after a confirmation, and starts any other. */
export function ChallengeButton({ challenge, canStart }: ChallengeButtonProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const today = useToday();

  const startAttempt = useAction(() =>
    saveChallenge(database, startChallenge(challenge.key, today)),
  );
  const abandonAttempt = useDestructiveAction(
    {
      title: t('challenges.abandonTitle'),
      message: t('challenges.abandonMessage'),
      confirmLabel: t('challenges.abandon'),
      cancelLabel: t('challenges.keepGoing'),
    },
    () => saveChallenge(database, abandonChallenge(challenge)),
  );

  const isActive = challenge.state === 'active';
  const { labelKey, variant } = BUTTON_BY_STATE[challenge.state];
  const name = t(`challenges.name.${challenge.key}`);
  return (
    <Button
      label={t(labelKey)}
      accessibleName={t('challenges.actionLabel', { action: t(labelKey), name })}
      variant={variant}
      disabled={!isActive && !canStart}
      onPress={isActive ? abandonAttempt.run : startAttempt.run}
    />
  );
}
