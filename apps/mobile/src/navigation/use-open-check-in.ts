import type { LocalDate } from '@mood-habit-journal/domain';
import { useAppNavigation } from './routes';

/** Returns a function that opens the Today tab on the editable day `date`. */
export function useOpenCheckIn(date: LocalDate): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Today', params: { date } }, { pop: true });
}
