import { type MessageKey, serializeKey } from '../generation/topics';

export const MAX_MESSAGES_PER_KEY = 5;

/** Holds the newest distinct messages of each key, and returns them in rotation. */
export class MessageStore {
  private readonly entries = new Map<string, { messages: string[]; readCount: number }>();

  addMessage(key: MessageKey, message: string): void {
    const { messages = [], readCount = 0 } = this.entries.get(serializeKey(key)) ?? {};
    this.entries.set(serializeKey(key), {
      messages: [...new Set([...messages, message])].slice(-MAX_MESSAGES_PER_KEY),
      readCount,
    });
  }

  getNextMessage(key: MessageKey): string | undefined {
    const entry = this.entries.get(serializeKey(key));
    if (entry === undefined) {
      return undefined;
    }
    const message = entry.messages[entry.readCount % entry.messages.length];
    entry.readCount += 1;
    return message;
  }

  countMessages(key: MessageKey): number {
    return this.entries.get(serializeKey(key))?.messages.length ?? 0;
  }
}
