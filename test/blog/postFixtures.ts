import type { BlogSource } from '../../src/features/blog/blogSource';
import type { PublishedPost } from '../../src/features/blog/postSchema';

export function createPost(id: string, overrides: Partial<PublishedPost> = {}): PublishedPost {
  return {
    id,
    slug: id,
    title: `Title of ${id}`,
    summary: `Summary of ${id}`,
    bodyMarkdown: `Body of ${id}`,
    tags: ['links'],
    publishedAt: '2026-01-01T12:00:00.000Z',
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** An in-memory server. A test changes `posts` and `error`, and reads `requestedCursors`. */
export function createTestBlogSource(posts: PublishedPost[]) {
  const source = {
    posts,
    error: null as Error | null,
    requestedCursors: [] as (string | null)[],
    async fetchPosts(updatedAfter: string | null) {
      source.requestedCursors.push(updatedAfter);
      if (source.error) throw source.error;
      return {
        posts: source.posts.filter(
          (post) => updatedAfter === null || post.updatedAt > updatedAfter,
        ),
        ids: source.posts.map((post) => post.id),
      };
    },
  };
  return source;
}

/** Delays `source`'s responses until the returned function is called, ignoring any abort. */
export function holdResponses(source: BlogSource): () => void {
  const { fetchPosts } = source;
  let releaseResponses: () => void;
  const release = new Promise<void>((resolve) => (releaseResponses = resolve));
  source.fetchPosts = async (updatedAfter) => {
    const response = await fetchPosts(updatedAfter);
    await release;
    return response;
  };
  return () => releaseResponses();
}
