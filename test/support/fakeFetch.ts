import {
  FetchError,
  type FetchNoRedirect,
  type FetchResponse,
  type HttpMethod,
} from '../../src/link/fetchNoRedirect';
import type { ErrorCode } from '../../src/link/types';

type FakeResponse = {
  status?: number;
  /** `content-type` defaults to `text/html`. */
  headers?: Record<string, string | string[]>;
  body?: string | Uint8Array;
  isTruncated?: boolean;
};

type FakeReply = FakeResponse | { errorCode: ErrorCode } | { hangs: true };

type FakeRequest = {
  url: string;
  method: HttpMethod;
  headers: Record<string, string>;
  timeoutMs: number;
  signal: AbortSignal | undefined;
};

export type FakeRoute = FakeReply | ((request: FakeRequest) => FakeReply);

/**
 * Creates a `fetchNoRedirect` that answers from `routes`, keyed by URL, and appends each call to
 * `requests`. A URL without a route rejects with `DNS_FAIL`.
 */
export function createFakeFetch(routes: Record<string, FakeRoute>) {
  const requests: FakeRequest[] = [];

  const fetchNoRedirect: FetchNoRedirect = async (url, method, timeoutMs, options = {}) => {
    const request = {
      url,
      method,
      headers: options.headers ?? {},
      timeoutMs,
      signal: options.signal,
    };
    requests.push(request);

    const route = routes[url] ?? { errorCode: 'DNS_FAIL' };
    const reply = typeof route === 'function' ? route(request) : route;
    if ('errorCode' in reply) throw new FetchError(reply.errorCode, `${method} ${url} failed.`);
    if ('hangs' in reply) return rejectOnAbortOrTimeout(request);
    return createResponse(reply, method);
  };

  return { fetchNoRedirect, requests };
}

export function createRedirect(location: string, status = 302): FakeResponse {
  return { status, headers: { location } };
}

/** `title` is inserted as HTML. */
export function createPage(title: string): FakeResponse {
  return { body: `<!doctype html><title>${title}</title><h1>${title}</h1>` };
}

function createResponse(reply: FakeResponse, method: HttpMethod): FetchResponse {
  const { status = 200, body = '', isTruncated = false } = reply;
  const headers: FetchResponse['headers'] = { 'content-type': ['text/html'] };
  for (const [name, value] of Object.entries(reply.headers ?? {})) {
    headers[name.toLowerCase()] = [value].flat();
  }

  const isRedirect = status >= 300 && status < 400;
  const isHtml = headers['content-type']?.some((type) => type.includes('html'));
  if (method === 'HEAD' || isRedirect || !isHtml) {
    return { status, headers, bodySnippet: new Uint8Array(), isTruncated: false };
  }
  const bodySnippet = typeof body === 'string' ? new TextEncoder().encode(body) : body;
  return { status, headers, bodySnippet, isTruncated };
}

function rejectOnAbortOrTimeout({ url, timeoutMs, signal }: FakeRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new FetchError('TIMEOUT', `${url} did not respond within ${timeoutMs} ms.`));
    }, timeoutMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new FetchError('CANCELLED', `The request to ${url} was aborted.`));
    });
  });
}
