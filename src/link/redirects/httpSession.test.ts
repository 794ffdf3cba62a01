import { checkRoutes } from '../../../test/support/checkRoutes';
import { createFakeFetch, createRedirect } from '../../../test/support/fakeFetch';
import type { FetchNoRedirect } from '../fetchNoRedirect';
import { HOP_TIMEOUT_MS, TOTAL_TIMEOUT_MS } from './limits';

const A = 'https://example.org/a';
const B = 'https://example.org/b';

const neverSettle = () => new Promise<never>(() => undefined);
const waitFor = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

describe('a request', () => {
  it('has no userinfo or fragment', async () => {
    const { requests } = await checkRoutes('https://user:secret@example.org:8443/a?b=@/#top', {});
    expect(requests[0].url).toBe('https://example.org:8443/a?b=@/');
  });

  it('has headers that say nothing about the device or the previous hop', async () => {
    const { requests } = await checkRoutes(A, { [A]: createRedirect(B) });
    expect(requests[1].headers).toEqual({
      'User-Agent': 'ShortLinkChecker',
      Accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
    });
  });
});

describe('the error code', () => {
  it.each(['DNS_FAIL', 'HTTP_ERROR', 'TIMEOUT'] as const)(
    'is OFFLINE in place of %s without a connection',
    async (errorCode) => {
      const options = { getIsOnline: async () => false };
      const { check } = await checkRoutes(A, { [A]: { errorCode } }, options);
      expect(check.errorCode).toBe('OFFLINE');
    },
  );

  it('stays DNS_FAIL when getIsOnline rejects', async () => {
    const getIsOnline = () => Promise.reject(new Error('No network state.'));
    expect((await checkRoutes(A, {}, { getIsOnline })).check.errorCode).toBe('DNS_FAIL');
  });

  it('is HTTP_ERROR when fetchNoRedirect throws an error without a code', async () => {
    const fetchNoRedirect = () => {
      throw new Error('The native module is missing.');
    };
    expect((await checkRoutes(A, {}, { fetchNoRedirect })).check.errorCode).toBe('HTTP_ERROR');
  });
});

describe('time limits', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function checkWithFakeTimers(...args: Parameters<typeof checkRoutes>) {
    const result = checkRoutes(...args);
    await jest.runAllTimersAsync();
    return result;
  }

  /** Delays each response by `delayMs`, whatever the request's timeout. */
  function delayFetch(fetchNoRedirect: FetchNoRedirect, delayMs: number): FetchNoRedirect {
    return (...args) => waitFor(delayMs).then(() => fetchNoRedirect(...args));
  }

  it('ends a hop that hangs after 8 s', async () => {
    const { check } = await checkWithFakeTimers(A, { [A]: { hangs: true } });
    expect(check).toMatchObject({ errorCode: 'TIMEOUT', durationMs: HOP_TIMEOUT_MS });
  });

  it('gives GET the time that HEAD has left', async () => {
    const fake = createFakeFetch({ [A]: {} });
    await checkWithFakeTimers(A, {}, { fetchNoRedirect: delayFetch(fake.fetchNoRedirect, 3000) });
    expect(fake.requests.map(({ timeoutMs }) => timeoutMs)).toEqual([8000, 5000]);
  });

  it('accepts a partial body that arrives just after the timeout', async () => {
    const fake = createFakeFetch({ [A]: { body: '<title>Partial</title>', isTruncated: true } });
    const fetchNoRedirect = delayFetch(fake.fetchNoRedirect, HOP_TIMEOUT_MS + 50);
    const { check } = await checkWithFakeTimers(A, {}, { fetchNoRedirect, shouldSkipHead: true });
    expect(check.pageTitle).toBe('Partial');
  });

  it('ends within 15 s although the platform ignores its timeouts', async () => {
    const fake = createFakeFetch({ [A]: createRedirect(A) });
    const fetchNoRedirect = delayFetch(fake.fetchNoRedirect, 7000);
    const { check } = await checkWithFakeTimers(
      A,
      {},
      { fetchNoRedirect, getIsOnline: neverSettle },
    );
    expect(check).toMatchObject({
      errorCode: 'TIMEOUT',
      redirectCount: 2,
      durationMs: TOTAL_TIMEOUT_MS,
    });
  });

  it('aborts a request that never settles', async () => {
    const fetchNoRedirect = jest.fn<Promise<never>, Parameters<FetchNoRedirect>>(neverSettle);
    await checkWithFakeTimers(A, {}, { fetchNoRedirect });
    expect(fetchNoRedirect.mock.calls[0][3]?.signal?.aborted).toBe(true);
  });

  it('leaves no timer after a check', async () => {
    await checkRoutes(A, { [A]: createRedirect(B) });
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('cancellation', () => {
  it('makes no request if the signal is already aborted', async () => {
    const { check, requests } = await checkRoutes(A, { [A]: {} }, { signal: AbortSignal.abort() });
    expect([check.status, requests]).toEqual(['cancelled', []]);
  });

  it('ends a request that never settles', async () => {
    const controller = new AbortController();
    const result = checkRoutes(A, {}, { fetchNoRedirect: neverSettle, signal: controller.signal });
    controller.abort();
    expect((await result).check).toMatchObject({ status: 'cancelled', errorCode: 'CANCELLED' });
  });

  it('wins over a successful HEAD', async () => {
    const controller = new AbortController();
    const route = ({ method }: { method: string }) => {
      if (method === 'GET') controller.abort();
      return {};
    };
    const { check } = await checkRoutes(A, { [A]: route }, { signal: controller.signal });
    expect(check.status).toBe('cancelled');
  });
});
