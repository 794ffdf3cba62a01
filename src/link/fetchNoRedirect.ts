import type { ErrorCode } from './types';

export type HttpMethod = 'HEAD' | 'GET';

type FetchOptions = {
  /** Request headers. The checker supplies User-Agent, Accept and Cookie here. */
  headers?: Record<string, string>;
  /** Aborting closes the socket and rejects with the code `CANCELLED`. */
  signal?: AbortSignal;
};

export type FetchResponse = {
  status: number;
  /**
   * Values by lower-case header name, one entry for each header line, decoded as UTF-8.
   * iOS joins repeated lines with commas, so one `set-cookie` entry can hold several cookies.
   */
  headers: Record<string, string[]>;
  /**
   * The decompressed start of a non-3xx HTML response to GET, otherwise empty. Reading stops at
   * 256 KB, at 32 KB or more that contain `</title`, or at the timeout.
   */
  bodySnippet: Uint8Array;
  /** True if reading stopped before the end of the body. */
  isTruncated: boolean;
};

/**
 * Makes one HTTP request without following redirects, caching the response or storing cookies.
 * `timeoutMs` covers the whole request. Every failure rejects with a `FetchError`.
 */
export type FetchNoRedirect = (
  url: string,
  method: HttpMethod,
  timeoutMs: number,
  options?: FetchOptions,
) => Promise<FetchResponse>;

export class FetchError extends Error {
  override readonly name = 'FetchError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
