import type { Challenge } from '@mood-habit-journal/domain';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { observeCompletionCandidates } from '../../database/challenge-dates';
import { observeActiveChallenges } from '../../database/challenges';
import { useIsPaid, useToday } from '../../hooks/app-contexts';
import { useQuery } from '../../hooks/use-query';
import { Confetti } from './confetti';
import { useCompletionCheck } from './use-completion-check';

/** Completes each active challenge when it reaches its target, whichever screen is open. */
export function ChallengeSync(): ReactNode {
  const activeChallenges = useQuery(observeActiveChallenges);
  const [isConfettiVisible, setIsConfettiVisible] = useState(false);
  return (
    <>
      {activeChallenges?.map((challenge) => (
        <CompletionObserver
          key={challenge.key}
          challenge={challenge}
          onCompleted={() => setIsConfettiVisible(true)}
        />
      ))}
      {isConfettiVisible && <Confetti onEnd={() => setIsConfettiVisible(false)} />}
    </>
  );
}

interface CompletionObserverProps {
  challenge: Challenge;
  onCompleted: () => void;
}

function CompletionObserver({ challenge, onCompleted }: CompletionObserverProps): null {
  const candidateDates = useQuery(observeCompletionCandidates, challenge, useToday(), useIsPaid());
  const checkCompletion = useEffectEvent(useCompletionCheck(challenge.key, onCompleted));
  useEffect(() => {
    if (candidateDates) {
      void checkCompletion();
    }
  }, [candidateDates]);
  return null;
}
