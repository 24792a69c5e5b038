import type { LocalDate } from '@mood-habit-journal/domain';
import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices, useToday } from '../../hooks/app-contexts';
import type { TabParamList } from '../../navigation/routes';

/** Calls `listener` with the route's `date` param, and with today after a tap on a reminder. */
export function useDateRequestListener(listener: (date: LocalDate) => void): void {
  const { reminderScheduler } = useServices();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Today'>>();
  const requestedDate = useRoute<RouteProp<TabParamList, 'Today'>>().params?.date;
  const today = useToday();
  const handleRequest = useEffectEvent((date: LocalDate = today) => listener(date));

  useEffect(() => reminderScheduler.subscribe(() => handleRequest()), [reminderScheduler]);

  useEffect(() => {
    if (requestedDate) {
      handleRequest(requestedDate);
      // Otherwise a second request for the same date would not change the param.
      navigation.setParams({ date: undefined });
    }
  }, [navigation, requestedDate]);
}
