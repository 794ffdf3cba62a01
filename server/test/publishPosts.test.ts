import { createPost } from '../../test/blog/postFixtures';
import { createPool } from '../src/database/createPool';
import { getPostIds, getPosts } from '../src/database/postQueries';
import { publishPosts } from '../src/database/publishPosts';
import { runWithClient } from '../src/database/runWithClient';
import { createPublishedSchema } from './testSchema';
import { waitForBlockedQuery } from './waitForBlockedQuery';

const first = createPost('first');
const second = createPost('second');
const editedFirst = { ...first, title: 'Edited' };

let schema;
let pool;

beforeAll(async () => {
  schema = await createPublishedSchema();
  pool = createPool(schema.databaseUrl);
});
beforeEach(() => pool.query('TRUNCATE posts'));
afterAll(async () => {
  await pool?.end();
  await schema?.drop();
});

function publishToSchema(posts) {
  return runWithClient(schema.databaseUrl, (client) => publishPosts(client, posts));
}

/** The cursor that a phone has after a full fetch. */
async function getCursor() {
  const posts = await getPosts(pool, null);
  return new Date(Math.max(...posts.map((post) => Date.parse(post.updatedAt))));
}

async function getIdsAfter(cursor) {
  return (await getPosts(pool, cursor)).map((post) => post.id);
}

it('reports the added, updated and removed ids', async () => {
  await publishToSchema([first, second]);
  expect(await publishToSchema([editedFirst, createPost('third')])).toEqual({
    addedIds: ['third'],
    updatedIds: ['first'],
    removedIds: ['second'],
  });
});

it('stores text with quotes, backslashes and emoji unchanged', async () => {
  const post = { ...first, title: `It's "100%" \\ 🔗`, tags: ['a,b', '{c}', 'null'] };
  await publishToSchema([post]);
  expect(await getPosts(pool, null)).toEqual([{ ...post, updatedAt: expect.any(String) }]);
});

it('changes nothing if a later statement fails', async () => {
  await publishToSchema([first, second]);
  const postsBefore = await getPosts(pool, null);
  await pool.query("CREATE TABLE pins AS SELECT 'second' AS id");
  await pool.query('ALTER TABLE pins ADD FOREIGN KEY (id) REFERENCES posts');

  await expect(publishToSchema([editedFirst])).rejects.toThrow('foreign key');

  await pool.query('DROP TABLE pins');
  expect(await getPosts(pool, null)).toEqual(postsBefore);
});

describe('the cursor', () => {
  it('returns nothing after an identical publish', async () => {
    await publishToSchema([first, second]);
    const cursor = await getCursor();
    await publishToSchema([first, second]);
    expect(await getIdsAfter(cursor)).toEqual([]);
  });

  it.each([
    { title: 'Other' },
    { summary: 'Other' },
    { bodyMarkdown: 'Other' },
    { tags: ['other'] },
    { publishedAt: '2019-01-01T00:00:00.000Z' },
  ])('returns only the post with the edit %j', async (edit) => {
    await publishToSchema([first, second]);
    const cursor = await getCursor();
    await publishToSchema([{ ...first, ...edit }, second]);
    expect(await getIdsAfter(cursor)).toEqual(['first']);
  });

  it('returns a post that was removed and then restored', async () => {
    await publishToSchema([first, second]);
    const cursor = await getCursor();
    await publishToSchema([first]);
    await publishToSchema([first, second]);
    expect(await getIdsAfter(cursor)).toEqual(['second']);
  });

  it('returns an edit made after the database clock was set back', async () => {
    await publishToSchema([first, second]);
    await pool.query("UPDATE posts SET edited_at = edited_at + interval '1 hour'");
    const cursor = await getCursor();
    await publishToSchema([editedFirst, second]);
    expect(await getIdsAfter(cursor)).toEqual(['first']);
  });

  it('cannot pass an edit that is not committed yet', async () => {
    await publishToSchema([first]);
    let postsReadBeforeCommit;

    await runWithClient(schema.databaseUrl, (client) => {
      async function queryWithReadBeforeCommit(sql, parameters) {
        if (sql === 'COMMIT') {
          postsReadBeforeCommit = getPosts(pool, null);
          await Promise.race([postsReadBeforeCommit, waitForBlockedQuery(client)]);
        }
        return client.query(sql, parameters);
      }
      return publishPosts({ query: queryWithReadBeforeCommit }, [editedFirst]);
    });

    expect(await postsReadBeforeCommit).toMatchObject([{ title: 'Edited' }]);
  });
});

describe('a scheduled post', () => {
  const scheduled = createPost('scheduled', { publishedAt: '2999-01-01T00:00:00.000Z' });

  it('is in neither list before its date', async () => {
    await publishToSchema([first, scheduled]);
    expect([await getIdsAfter(null), await getPostIds(pool)]).toEqual([['first'], ['first']]);
  });

  it('does not move other edits to its date', async () => {
    await publishToSchema([first, scheduled]);
    await publishToSchema([editedFirst, scheduled]);
    expect((await getCursor()).getTime()).toBeLessThan(Date.parse(scheduled.publishedAt));
  });

  it('reaches a phone that synced a later edit while it was hidden', async () => {
    await publishToSchema([first, scheduled]);
    await publishToSchema([editedFirst, scheduled]);
    const cursor = await getCursor();

    // Moving every stored time back is equivalent to waiting until the post is due.
    const waitMs = Date.parse(scheduled.publishedAt) - cursor.getTime() + 1000;
    await pool.query(
      'UPDATE posts SET edited_at = edited_at - $1::interval, published_at = published_at - $1::interval',
      [`${waitMs / 1000} seconds`],
    );

    expect(await getIdsAfter(new Date(cursor.getTime() - waitMs))).toEqual(['scheduled']);
  });
});
