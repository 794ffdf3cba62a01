import { publishedPostSchema } from '../src/features/blog/postSchema';
import { createFakeBlogSource } from './fakeBlogSource';

const source = createFakeBlogSource();

it('serves the server’s post files in the published format', async () => {
  const { posts } = await source.fetchPosts(null);
  const post = posts.find(({ id }) => id === 'spot-fake-links');
  expect(publishedPostSchema.parse(post).title).toBe('Three signs a link is fake');
});

it('returns every id but no post for the newest updatedAt', async () => {
  const { posts, ids } = await source.fetchPosts(null);
  const cursor = posts
    .map((post) => post.updatedAt)
    .sort()
    .at(-1);
  expect(await source.fetchPosts(cursor)).toEqual({ posts: [], ids });
});
