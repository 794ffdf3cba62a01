import { screen, within } from '@testing-library/react-native';

import { createFakePhone } from '../support/fakePhone';
import { openTab, pressButton, renderApp, restartApp } from '../support/renderApp';
import { createPost, createTestBlogSource } from './postFixtures';
import { getCardLabels, renderBlog, SYNC_INTERVAL_MS } from './renderBlog';

it('acceptance check 10: offline, the cached posts are listed under a banner', async () => {
  const source = createTestBlogSource([createPost('first'), createPost('second')]);
  const phone = await renderApp(createFakePhone({ blogSource: source }));
  phone.state.isOnline = false;
  source.error = new Error('Network Error');
  await restartApp(phone);

  await openTab('Blog');

  expect(getCardLabels()).toEqual(['Title of first, unread', 'Title of second, unread']);
  expect(screen.getByText('Showing saved posts.')).toBeOnTheScreen();
});

it('acceptance check 11: a new post appears with an unread dot after 15 minutes', async () => {
  const source = createTestBlogSource([createPost('old')]);
  const phone = await renderBlog(source);
  await pressButton('Title of old, unread');
  const publishedAt = '2026-03-12T00:00:00.000Z';
  source.posts.push(createPost('new', { publishedAt, updatedAt: publishedAt }));

  phone.advanceClock(SYNC_INTERVAL_MS);
  await restartApp(phone);
  await openTab('Blog');

  expect(getCardLabels()).toEqual(['Title of new, unread', 'Title of old']);
  const newCard = screen.getByRole('button', { name: 'Title of new, unread' });
  expect(screen.getAllByTestId('unread-dot')).toEqual(within(newCard).getAllByTestId('unread-dot'));
});
