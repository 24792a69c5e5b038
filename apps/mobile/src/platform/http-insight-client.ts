import {
  INSIGHT_PATH,
  INSIGHT_TIMEOUT_MS,
  INSTALL_ID_HEADER,
  MS_PER_SECOND,
} from '@mood-habit-journal/domain';
import * as v from 'valibot';
import type { InsightClient, InsightResult } from '../services/insight-client';

const MAX_TEXT_LENGTH = 1000;

const responseSchema = v.object({
  text: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_TEXT_LENGTH)),
});

/** `baseUrl` is the server's address without the endpoint's path. */
export function createHttpInsightClient(baseUrl: string): InsightClient {
  const url = baseUrl.replace(/\/$/, '') + INSIGHT_PATH;
  return {
    async requestText(request, installId) {
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json', [INSTALL_ID_HEADER]: installId },
          body: JSON.stringify(request),
          signal: AbortSignal.timeout(INSIGHT_TIMEOUT_MS),
        });
        return await parseResponse(response);
      } catch {
        return { status: 'failed' };
      }
    },
  };
}

async function parseResponse(response: Response): Promise<InsightResult> {
  if (response.ok) {
    return { status: 'ready', text: v.parse(responseSchema, await response.json()).text };
  }
  const retryAfterSeconds = Number(response.headers.get('Retry-After'));
  return retryAfterSeconds > 0
    ? { status: 'failed', retryAfterMs: retryAfterSeconds * MS_PER_SECOND }
    : { status: 'failed' };
}
