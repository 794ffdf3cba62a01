import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRedirect } from '../support/fakeFetch';
import { advanceTimers, openTab, pressButton } from '../support/renderApp';
import { checkUrl, getHistoryUrls, renderWithRoutes, typeLink } from './checkActions';

const SLOW_ROUTES = {
  'https://go.example/': createRedirect('https://slow.example/'),
  'https://slow.example/': { hangs: true },
};

it('shows each hop as it arrives', async () => {
  await renderWithRoutes(SLOW_ROUTES);

  await checkUrl('go.example');

  expect(screen.getByRole('button', { name: /^Step 1, Your link, status 302/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Step 2, Waiting for an answer/ })).toBeOnTheScreen();
});

it('saves nothing after Cancel', async () => {
  await renderWithRoutes(SLOW_ROUTES);
  await checkUrl('go.example');

  await pressButton('Cancel');
  await advanceTimers(20_000);

  expect(screen).toHavePathname('/');
  expect(getHistoryUrls()).toEqual([]);
});

it('aborts the pending request on Cancel', async () => {
  const fetchNoRedirect = jest.fn(() => new Promise(jest.fn()));
  await renderWithRoutes({}, { fetchNoRedirect });
  await checkUrl('go.example');

  await pressButton('Cancel');

  const [, , , { signal }] = fetchNoRedirect.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

it('keeps the typed link after Cancel', async () => {
  await renderWithRoutes(SLOW_ROUTES);
  await checkUrl('go.example');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Link to check')).toHaveDisplayValue('go.example');
});

it('starts one check for a double tap', async () => {
  const { requests } = await renderWithRoutes(SLOW_ROUTES);
  await typeLink('slow.example');
  const checkButton = screen.getByRole('button', { name: 'Check' });

  act(() => {
    fireEvent.press(checkButton);
    fireEvent.press(checkButton);
  });
  await advanceTimers();

  expect(requests).toHaveLength(1);
});

it('opens a result that finished on another tab once the user returns', async () => {
  await renderWithRoutes(SLOW_ROUTES);
  await checkUrl('go.example');
  await openTab('QR');
  await advanceTimers(8000);
  expect(screen).toHavePathname('/qr');

  await openTab('Check');

  expect(screen.getByRole('heading', { name: 'Check failed' })).toBeOnTheScreen();
});
