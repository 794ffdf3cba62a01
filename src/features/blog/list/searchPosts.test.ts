import { createPost } from '../../../../test/blog/postFixtures';
import { createPostSearch, getTopTags } from './searchPosts';

const posts = [
  createPost('cafe', { title: 'Is café Wi-Fi safe?', summary: 'Mostly.', tags: ['privacy'] }),
  createPost('tail', {
    title: 'The tail',
    summary: 'utm_source, 100%',
    tags: ['links', 'privacy'],
  }),
  createPost('update', { title: 'Don’t wait', summary: 'Say “yes”.', tags: ['phone'] }),
];

it.each([
  ['CAFE', ['cafe']],
  ['cafe\u0301', ['cafe']],
  ['mostly', ['cafe']],
  ['privacy', ['cafe', 'tail']],
  ['  safe   café ', ['cafe']],
  ['privacy tail', ['tail']],
  ['wifi', ['cafe']],
  ["don't", ['update']],
  ['"yes"', ['update']],
  ['%', ['tail']],
  ['_', ['tail']],
  ['c_fe', []],
  ['.*', []],
  ['Body', []],
  [' ', ['cafe', 'tail', 'update']],
])('the query %j finds %j', (query, expectedIds) => {
  expect(createPostSearch(posts)(query).map((post) => post.id)).toEqual(expectedIds);
});

it('lists the most used tags first', () => {
  expect(getTopTags(posts, 2)).toEqual(['privacy', 'links']);
});
