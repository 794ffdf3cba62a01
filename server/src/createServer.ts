import compress from '@fastify/compress';
import etag from '@fastify/etag';
import fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import * as z from 'zod';

import { createPool } from './database/createPool';
import { getPostIds, getPosts } from './database/postQueries';
import { getErrorMessage } from './getErrorMessage';

// A CDN may reuse a response for a minute. A phone revalidates each time, with the ETag.
const PUBLIC_CACHE_CONTROL = 'public, max-age=0, s-maxage=60';

const postsQuerySchema = z.object({
  updatedAfter: z.union([z.iso.datetime({ offset: true }), z.literal('')]).optional(),
});

/** Creates the read-only blog API. Closing it also closes its database connections. */
export async function createServer(
  databaseUrl: string,
  logStream: { write(line: string): void } = process.stdout,
): Promise<FastifyInstance> {
  // Fastify logs requests, with the client's address, at the "info" level.
  const server = fastify({ logger: { level: 'warn', stream: logStream } });

  const pool = createPool(databaseUrl);
  pool.on('error', (error) => server.log.warn(`Idle connection lost: ${getErrorMessage(error)}`));
  server.addHook('onClose', () => pool.end());
  endConnectionsOnClose(server);

  // The ETag is weak because the gzip, Brotli and identity encodings of a body share it.
  await server.register(etag, { weak: true });
  await server.register(compress, { globalDecompression: false });

  server.addHook('onSend', async (request, reply) => {
    const isCacheable = reply.statusCode < 400 && request.routeOptions.url !== '/health';
    reply.header('cache-control', isCacheable ? PUBLIC_CACHE_CONTROL : 'no-store');
    reply.header('vary', 'accept-encoding');
    reply.header('access-control-allow-origin', '*');
  });

  server.setErrorHandler((error: FastifyError, _request, reply) => {
    if (error.statusCode && error.statusCode < 500) {
      return reply.code(error.statusCode).send({ message: error.message });
    }
    // The handlers can fail only in a query.
    server.log.error(`Query failed: ${getErrorMessage(error)}`);
    return reply.code(503).send({ message: 'The database is unavailable.' });
  });

  server.get('/posts', async (request, reply) => {
    const query = postsQuerySchema.safeParse(request.query);
    if (!query.success) {
      const message = 'updatedAfter must be an ISO 8601 date-time such as 2027-01-08T12:00:00Z.';
      return reply.code(400).send({ message });
    }
    const { updatedAfter } = query.data;
    return getPosts(pool, updatedAfter ? new Date(updatedAfter) : null);
  });

  server.get('/posts/ids', () => getPostIds(pool));

  server.get('/health', async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });

  return server;
}

/**
 * close() ends only the connections that are idle at that moment. One with a request in flight
 * would stay open for the keep-alive timeout afterwards, and delay the exit by as much.
 */
function endConnectionsOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
