import { yieldToEventLoop } from '../concurrency/yield-to-event-loop';

// From 1,000 operations, WatermelonDB's encodeBatch rebuilds every index in one blocking step.
const CHUNK_SIZE = 900;

/** Calls `processChunk` on consecutive slices of `items`, yielding to the event loop in between. */
export async function processInChunks<Item>(
  items: Item[],
  processChunk: (chunk: Item[], endIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) {
      await yieldToEventLoop();
    }
    const chunk = items.slice(startIndex, startIndex + CHUNK_SIZE);
    processChunk(chunk, startIndex + chunk.length);
  }
}
