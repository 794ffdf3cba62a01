import { FetchError, type FetchNoRedirect } from '../../src/link/fetchNoRedirect';
import { RELAY_PATH, type RelayReply, type RelayRequest } from './relayProtocol';

/** A browser cannot read a redirect, so the preview has the Node client make each request. */
export function createRelayFetch(relayOrigin: string): FetchNoRedirect {
  async function callRelay(request: RelayRequest, signal?: AbortSignal): Promise<RelayReply> {
    try {
      // A text/plain body needs no CORS preflight.
      const body = JSON.stringify(request);
      const response = await fetch(relayOrigin + RELAY_PATH, { method: 'POST', body, signal });
      return (await response.json()) as RelayReply;
    } catch (error) {
      const errorCode = signal?.aborted ? 'CANCELLED' : 'OFFLINE';
      return { errorCode, message: `The relay at ${relayOrigin} did not reply: ${String(error)}` };
    }
  }

  return async (url, method, timeoutMs, { headers, signal } = {}) => {
    const reply = await callRelay({ url, method, timeoutMs, headers }, signal);
    if ('errorCode' in reply) throw new FetchError(reply.errorCode, reply.message);
    return { ...reply.response, bodySnippet: Uint8Array.from(reply.bodyBytes) };
  };
}
