import type { InsightRequest } from '@mood-habit-journal/domain';

export type InsightResult =
  | { status: 'ready'; text: string }
  /** `retryAfterMs` is the server's `Retry-After`, if it sent one. */
  | { status: 'failed'; retryAfterMs?: number };

export interface InsightClient {
  /** Never rejects: a network error, a timeout or an invalid response resolves to 'failed'. */
  requestText(request: InsightRequest, installId: string): Promise<InsightResult>;
}
