import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { PassThrough, type Transform } from 'node:stream';
import { createBrotliDecompress, createUnzip } from 'node:zlib';

import type {
  BodyLimits,
  HttpRequest,
  HttpResponse,
} from '../../modules/link-fetcher/src/httpClient';

type BodySnippet = Pick<HttpResponse, 'body' | 'isTruncated'>;

/** Reads as much of `response` as `request.bodyLimits` allows, and releases its connection. */
export async function readBodySnippet(
  request: HttpRequest,
  response: IncomingMessage,
): Promise<BodySnippet> {
  try {
    if (shouldReadBody(request, response))
      return await readLimitedBody(response, request.bodyLimits);
    // Only a response that was consumed to its end returns its socket to the pool.
    if (response.complete) await once(response.resume(), 'close');
    return { body: new Uint8Array(), isTruncated: false };
  } finally {
    if (!response.readableEnded) response.destroy();
  }
}

function shouldReadBody({ method, bodyLimits }: HttpRequest, response: IncomingMessage): boolean {
  const isRedirect = Math.floor(Number(response.statusCode) / 100) === 3;
  const [mediaType = ''] = response.headers['content-type']?.split(';') ?? [];
  return (
    method === 'GET' &&
    !isRedirect &&
    bodyLimits.mediaTypes.includes(mediaType.trim().toLowerCase())
  );
}

async function readLimitedBody(
  response: IncomingMessage,
  { maxByteCount, earlyStopMarker, earlyStopByteCount }: BodyLimits,
): Promise<BodySnippet> {
  const decompressor = createDecompressor(response.headers['content-encoding']);
  let isInterrupted = false;
  response.on('error', () => {
    isInterrupted = true;
    decompressor.end();
  });

  const buffer = Buffer.alloc(maxByteCount);
  let byteCount = 0;
  let hasMarker = false;
  try {
    // Backpressure keeps the decompressor at most one chunk ahead of this loop.
    for await (const chunk of response.pipe(decompressor)) {
      const searchStart = Math.max(0, byteCount - earlyStopMarker.length);
      byteCount += chunk.copy(buffer, byteCount);
      const searchText = buffer.toString('latin1', searchStart, byteCount).toLowerCase();
      hasMarker ||= searchText.includes(earlyStopMarker);
      if (byteCount >= (hasMarker ? earlyStopByteCount : maxByteCount)) {
        isInterrupted = true;
        break;
      }
    }
  } catch {
    // The compressed data is corrupt or incomplete. The bytes before the error are still valid.
    isInterrupted = true;
  }
  return { body: new Uint8Array(buffer.subarray(0, byteCount)), isTruncated: isInterrupted };
}

function createDecompressor(contentEncoding: string | undefined): Transform {
  switch (contentEncoding?.toLowerCase()) {
    case 'gzip':
    case 'x-gzip':
    case 'deflate':
      return createUnzip();
    case 'br':
      return createBrotliDecompress();
    default:
      return new PassThrough();
  }
}
