import { isSameKey, type MessageKey } from '../generation/topics';

interface Miss {
  key: MessageKey;
  resolve(message: string | undefined): void;
}

/** The requests that wait for a key without a message. */
export class MissQueue {
  private readonly misses = new Set<Miss>();

  /** Resolves with undefined unless `resolveMisses` is called for `key` within `timeoutMs`. */
  waitForMessage(key: MessageKey, timeoutMs: number): Promise<string | undefined> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => miss.resolve(undefined), timeoutMs);
      const miss: Miss = {
        key,
        resolve: (message) => {
          clearTimeout(timer);
          this.misses.delete(miss);
          resolve(message);
        },
      };
      this.misses.add(miss);
    });
  }

  resolveMisses(key: MessageKey, message: string): void {
    this.listMisses(key).forEach((miss) => miss.resolve(message));
  }

  getFirstKey(): MessageKey | undefined {
    const [firstMiss] = this.misses;
    return firstMiss?.key;
  }

  /** Moves the requests for `key` behind those for every other key. */
  requeueMisses(key: MessageKey): void {
    for (const miss of this.listMisses(key)) {
      this.misses.delete(miss);
      this.misses.add(miss);
    }
  }

  private listMisses(key: MessageKey): Miss[] {
    return [...this.misses].filter((miss) => isSameKey(miss.key, key));
  }
}
