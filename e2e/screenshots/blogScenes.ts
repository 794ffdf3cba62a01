import type { Page } from 'playwright-core';

import { createPost } from '../../test/blog/postFixtures';
import { openTab, pressButton, scrollBy } from '../support/actions';
import type { Scenes } from './scene';

const NEWEST_TITLE = 'Three signs a link is fake';

const MARKDOWN_SAMPLE = `**Bold**, *emphasis*, ~~deleted~~, \`code\`, Q&amp;A and <b>HTML</b>.
A [labelled link](https://go.example/a) and ![a chart](https://images.example/chart.png).

### A smaller heading

1. A step that is long enough to wrap onto a second line
   - A nested point
2. Another step

> A quotation.

| Ending | Meaning |
| --- | --- |
| .apk | An Android installer |

\`\`\`
A code block
\`\`\``;

const isBlogRoute = ({ pathname }: URL) => pathname === '/posts' || pathname === '/posts/ids';

async function openBlog(page: Page): Promise<void> {
  await page.goto('/blog');
  await page.getByText(NEWEST_TITLE).waitFor();
}

async function openPost(page: Page, title: string): Promise<void> {
  await pressButton(page, `${title}, unread`);
  await page.getByRole('heading', { name: title }).waitFor();
}

async function openBlogWithReadPost(page: Page): Promise<void> {
  await openBlog(page);
  await openPost(page, 'Share Wi-Fi without spelling it');
  await pressButton(page, 'Back');
  await scrollBy(page, -1000);
}

async function servePosts(page: Page, posts: ReturnType<typeof createPost>[]): Promise<void> {
  await page.route(isBlogRoute, (route) => {
    const isIdsRoute = route.request().url().includes('/ids');
    return route.fulfill({ json: isIdsRoute ? posts.map((post) => post.id) : posts });
  });
}

async function failBlogRequests(page: Page): Promise<void> {
  await page.route(isBlogRoute, (route) => route.fulfill({ status: 503 }));
}

export const BLOG_SCENES: Scenes = {
  'blog-list': openBlogWithReadPost,

  async 'blog-post'(page) {
    await openBlog(page);
    await openPost(page, NEWEST_TITLE);
  },

  async 'blog-offline'(page) {
    await openBlogWithReadPost(page);
    await page.context().setOffline(true);
    await page.getByText('Showing saved posts.').waitFor();
  },

  async 'blog-no-results'(page) {
    await openBlog(page);
    await page.getByRole('searchbox').fill('bluetooth');
  },

  async 'blog-loading'(page) {
    // A route that is never fulfilled keeps the request pending.
    await page.route(isBlogRoute, () => undefined);
    await page.goto('/blog');
    await page.getByRole('progressbar').waitFor();
  },

  async 'blog-empty'(page) {
    await failBlogRequests(page);
    await page.goto('/blog');
    await page.getByText('Couldn’t load the tips').waitFor();
    await page.context().setOffline(true);
    await page.getByText('Tips will appear once you’re online.').waitFor();
  },

  async 'blog-search'(page) {
    await openBlog(page);
    await page.getByRole('searchbox').fill('privacy');
  },

  async 'blog-load-failed'(page) {
    await failBlogRequests(page);
    await page.goto('/blog');
    await page.getByText('Couldn’t load the tips').waitFor();
  },

  async 'blog-sync-failed'(page) {
    await openBlog(page);
    await failBlogRequests(page);
    await page.clock.setSystemTime(Date.now() + 16 * 60_000);
    await page.reload();
    await page.getByText('Couldn’t get new tips.').waitFor();
  },

  async 'blog-emptied'(page) {
    await openBlog(page);
    await openTab(page, 'Check');
    await pressButton(page, 'Settings');
    await pressButton(page, 'Delete all local data');
    await pressButton(page, 'Delete everything');
    await pressButton(page, 'Back');
    await openTab(page, 'Blog');
    await page.getByText('No saved tips').waitFor();
  },

  async 'blog-nothing-published'(page) {
    await servePosts(page, []);
    await page.goto('/blog');
    await page.getByText('No tips yet').waitFor();
  },

  async 'blog-long-text'(page) {
    await servePosts(page, [
      createPost('long', {
        title: 'A very long title that goes on and on, '.repeat(3),
        summary: 'A long summary that needs several lines. '.repeat(4),
        tags: ['links', 'privacy', 'phone', 'two-step verification', 'passwords'],
      }),
      createPost('right-to-left', { title: 'تحقق من الرابط أولاً', summary: 'اقرأ اسم الموقع.' }),
    ]);
    await page.goto('/blog');
    await page.getByText('passwords').waitFor();
  },

  async 'blog-post-scrolled'(page) {
    await openBlog(page);
    await openPost(page, 'Before you lose your phone');
    await scrollBy(page, 200);
  },

  async 'blog-post-markdown'(page) {
    await servePosts(page, [
      createPost('markdown', { title: 'Formatting', bodyMarkdown: MARKDOWN_SAMPLE }),
    ]);
    await page.goto('/blog');
    await openPost(page, 'Formatting');
  },

  async 'blog-post-removed'(page) {
    await page.goto('/posts/removed');
    await page.getByText('This tip isn’t available').waitFor();
  },
};
