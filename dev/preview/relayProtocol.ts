import type { FetchResponse, HttpMethod } from '../../src/link/fetchNoRedirect';
import type { ErrorCode } from '../../src/link/types';

export const RELAY_PATH = '/relay';

export type RelayRequest = {
  url: string;
  method: HttpMethod;
  timeoutMs: number;
  headers?: Record<string, string>;
};

export type RelayReply =
  | { response: Omit<FetchResponse, 'bodySnippet'>; bodyBytes: number[] }
  | { errorCode: ErrorCode; message: string };
