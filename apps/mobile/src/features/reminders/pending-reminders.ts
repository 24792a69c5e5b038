import { type LocalDate, planReminderTimestamps } from '@mood-habit-journal/domain';
import isEqual from 'fast-deep-equal/es6';
import { SerialQueue } from '../../concurrency/serial-queue';
import type { Clock } from '../../services/clock';
import type { ReminderScheduler } from '../../services/reminder-scheduler';

interface ReminderText {
  channelName: string;
  title: string;
  body: string;
}

interface ReminderConfiguration {
  times: string[];
  completedDate: LocalDate | null;
  text: ReminderText;
}

/** Mirrors the system's pending requests, so that an update sends only the difference. */
export class PendingReminders {
  private readonly queue = new SerialQueue();
  private readonly timestamps = new Set<number>();
  // Null until the first update, which therefore replaces every request: a force stop on Android
  // removes the alarms, while expo-notifications still lists them.
  private text: ReminderText | null = null;

  constructor(
    private readonly scheduler: ReminderScheduler,
    private readonly clock: Clock,
  ) {}

  updateRequests({ times, completedDate, text }: ReminderConfiguration): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const isEnabled = times.length > 0 && (await this.scheduler.getPermission()) === 'granted';
      if (!isEnabled || !isEqual(text, this.text)) {
        await this.scheduler.cancelAll();
        this.timestamps.clear();
        this.text = text;
      }
      if (isEnabled) {
        const now = this.clock.getNow();
        await this.sendDifference(planReminderTimestamps(times, now, completedDate), text);
      }
      if (!isEnabled || completedDate) {
        await this.scheduler.dismissDelivered();
      }
    });
  }

  private async sendDifference(plannedTimestamps: number[], text: ReminderText): Promise<void> {
    if (this.timestamps.size === 0) {
      await this.scheduler.configureChannel(text.channelName);
    }
    // Cancelling first keeps the number of requests within the limit of iOS.
    for (const timestamp of this.timestamps) {
      if (!plannedTimestamps.includes(timestamp)) {
        await this.scheduler.cancel(timestamp);
        this.timestamps.delete(timestamp);
      }
    }
    for (const timestamp of plannedTimestamps) {
      if (!this.timestamps.has(timestamp)) {
        await this.scheduler.schedule({ timestamp, title: text.title, body: text.body });
        this.timestamps.add(timestamp);
      }
    }
  }
}
