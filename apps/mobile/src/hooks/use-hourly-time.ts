import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@mood-habit-journal/domain';
import { useEffect, useState } from 'react';
import { useServices } from './app-contexts';
import { useForegroundListener } from './use-foreground-listener';

/** Returns the time, read again at each full local hour and on return to the foreground. */
export function useHourlyTime(): Date {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getNow());

  useEffect(() => {
    const elapsedMs =
      time.getMinutes() * MS_PER_MINUTE +
      time.getSeconds() * MS_PER_SECOND +
      time.getMilliseconds();
    const timer = setTimeout(() => setTime(clock.getNow()), MS_PER_HOUR - elapsedMs);
    return () => clearTimeout(timer);
  }, [clock, time]);

  useForegroundListener(() => setTime(clock.getNow()));

  return time;
}
