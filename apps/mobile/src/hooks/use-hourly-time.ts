import { useEffect, useState } from 'react';
import { useServices } from './app-contexts';
import { useForegroundListener } from './use-foreground-listener';

const MS_PER_HOUR = 3_600_000;

/** Returns the time, read again at each full local hour and on return to the foreground. */
export function useHourlyTime(): Date {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getNow());

  useEffect(() => {
    const elapsedMs = (time.getMinutes() * 60 + time.getSeconds()) * 1000 + time.getMilliseconds();
    const timer = setTimeout(() => setTime(clock.getNow()), MS_PER_HOUR - elapsedMs);
    return () => clearTimeout(timer);
  }, [clock, time]);

  useForegroundListener(() => setTime(clock.getNow()));

  return time;
}
