/** Today suggests a backup after this many logged days without one. */
export const BACKUP_REMINDER_DAY_COUNT = 30;
