import type { FastifyInstance } from 'fastify';

import type { BlogSource } from '../src/features/blog/blogSource';

type BlogRequest = { Querystring: { updatedAfter?: string } };

/** Serves `blogSource` on the blog server's two routes. */
export function addFakeBlogRoutes(server: FastifyInstance, blogSource: BlogSource): void {
  for (const [path, field] of [
    ['/posts', 'posts'],
    ['/posts/ids', 'ids'],
  ] as const) {
    server.get<BlogRequest>(path, async (request, reply) => {
      reply.header('access-control-allow-origin', '*');
      return (await blogSource.fetchPosts(request.query.updatedAfter ?? null))[field];
    });
  }
}
