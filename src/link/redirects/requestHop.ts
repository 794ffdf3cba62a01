import type { FetchResponse } from '../fetchNoRedirect';
import { readPage } from '../page/readPage';
import type { ErrorCode } from '../types';
import type { ParsedUrl } from '../url';
import type { CheckEvidence } from '../warnings/checkEvidence';
import type { Redirect } from './hops';
import type { SendRequest } from './httpSession';
import { isRedirectStatus, resolveLocation } from './resolveLocation';

/** What the requests to one URL showed. */
export type HopOutcome = {
  response: FetchResponse | null;
  redirect: Redirect | null;
  errorCode: ErrorCode | null;
  pageTitle: string | null;
  unconfirmedReason: CheckEvidence['unconfirmedReason'];
};

export const EMPTY_OUTCOME: HopOutcome = {
  response: null,
  redirect: null,
  errorCode: null,
  pageTitle: null,
  unconfirmedReason: null,
};

/** A successful HEAD cannot stand in for a GET that fails with one of these. */
const FATAL_ERROR_CODES: ErrorCode[] = ['CANCELLED', 'TLS_ERROR'];

/** Requests `url` with HEAD and, unless that redirects, with GET, whose response then counts. */
export async function requestHop(url: ParsedUrl, sendRequest: SendRequest): Promise<HopOutcome> {
  const head = await sendRequest('HEAD');
  if (head.response && resolveLocation(url, head.response)) return readResponse(url, head.response);
  // Some servers reset the connection on HEAD alone. Any other error would recur with GET.
  if (head.errorCode && head.errorCode !== 'HTTP_ERROR') {
    return { ...EMPTY_OUTCOME, errorCode: head.errorCode };
  }

  const outcome = await requestHopWithGet(url, sendRequest);
  if (outcome.response || !outcome.errorCode) return outcome;
  const isHeadSuccessful = head.response && head.response.status < 300;
  if (isHeadSuccessful && !FATAL_ERROR_CODES.includes(outcome.errorCode)) {
    return { ...EMPTY_OUTCOME, response: head.response, unconfirmedReason: 'pageUnavailable' };
  }
  return outcome;
}

export async function requestHopWithGet(
  url: ParsedUrl,
  sendRequest: SendRequest,
): Promise<HopOutcome> {
  const { response, errorCode } = await sendRequest('GET');
  return response ? readResponse(url, response) : { ...EMPTY_OUTCOME, errorCode };
}

function readResponse(url: ParsedUrl, response: FetchResponse): HopOutcome {
  if (isRedirectStatus(response.status)) {
    const target = resolveLocation(url, response);
    if (!target) return { ...EMPTY_OUTCOME, response, errorCode: 'HTTP_ERROR' };
    return { ...EMPTY_OUTCOME, response, redirect: { redirectType: 'http', target } };
  }

  const { title, redirect } = readPage(url, response);
  return {
    response,
    redirect: redirect?.kind === 'redirect' ? redirect : null,
    errorCode: null,
    pageTitle: title,
    unconfirmedReason: redirect?.kind === 'unconfirmed' ? redirect.reason : null,
  };
}
