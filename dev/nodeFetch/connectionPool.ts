import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http, { type ClientRequest, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { createSecureContext, rootCertificates, type SecureContext, TLSSocket } from 'node:tls';
import { URL, urlToHttpOptions } from 'node:url';

import type { HttpRequest } from '../../modules/link-fetcher/src/httpClient';
import { FetchError } from '../../src/link/fetchNoRedirect';

export type ConnectionOptions = {
  /**
   * Overrides where the socket connects; null means the default resolver. The Host header, SNI
   * and the certificate check still use the host name of `url`.
   */
  resolveEndpoint?(url: URL): { host: string; port: number } | null;
  /** A PEM certificate to trust in addition to Node's default ones. */
  extraCaCertificate?: string;
};

// OkHttp's limit. Node's default, 16 KB, rejects sites with long Content-Security-Policy headers.
const MAX_HEADER_BYTE_COUNT = 256 * 1024;

/** Node unreferences idle sockets, so the pool does not keep the process alive. */
export function createConnectionPool({ resolveEndpoint, extraCaCertificate }: ConnectionOptions) {
  const httpAgent = new http.Agent({ keepAlive: true });
  const httpsAgent = new https.Agent({
    keepAlive: true,
    secureContext: extraCaCertificate ? createTrustingContext(extraCaCertificate) : undefined,
  });

  function startRequest(request: HttpRequest, signal: AbortSignal): ClientRequest {
    const url = new URL(request.url);
    const { hostname, port } = urlToHttpOptions(url);
    const clientRequest = http.request({
      ...(resolveEndpoint?.(url) ?? { host: hostname, port: port ?? getDefaultPort(url) }),
      protocol: url.protocol,
      agent: url.protocol === 'https:' ? httpsAgent : httpAgent,
      method: request.method,
      // `pathname + search` would drop the "?" of an empty query.
      path: request.url.slice(url.origin.length),
      headers: {
        Host: url.host,
        'Accept-Encoding': 'gzip, deflate, br',
        ...encodeHeaders(request.headers),
      },
      maxHeaderSize: MAX_HEADER_BYTE_COUNT,
      signal,
    });
    return clientRequest.end();
  }

  /** Resolves when the response headers have arrived. `signal` also aborts the body. */
  async function openResponse(request: HttpRequest, signal: AbortSignal): Promise<IncomingMessage> {
    const clientRequest = startRequest(request, signal);
    // Node reports a socket error on the request, even while the body is being read.
    clientRequest.on('error', () => clientRequest.destroy());
    try {
      const [response] = await once(clientRequest, 'response', { signal });
      return response;
    } catch (error) {
      signal.throwIfAborted();
      // The server may have closed the idle connection just as the request was written.
      if (clientRequest.reusedSocket) return openResponse(request, signal);
      throw classifyError(error as NodeJS.ErrnoException, clientRequest);
    }
  }

  return { openResponse };
}

/** Node writes headers as Latin-1, so each character of a result is one UTF-8 byte. */
function encodeHeaders(headers: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name, Buffer.from(value).toString('latin1')]),
  );
}

function getDefaultPort(url: URL): number {
  return url.protocol === 'https:' ? 443 : 80;
}

/** The `ca` option replaces the default trust store, so this adds both of its parts back. */
function createTrustingContext(caCertificate: string): SecureContext {
  const extraCaPath = process.env.NODE_EXTRA_CA_CERTS;
  const extraCaFiles = extraCaPath ? [readFileSync(extraCaPath)] : [];
  return createSecureContext({ ca: [...rootCertificates, ...extraCaFiles, caCertificate] });
}

function classifyError(error: NodeJS.ErrnoException, { socket }: ClientRequest): FetchError {
  if (error.syscall === 'getaddrinfo') return new FetchError('DNS_FAIL', error.message);
  const isCertificateRejected = socket instanceof TLSSocket && Boolean(socket.authorizationError);
  return new FetchError(isCertificateRejected ? 'TLS_ERROR' : 'HTTP_ERROR', error.message);
}
