import type { DateRange, LocalDate } from '../local-date';

/**
 * The time zone of the latest sync. Samples are grouped into days in the current time zone, so
 * reading earlier days again after a flight would move their steps and sleep to other dates.
 */
export interface HealthTimeZone {
  offsetMinutes: number;
  /** Earlier days were read in another time zone and are final. Null if there is no such day. */
  startDate: LocalDate | null;
}

export function resolveHealthTimeZone(
  previous: HealthTimeZone | null,
  offsetMinutes: number,
  storedRange: DateRange | null,
): HealthTimeZone {
  if (!previous || !storedRange) {
    return { offsetMinutes, startDate: null };
  }
  // After a restore, the stored days can end before `previous.startDate`.
  const hasGap = previous.startDate !== null && storedRange.end < previous.startDate;
  return previous.offsetMinutes === offsetMinutes && !hasGap
    ? previous
    : { offsetMinutes, startDate: storedRange.end };
}
