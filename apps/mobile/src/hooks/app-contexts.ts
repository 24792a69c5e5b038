import type { LocalDate, Settings } from '@mood-habit-journal/domain';
import type { Database } from '../database/database';
import type { Services } from '../services/services';
import { createRequiredContext } from './create-required-context';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');
export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');
/** The current local date. It changes at midnight and on return to the foreground. */
export const [TodayContext, useToday] = createRequiredContext<LocalDate>('TodayContext');
/** Whether paid features are unlocked. */
export const [IsPaidContext, useIsPaid] = createRequiredContext<boolean>('IsPaidContext');
