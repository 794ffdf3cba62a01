import type { FetchResponse } from '../fetchNoRedirect';
import type { ErrorCode, Hop } from '../types';

/** What a check observed. Offline inspection has null status codes and no `finalResponse`. */
export type CheckEvidence = {
  /** The last hop is the final URL, or the URL at which the check stopped. */
  hops: Hop[];
  errorCode: ErrorCode | null;
  hasReachedHopLimit: boolean;
  finalResponse: Pick<FetchResponse, 'status' | 'headers'> | null;
  /** Why the last page might still redirect in a browser, or null if nothing suggests it. */
  unconfirmedReason: 'pageUnavailable' | 'computedScript' | 'delayedRefresh' | null;
};
