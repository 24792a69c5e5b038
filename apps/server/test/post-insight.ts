import { INSIGHT_PATH, type InsightRequest } from '@mood-habit-journal/domain';

export function postInsight(
  baseUrl: string,
  request: InsightRequest,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(baseUrl + INSIGHT_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(request),
  });
}

const MAX_REQUEST_COUNT = 40;

/** Repeats `request` while the server answers 503, as the app does, and returns the text. */
export async function waitForInsightText(
  baseUrl: string,
  request: InsightRequest,
): Promise<string> {
  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount++) {
    const response = await postInsight(baseUrl, request);
    if (response.ok) {
      return JSON.parse(await response.text()).text;
    }
  }
  throw new Error(`No status 200 in ${MAX_REQUEST_COUNT} requests of kind "${request.kind}"`);
}
