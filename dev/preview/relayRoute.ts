import type { FastifyInstance } from 'fastify';

import { FetchError, type FetchNoRedirect } from '../../src/link/fetchNoRedirect';
import { RELAY_PATH, type RelayReply, type RelayRequest } from './relayProtocol';

type RelayOptions = {
  fetchNoRedirect: FetchNoRedirect;
  /** Any other page could otherwise read the responses of hosts on the developer's network. */
  isPreviewOrigin(origin: string): boolean;
};

export function addRelayRoute(
  server: FastifyInstance,
  { fetchNoRedirect, isPreviewOrigin }: RelayOptions,
): void {
  server.post<{ Body: string }>(
    RELAY_PATH,
    async (request, reply): Promise<RelayReply | string> => {
      const { origin = '' } = request.headers;
      if (!isPreviewOrigin(origin)) {
        reply.code(403);
        return `The relay does not accept the origin "${origin}".`;
      }
      reply.header('access-control-allow-origin', origin);

      const abortController = new AbortController();
      reply.raw.on('close', () => {
        if (!reply.raw.writableFinished) abortController.abort();
      });

      const { url, method, timeoutMs, headers } = JSON.parse(request.body) as RelayRequest;
      try {
        const options = { headers, signal: abortController.signal };
        const { bodySnippet, ...response } = await fetchNoRedirect(url, method, timeoutMs, options);
        return { response, bodyBytes: [...bodySnippet] };
      } catch (error) {
        if (!(error instanceof FetchError)) throw error;
        return { errorCode: error.code, message: error.message };
      }
    },
  );
}
