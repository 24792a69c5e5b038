import type { InsightRequest } from '@mood-habit-journal/domain';
import type { InsightClient, InsightResult } from '../src/services/insight-client';

export class FakeInsightClient implements InsightClient {
  readonly requests: InsightRequest[] = [];
  /** If set, every request resolves to it instead of a canned sentence. */
  result: InsightResult | Promise<InsightResult> | null = null;

  async requestText(request: InsightRequest): Promise<InsightResult> {
    this.requests.push(request);
    return this.result ?? { status: 'ready', text: 'Which moment of today stays with you?' };
  }
}
