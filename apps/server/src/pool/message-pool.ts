import { setTimeout as sleep } from 'node:timers/promises';
import { isSameKey, type MessageKey } from '../generation/topics';
import { type BackgroundJob, scheduleBackgroundJobs } from './background-schedule';
import { MessageStore } from './message-store';
import { MissQueue } from './miss-queue';

const ERROR_DELAY_MS = 1000;

interface MessagePoolOptions {
  /** The keys to fill in the background, most urgent first. Must not be empty. */
  keys: MessageKey[];
  /** Makes one attempt. Resolves with undefined if its message was rejected. */
  generateMessage(key: MessageKey, signal: AbortSignal): Promise<string | undefined>;
  missTimeoutMs: number;
  onError(error: unknown): void;
}

type JobState = { type: 'delay' } | { type: 'background'; key: MessageKey } | { type: 'miss' };

/** Serves validated messages from memory, and runs the model for one key at a time. */
export class MessagePool {
  private readonly store = new MessageStore();
  private readonly missQueue = new MissQueue();
  private jobController = new AbortController();
  private jobState: JobState = { type: 'delay' };
  private worker: Promise<void> | undefined;
  private isStopped = false;

  constructor(private readonly options: MessagePoolOptions) {}

  start(): void {
    this.worker = this.runJobs();
  }

  /** Aborts the current generation, and resolves once the model is idle. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.jobController.abort();
    await this.worker;
  }

  /** Resolves with undefined if no message for `key` is accepted within `missTimeoutMs`. */
  async getMessage(key: MessageKey): Promise<string | undefined> {
    const message = this.store.getNextMessage(key);
    if (message !== undefined) {
      return message;
    }
    this.preemptBackgroundJob(key);
    return this.missQueue.waitForMessage(key, this.options.missTimeoutMs);
  }

  /** Aborts the background job, unless it is already generating `missKey`. */
  private preemptBackgroundJob(missKey: MessageKey): void {
    const state = this.jobState;
    if (state.type === 'delay' || (state.type === 'background' && !isSameKey(state.key, missKey))) {
      this.jobController.abort();
    }
    this.jobState = { type: 'miss' };
  }

  private async runJobs(): Promise<void> {
    const backgroundJobs = scheduleBackgroundJobs(this.options.keys, this.store);
    while (!this.isStopped) {
      this.jobController = new AbortController();
      const { signal } = this.jobController;
      const missKey = this.missQueue.getFirstKey();
      try {
        if (missKey) {
          await this.generateIntoStore(missKey, signal);
        } else {
          await this.runBackgroundJob(backgroundJobs.next().value, signal);
        }
      } catch (error) {
        if (!signal.aborted) {
          this.options.onError(error);
          await sleep(ERROR_DELAY_MS);
        }
      }
    }
  }

  private async runBackgroundJob(
    { key, delayMs }: BackgroundJob,
    signal: AbortSignal,
  ): Promise<void> {
    this.jobState = { type: 'delay' };
    await sleep(delayMs, undefined, { signal });
    this.jobState = { type: 'background', key };
    await this.generateIntoStore(key, signal);
  }

  private async generateIntoStore(key: MessageKey, signal: AbortSignal): Promise<void> {
    const message = await this.options.generateMessage(key, signal);
    if (message === undefined) {
      this.missQueue.requeueMisses(key);
    } else {
      this.store.addMessage(key, message);
      this.missQueue.resolveMisses(key, message);
    }
  }
}
