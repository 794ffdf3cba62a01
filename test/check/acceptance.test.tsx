import { screen } from '@testing-library/react-native';

import { createPage, createRedirect } from '../support/fakeFetch';
import { pressButton, restartApp } from '../support/renderApp';
import {
  checkUrl,
  getHistoryUrls,
  openHistoryRow,
  renderWithRoutes,
  saveChecks,
  TIPS_ROUTES,
  TIPS_URL,
  typeLink,
} from './checkActions';

it('acceptance check 1: shows the destination of a link that redirects twice', async () => {
  const { phone } = await renderWithRoutes(TIPS_ROUTES);
  phone.state.clipboardText = TIPS_URL;

  await pressButton('Paste');
  await pressButton('Check');

  expect(screen.getByText('www.tips.example')).toBeOnTheScreen();
  expect(screen.getAllByText('https://www.tips.example/page')).not.toHaveLength(0);
  expect(screen.getByText('2 redirects')).toBeOnTheScreen();
  expect(screen.getByText('Secure: yes')).toBeOnTheScreen();
  expect(screen.getByText('Tips')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No warning signs' })).toBeOnTheScreen();
});

it('acceptance check 2: marks a downgrade as danger and confirms before opening it', async () => {
  const { phone } = await renderWithRoutes({
    'https://shop.example/': createRedirect('http://shop.example/'),
    'http://shop.example/': createPage('Shop'),
  });

  await checkUrl('shop.example');
  expect(screen.getByText('Drops its secure connection')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Danger' })).toBeOnTheScreen();
  await pressButton('Open in browser');

  expect(screen.getByText('Open it anyway?')).toBeOnTheScreen();
  expect(phone.services.openUrl).not.toHaveBeenCalled();
});

it('acceptance check 3: keeps the ten newest checks', async () => {
  const urls = Array.from({ length: 11 }, (_, index) => `https://site.example/${index}`);
  await renderWithRoutes(Object.fromEntries(urls.map((url) => [url, createPage('Site')])));

  await saveChecks(urls);

  expect(getHistoryUrls()).toEqual(urls.slice(1).reverse());
});

it('acceptance check 4: disables Check offline and still opens a past check', async () => {
  const { phone } = await renderWithRoutes(TIPS_ROUTES);
  await saveChecks([TIPS_URL]);
  phone.state.isOnline = false;

  await restartApp(phone);
  await typeLink(TIPS_URL);

  expect(screen.getByText('You’re offline – checks need internet.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  await openHistoryRow(TIPS_URL);
  expect(screen.getByText('Tips')).toBeOnTheScreen();
});

describe('acceptance check 5: cleaning', () => {
  const TRACKED_URL = 'https://example.org/a?id=5&utm_source=x&fbclid=y#top';
  const CLEANED_URL = 'https://example.org/a?id=5#top';

  it('shows and copies the cleaned link on the result', async () => {
    const { phone } = await renderWithRoutes({
      [TRACKED_URL.replace('#top', '')]: createPage('A'),
    });

    await checkUrl(TRACKED_URL);
    await pressButton('Copy clean link');

    expect(screen.getByText(CLEANED_URL)).toBeOnTheScreen();
    expect(screen.getByText('2 trackers removed')).toBeOnTheScreen();
    expect(screen.getAllByText(/^(utm_source|fbclid)$/)).toHaveLength(2);
    expect(phone.state.clipboardText).toBe(CLEANED_URL);
  });

  it.each([true, false])('copies the typed link cleaned when isOnline is %s', async (isOnline) => {
    const { phone, requests } = await renderWithRoutes({}, { getIsOnline: async () => isOnline });

    await typeLink(TRACKED_URL);
    await pressButton('Copy clean link');

    expect(screen.getAllByText(/^(utm_source|fbclid)$/)).toHaveLength(2);
    expect(phone.state.clipboardText).toBe(CLEANED_URL);
    expect(requests).toEqual([]);
  });
});

it('acceptance check 6: stops a redirect loop at ten hops', async () => {
  await renderWithRoutes({ 'https://loop.example/': createRedirect('https://loop.example/') });

  await checkUrl('loop.example');

  expect(screen.getAllByRole('button', { name: /^Step / })).toHaveLength(10);
  expect(screen.getByText('Keeps redirecting')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Danger' })).toBeOnTheScreen();
});

it('acceptance check 7: rejects a javascript: link', async () => {
  await renderWithRoutes({});

  await typeLink('javascript:alert(1)');

  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  expect(screen.getByText('Only web links can be checked.')).toBeOnTheScreen();
});
