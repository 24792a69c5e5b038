import { createHttpInsightClient } from './http-insight-client';

const REQUEST = { kind: 'coaching', language: 'en', stats: { action: 'rest' } } as const;
const client = createHttpInsightClient('https://insights.example/');

afterEach(() => jest.restoreAllMocks());

function mockResponse(body: string, init?: ResponseInit) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, init));
}

describe('createHttpInsightClient', () => {
  it('posts the request with the install id', async () => {
    const fetchMock = mockResponse('{"text":"Rest."}');

    await client.requestText(REQUEST, 'install-1');

    expect(fetchMock.mock.calls).toMatchObject([
      [
        'https://insights.example/insight',
        {
          method: 'POST',
          headers: { 'X-Install-Id': 'install-1' },
          body: '{"kind":"coaching","language":"en","stats":{"action":"rest"}}',
        },
      ],
    ]);
  });

  it('returns the text of the response', async () => {
    mockResponse('{"text":"Rest."}');

    expect(await client.requestText(REQUEST, 'id')).toEqual({ status: 'ready', text: 'Rest.' });
  });

  it.each([
    [200, '<html>'],
    [200, '{"text":3}'],
    [200, '{"text":" "}'],
    [429, '{}'],
    [503, '{"text":"Busy"}'],
  ])('fails for status %i with the body %s', async (status, body) => {
    mockResponse(body, { status });

    expect(await client.requestText(REQUEST, 'id')).toEqual({ status: 'failed' });
  });

  it('returns Retry-After in milliseconds', async () => {
    mockResponse('{}', { status: 429, headers: { 'Retry-After': '30' } });

    expect(await client.requestText(REQUEST, 'id')).toEqual({
      status: 'failed',
      retryAfterMs: 30_000,
    });
  });

  it('fails after a timeout of 15 seconds', async () => {
    const timeoutMock = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (_, init) => {
      init?.signal?.throwIfAborted();
      return new Response('{"text":"Rest."}');
    });

    expect(await client.requestText(REQUEST, 'id')).toEqual({ status: 'failed' });
    expect(timeoutMock).toHaveBeenCalledWith(15_000);
  });
});
