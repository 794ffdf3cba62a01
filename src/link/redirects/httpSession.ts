import { CookieJar } from 'tough-cookie';

import {
  FetchError,
  type FetchNoRedirect,
  type FetchResponse,
  type HttpMethod,
} from '../fetchNoRedirect';
import type { ErrorCode } from '../types';
import { getRequestUrl, type ParsedUrl } from '../url';
import { getCookieHeaders, storeCookies } from './cookies';
import { HOP_TIMEOUT_MS, TOTAL_TIMEOUT_MS } from './limits';
import { runWithTimeout } from './runWithTimeout';

export type HttpSessionOptions = {
  fetchNoRedirect: FetchNoRedirect;
  getIsOnline(): Promise<boolean>;
  signal?: AbortSignal;
};

type RequestResult =
  { response: FetchResponse; errorCode: null } | { response: null; errorCode: ErrorCode };

/** Sends one request. All calls of one such function share the time limit of a hop. */
export type SendRequest = (method: HttpMethod) => Promise<RequestResult>;

const REQUEST_HEADERS = {
  'User-Agent': 'ShortLinkChecker',
  Accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
};

/** How long a platform call gets to deliver a result that it already has, such as a partial body. */
const GRACE_PERIOD_MS = 200;

/** Without a connection, the platforms report these codes too. */
const CONNECTION_ERROR_CODES: ErrorCode[] = ['DNS_FAIL', 'HTTP_ERROR', 'TIMEOUT'];

/** Holds what the requests of one check share: the cookies and the total time limit. */
export function createHttpSession({ fetchNoRedirect, getIsOnline, signal }: HttpSessionOptions) {
  const cookieJar = new CookieJar();
  // One grace period for the last request, and one for `getIsOnline` after it.
  const totalDeadline = performance.now() + TOTAL_TIMEOUT_MS - 2 * GRACE_PERIOD_MS;

  async function fetchWithCookies(url: ParsedUrl, method: HttpMethod, timeoutMs: number) {
    const headers = { ...REQUEST_HEADERS, ...getCookieHeaders(cookieJar, url) };
    const response = await runWithTimeout(
      (requestSignal) =>
        fetchNoRedirect(getRequestUrl(url), method, timeoutMs, { headers, signal: requestSignal }),
      timeoutMs + GRACE_PERIOD_MS,
      signal,
    );
    storeCookies(cookieJar, url, response);
    return response;
  }

  async function getErrorCode(error: unknown): Promise<ErrorCode> {
    const code = error instanceof FetchError ? error.code : 'HTTP_ERROR';
    if (!CONNECTION_ERROR_CODES.includes(code)) return code;
    // If the network state is unavailable, the request's own code is the best evidence.
    const isOnline = await runWithTimeout(getIsOnline, GRACE_PERIOD_MS, signal).catch(() => true);
    if (signal?.aborted) return 'CANCELLED';
    return isOnline ? code : 'OFFLINE';
  }

  function startHop(url: ParsedUrl): SendRequest {
    const deadline = Math.min(performance.now() + HOP_TIMEOUT_MS, totalDeadline);
    return async (method) => {
      const timeoutMs = Math.ceil(deadline - performance.now());
      if (timeoutMs <= 0) return { response: null, errorCode: 'TIMEOUT' };
      try {
        return { response: await fetchWithCookies(url, method, timeoutMs), errorCode: null };
      } catch (error) {
        return { response: null, errorCode: await getErrorCode(error) };
      }
    };
  }

  return { startHop };
}
