import { createPostFile, runWithPostFiles } from '../../test/postFiles';
import { POSTS_DIRECTORY, readPostFiles } from './readPostFiles';

it('accepts every post in server/posts', async () => {
  const posts = await readPostFiles(POSTS_DIRECTORY);
  expect(posts.map((post) => post.id)).toContain('spot-fake-links');
});

it('names every invalid file with its field', async () => {
  const files = { 'a.md': createPostFile(''), 'b.md': createPostFile('B'), 'c.md': 'No fields' };
  await expect(runWithPostFiles(files, readPostFiles)).rejects.toThrow(
    /^a\.md: title is empty\.\nc\.md: front matter must start/,
  );
});

it('ignores hidden files', async () => {
  const files = { '.DS_Store': '', 'a.md': createPostFile('A') };
  expect(await runWithPostFiles(files, readPostFiles)).toHaveLength(1);
});

it('rejects an empty directory', async () => {
  await expect(runWithPostFiles({}, readPostFiles)).rejects.toThrow('contains no post files');
});
