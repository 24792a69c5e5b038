/** Only the system settings can change 'blocked'; 'requestable' can still show the system prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface Reminder {
  /** The delivery time in epoch milliseconds. It is the reminder's identity. */
  timestamp: number;
  title: string;
  body: string;
}

/** Local notifications. */
export interface ReminderScheduler {
  /** Creates or renames the Android notification channel. Must precede a request or a schedule. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(timestamp: number): Promise<void>;
  cancelAll(): Promise<void>;
  /** Removes delivered reminders from the notification center. */
  dismissDelivered(): Promise<void>;
  /** Calls `listener` when the user taps a reminder. */
  subscribe(listener: () => void): () => void;
}
