import { type HabitInputErrorCode, MAX_HABIT_NAME_LENGTH } from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';

/** `error` must come from `habitInputSchema`, whose messages are error codes. */
export function translateFieldError(
  error: FieldError | undefined,
  t: TFunction,
): string | undefined {
  const code = error?.message as HabitInputErrorCode | undefined;
  return code && t(`habits.error.${code}`, { limit: MAX_HABIT_NAME_LENGTH });
}
