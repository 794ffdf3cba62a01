import { act, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createFakePhone } from '../support/fakePhone';
import { advanceTimers, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createPost, createTestBlogSource } from './postFixtures';
import { getCardLabels, renderBlog, SYNC_INTERVAL_MS } from './renderBlog';

async function openPost(bodyMarkdown: string) {
  const source = createTestBlogSource([createPost('tip', { bodyMarkdown })]);
  const phone = createFakePhone({ blogSource: source, fetchNoRedirect: jest.fn() });
  await renderApp(phone, '/blog');
  await pressButton('Title of tip, unread');
  return { phone, source };
}

async function syncInBackground(phone) {
  phone.advanceClock(SYNC_INTERVAL_MS);
  await act(async () => phone.bringToForeground());
  await advanceTimers();
}

it('shows the title, tags and date', async () => {
  await openPost('Text.');
  expect(screen.getByRole('heading', { name: 'Title of tip' })).toBeOnTheScreen();
  expect(screen.getByText('links')).toBeOnTheScreen();
  expect(screen.getByText(/^[12] January 2026$/)).toBeOnTheScreen();
});

it('removes the unread dot from the list', async () => {
  await openPost('Text.');
  await pressButton('Back');
  expect(getCardLabels()).toEqual(['Title of tip']);
});

it('says so if the read state cannot be saved', async () => {
  const phone = await renderBlog(createTestBlogSource([createPost('tip')]));
  await phone.connection.execAsync('PRAGMA query_only = ON');
  await pressButton('Title of tip, unread');
  expect(screen.getByText('Couldn’t mark this tip as read.')).toBeOnTheScreen();
});

it.each([
  ['emphasis', 'A **b** *c* ~~d~~ `e`', 'A b c d e'],
  ['a soft line break', 'One\ntwo', 'One two'],
  ['character references', 'Q&amp;A &copy; &#65; AT&T', 'Q&A © A AT&T'],
  ['a reference in code', '`&amp;`', '&amp;'],
  ['an escape', '\\*not bold\\*', '*not bold*'],
  ['a numbered list', '3. Three\n4. Four', '4.'],
  ['a task list', '- [x] Done', 'Done'],
  ['a quotation', '> Quoted', 'Quoted'],
  ['a table', '| A | B |\n| - | - |\n| One | Two |', 'Two'],
  ['a code block', '```\nlet a = 1 < 2;\n```', 'let a = 1 < 2;'],
  ['an example address', '```url\nbank.example.other.example/pay\n```', 'other.example'],
  ['inline HTML as text', 'A <b onclick="x()">tag</b>', 'A <b onclick="x()">tag</b>'],
  ['block HTML as text', '<script>alert(1)</script>', '<script>alert(1)</script>'],
])('renders %s', async (_name, bodyMarkdown, expectedText) => {
  await openPost(bodyMarkdown);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('gives a heading its role', async () => {
  await openPost('## First sign');
  expect(screen.getByRole('heading', { name: 'First sign' })).toBeOnTheScreen();
});

it('shows an image’s alternative text instead of loading it', async () => {
  await openPost('![A chart](https://images.example/chart.png)');
  expect(screen.getByText('[Image: A chart]')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
});

describe('a link', () => {
  it.each([
    ['[this](https://go.example/a?b=1&amp;c=2&copy=3)', 'https://go.example/a?b=1&c=2&copy=3'],
    ['See https://go.example/bare.', 'https://go.example/bare'],
    ['[https://bank.example](https://other.example/x)', 'https://other.example/x'],
    ['[this][1]\n\n[1]: https://go.example/reference', 'https://go.example/reference'],
  ])('written as %j prefills the checker', async (bodyMarkdown, expectedUrl) => {
    await openPost(bodyMarkdown);
    await pressControl('link');
    expect(screen).toHavePathname('/');
    expect(screen.getByDisplayValue(expectedUrl)).toBeOnTheScreen();
  });

  it('is neither requested nor opened', async () => {
    const { phone } = await openPost('[this](https://go.example/a)');
    await pressControl('link');
    expect(phone.services.fetchNoRedirect).not.toHaveBeenCalled();
    expect(phone.services.openUrl).not.toHaveBeenCalled();
  });

  it.each(['javascript:alert(1)', 'tel:123', '/settings'])('to %s is plain text', async (href) => {
    await openPost(`Tap [here](${href}).`);
    expect(screen.getByText('Tap here.')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

it('shows an edit that arrives while the post is open', async () => {
  const { phone, source } = await openPost('Before.');
  source.posts = [createPost('tip', { bodyMarkdown: 'After.', updatedAt: '2026-02-01T00:00:00Z' })];
  await syncInBackground(phone);
  expect(screen.getByText('After.')).toBeOnTheScreen();
});

it('says so if the post is removed while it is open', async () => {
  const { phone, source } = await openPost('Text.');
  source.posts = [];
  await syncInBackground(phone);
  await syncInBackground(phone);
  expect(screen.getByText('This tip isn’t available')).toBeOnTheScreen();
});

it('leads from an unknown post to the list', async () => {
  const source = createTestBlogSource([createPost('tip')]);
  await renderApp(createFakePhone({ blogSource: source }), '/posts/unknown');
  await pressButton('See all tips');
  expect(getCardLabels()).toEqual(['Title of tip, unread']);
});
