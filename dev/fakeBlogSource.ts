import { stat } from 'node:fs/promises';
import path from 'node:path';

import type { SourcePost } from '../server/src/postFiles/parsePostFile';
import { POSTS_DIRECTORY, readPostFiles } from '../server/src/postFiles/readPostFiles';
import type { BlogSource } from '../src/features/blog/blogSource';
import type { PublishedPost } from '../src/features/blog/postSchema';

/**
 * Serves the files in `server/posts/` without a database. Each call reads them again, so a saved
 * edit appears at the next refresh. As on the server, a post dated in the future is hidden.
 */
export function createFakeBlogSource(): BlogSource {
  return {
    async fetchPosts(updatedAfter) {
      const sourcePosts = await readPostFiles(POSTS_DIRECTORY);
      const duePosts = sourcePosts.filter((post) => Date.parse(post.publishedAt) <= Date.now());
      const posts = await Promise.all(duePosts.map(addUpdatedAt));
      const cursorMs = updatedAfter === null ? -Infinity : Date.parse(updatedAfter);
      return {
        posts: posts.filter((post) => Date.parse(post.updatedAt) > cursorMs),
        ids: posts.map((post) => post.id),
      };
    },
  };
}

async function addUpdatedAt(post: SourcePost): Promise<PublishedPost> {
  const { ctimeMs } = await stat(path.join(POSTS_DIRECTORY, `${post.slug}.md`));
  const updatedAt = new Date(Math.max(ctimeMs, Date.parse(post.publishedAt))).toISOString();
  return { ...post, updatedAt };
}
