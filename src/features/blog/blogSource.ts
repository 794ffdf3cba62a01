import type { PublishedPost } from './postSchema';

export type BlogSource = {
  /**
   * Returns the posts updated after `updatedAfter` (all of them if null) and the ids of every
   * published post. Rejects on any network, status or format failure.
   */
  fetchPosts(
    updatedAfter: string | null,
    signal?: AbortSignal,
  ): Promise<{ posts: PublishedPost[]; ids: string[] }>;
};
