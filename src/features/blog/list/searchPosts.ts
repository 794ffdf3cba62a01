import { normalizeSearchText } from '../../normalizeSearchText';
import type { BlogPost } from '../blogRepository';

type SearchablePost = Pick<BlogPost, 'title' | 'summary' | 'tags'>;

/**
 * Returns a function that finds the posts whose title, summary and tags contain every word of a
 * query, ignoring case and accents. No character of the query is a wildcard. The posts' text is
 * folded once, at the first search.
 */
export function createPostSearch<Post extends SearchablePost>(posts: Post[]) {
  let entries: { post: Post; text: string }[] | undefined;

  return function searchPosts(query: string): Post[] {
    const words = normalizeSearchText(query).match(/\S+/g);
    if (!words) return posts;
    entries ??= posts.map((post) => ({
      post,
      text: normalizeSearchText([post.title, post.summary, ...post.tags].join(' ')),
    }));
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ post }) => post);
  };
}

/** Returns the `count` most used tags. Tags with equal use keep their order of appearance. */
export function getTopTags(posts: SearchablePost[], count: number): string[] {
  const useCounts = new Map<string, number>();
  for (const tag of posts.flatMap((post) => post.tags)) {
    useCounts.set(tag, (useCounts.get(tag) ?? 0) + 1);
  }
  return [...useCounts]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, count)
    .map(([tag]) => tag);
}
