import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeMoodEntry } from '../../database/mood-entries';
import { useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { useOpenCheckIn } from '../../navigation/use-open-check-in';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/loading-state';
import { ScrollScreen } from '../../ui/screen';
import { PlaylistSuggestion } from './playlist-suggestion';

export function MusicScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const openCheckIn = useOpenCheckIn(today);
  const moodEntry = useFocusedQuery(observeMoodEntry, today);
  useScreenTitle(t('music.title'));
  if (moodEntry === undefined) {
    return <LoadingState />;
  }
  if (moodEntry) {
    return <PlaylistSuggestion score={moodEntry.score} />;
  }
  return (
    <ScrollScreen>
      <EmptyState icon={Music} title={t('music.emptyTitle')} message={t('music.emptyMessage')}>
        <Button label={t('music.checkIn')} onPress={openCheckIn} />
      </EmptyState>
    </ScrollScreen>
  );
}
