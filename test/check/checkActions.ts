import { screen } from '@testing-library/react-native';

import { createFakeFetch, createPage, createRedirect } from '../support/fakeFetch';
import { createFakePhone } from '../support/fakePhone';
import { pressButton, renderApp, typeText } from '../support/renderApp';

export const TIPS_URL = 'https://go.tips.example/start';

export const TIPS_ROUTES = {
  [TIPS_URL]: createRedirect('https://tips.example/next', 301),
  'https://tips.example/next': createRedirect('https://www.tips.example/page'),
  'https://www.tips.example/page': createPage('Tips'),
};

/** Starts the app on a phone whose network answers `routes`. */
export async function renderWithRoutes(routes, serviceOverrides = {}) {
  const { fetchNoRedirect, requests } = createFakeFetch(routes);
  const phone = await renderApp(createFakePhone({ fetchNoRedirect, ...serviceOverrides }));
  return { phone, requests };
}

export const typeLink = (text) => typeText('Link to check', text);

export async function checkUrl(url) {
  await typeLink(url);
  await pressButton('Check');
}

/** Checks each URL in turn and ends on the Check tab. */
export async function saveChecks(urls) {
  for (const url of urls) {
    await checkUrl(url);
    await pressButton('Back');
  }
}

/** Returns the input URL of each row under "Recent checks", from the top. */
export function getHistoryUrls() {
  return screen
    .queryAllByRole('button', { name: /^(?!Delete ).*, from / })
    .map((row) => row.props.accessibilityLabel.split(', from ')[1]);
}

export const openHistoryRow = (url) => pressButton(new RegExp(`^(?!Delete ).*, from ${url}$`));
