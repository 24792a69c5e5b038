import type {
  NotificationPermission,
  Reminder,
  ReminderScheduler,
} from '../../src/services/reminder-scheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  permission: NotificationPermission = 'requestable';
  /** The permission after the user answers the system prompt. */
  promptResult: NotificationPermission = 'granted';
  channelName: string | null = null;
  /** Ordered by timestamp. */
  scheduledReminders: Reminder[] = [];
  deliveredCount = 0;
  systemSettingsOpenCount = 0;
  private readonly listeners = new Set<() => void>();

  async configureChannel(name: string): Promise<void> {
    this.channelName = name;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'requestable') {
      this.permission = this.promptResult;
    }
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  async schedule(reminder: Reminder): Promise<void> {
    await this.cancel(reminder.timestamp);
    this.scheduledReminders = [...this.scheduledReminders, reminder].sort(
      (a, b) => a.timestamp - b.timestamp,
    );
  }

  async cancel(timestamp: number): Promise<void> {
    this.scheduledReminders = this.scheduledReminders.filter(
      (reminder) => reminder.timestamp !== timestamp,
    );
  }

  async cancelAll(): Promise<void> {
    this.scheduledReminders = [];
  }

  async dismissDelivered(): Promise<void> {
    this.deliveredCount = 0;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitTap(): void {
    this.listeners.forEach((listener) => listener());
  }
}
