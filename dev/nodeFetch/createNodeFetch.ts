import type { IncomingMessage } from 'node:http';

import { createFetchNoRedirect } from '../../modules/link-fetcher/src/createFetchNoRedirect';
import type { HttpRequest, HttpResponse } from '../../modules/link-fetcher/src/httpClient';
import { FetchError, type FetchNoRedirect } from '../../src/link/fetchNoRedirect';
import { type ConnectionOptions, createConnectionPool } from './connectionPool';
import { readBodySnippet } from './readBodySnippet';

/** Creates a `FetchNoRedirect` over Node's sockets, with a keep-alive pool of its own. */
export function createNodeFetch(options: ConnectionOptions = {}): FetchNoRedirect {
  const connectionPool = createConnectionPool(options);
  const controllersByRequestId = new Map<number, AbortController>();

  async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const controller = new AbortController();
    controllersByRequestId.set(request.requestId, controller);
    const timer = setTimeout(() => {
      controller.abort(new FetchError('TIMEOUT', `No response within ${request.timeoutMs} ms.`));
    }, request.timeoutMs);
    try {
      const response = await connectionPool.openResponse(request, controller.signal);
      return {
        status: Number(response.statusCode),
        headerLines: getHeaderLines(response),
        ...(await readBodySnippet(request, response)),
      };
    } finally {
      clearTimeout(timer);
      controllersByRequestId.delete(request.requestId);
    }
  }

  function cancelRequest(requestId: number): void {
    controllersByRequestId.get(requestId)?.abort();
  }

  return createFetchNoRedirect({ sendRequest, cancelRequest });
}

function getHeaderLines(response: IncomingMessage): Uint8Array {
  const lines = Object.entries(response.headersDistinct).flatMap(([name, values = []]) =>
    values.map((value) => `${name}:${value}`),
  );
  // Node decodes headers as Latin-1, so this restores the bytes that the server sent.
  return Buffer.from(lines.join('\n'), 'latin1');
}
