import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createPage, createRedirect } from '../support/fakeFetch';
import { advanceTimers, pressButton } from '../support/renderApp';
import { checkUrl, renderWithRoutes, TIPS_ROUTES, TIPS_URL } from './checkActions';

const START_URL = 'https://site.example/';

/** Checks a link that redirects to `targetUrl`, which `targetRoute` answers. */
async function checkRedirectTo(targetUrl, targetRoute = createPage('Target')) {
  const app = await renderWithRoutes({
    [START_URL]: createRedirect(targetUrl),
    [targetUrl]: targetRoute,
  });
  await checkUrl(START_URL);
  return app;
}

describe('a finished check', () => {
  const TRACKED_URL = 'https://site.example/a?utm_source=x';

  it('opens the final link without asking when it has no danger', async () => {
    const { phone } = await checkRedirectTo(TRACKED_URL);

    await pressButton('Open in browser');

    expect(phone.services.openUrl).toHaveBeenCalledWith(TRACKED_URL);
  });

  it('shares the clean link', async () => {
    const { phone } = await checkRedirectTo(TRACKED_URL);

    await pressButton('Share clean link');

    expect(phone.services.shareText).toHaveBeenCalledWith('https://site.example/a');
  });

  it('cleans the copied final link and counts the trackers', async () => {
    const { phone } = await checkRedirectTo(TRACKED_URL);

    await pressButton('Copy final link');

    expect(phone.state.clipboardText).toBe('https://site.example/a');
    expect(screen.getByText('Clean link copied · 1 tracker removed')).toBeOnTheScreen();
  });

  it('says that a signed link was left unchanged', async () => {
    await checkRedirectTo(`${TRACKED_URL}&X-Amz-Signature=abc`);

    expect(screen.getByText(/This link is signed/)).toBeOnTheScreen();
  });

  it('says when the page has no title', async () => {
    await checkRedirectTo('https://site.example/a.pdf', {
      headers: { 'content-type': 'application/pdf' },
    });

    expect(screen.getByText('No title found')).toBeOnTheScreen();
  });

  it('says that the site asks to sign in first', async () => {
    await checkRedirectTo(`https://site.example/login?continue=${encodeURIComponent(START_URL)}`);

    expect(screen.getByText('Asks you to sign in or consent first')).toBeOnTheScreen();
  });

  it('announces the verdict and the destination', async () => {
    await checkRedirectTo(TRACKED_URL);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^No warning signs\. site\.example\./),
    );
  });

  it('plays the haptic of its verdict', async () => {
    const { phone } = await checkRedirectTo('http://site.example/');

    expect(phone.services.playHaptic).toHaveBeenLastCalledWith('error');
  });
});

describe('Re-check', () => {
  it('requests the link again and shows the new result', async () => {
    const routes = { [START_URL]: createPage('Before') };
    await renderWithRoutes(routes);
    await checkUrl(START_URL);
    routes[START_URL] = createPage('After');

    await pressButton('Re-check');

    expect(screen.getByText('After')).toBeOnTheScreen();
  });

  it('keeps the saved result when offline', async () => {
    const { phone } = await renderWithRoutes(TIPS_ROUTES);
    await checkUrl(TIPS_URL);
    act(() => phone.setIsOnline(false));

    await pressButton('Re-check');

    expect(screen.getByText('No internet connection.')).toBeOnTheScreen();
    expect(screen.getByText('Tips')).toBeOnTheScreen();
  });
});

describe('a dangerous link', () => {
  const DANGEROUS_URL = 'http://paypa1.example/';

  it.each([
    ['Open anyway', [[DANGEROUS_URL]]],
    ['Don’t open', []],
  ])('after %s opens %j', async (answer, expectedCalls) => {
    const { phone } = await checkRedirectTo(DANGEROUS_URL);

    await pressButton('Open in browser');
    await pressButton(answer);

    expect(phone.services.openUrl.mock.calls).toEqual(expectedCalls);
  });

  it('collapses the warnings beyond two until they are asked for', async () => {
    await checkRedirectTo(DANGEROUS_URL);
    expect(screen.queryByText('Final page isn’t secure')).toBeNull();

    await pressButton('2 more warnings');

    expect(screen.getByText('Final page isn’t secure')).toBeOnTheScreen();
  });
});

describe('a failed check', () => {
  it('shows the error and where it stopped, never "No warning signs"', async () => {
    await checkRedirectTo('https://gone.site.example/', { errorCode: 'DNS_FAIL' });

    expect(screen.getByText('This address doesn’t exist.')).toBeOnTheScreen();
    expect(screen.getByText('Stopped at')).toBeOnTheScreen();
    expect(screen.getByText('gone.site.example')).toBeOnTheScreen();
    expect(screen.queryByText('No warning signs')).toBeNull();
  });

  it('shows Danger for a bad certificate', async () => {
    await checkRedirectTo('https://bad.site.example/', { errorCode: 'TLS_ERROR' });

    expect(screen.getByRole('heading', { name: 'Danger' })).toBeOnTheScreen();
  });

  it('retries with GET after a HEAD timeout', async () => {
    await checkRedirectTo('https://site.example/a', ({ method }) =>
      method === 'HEAD' ? { hangs: true } : createPage('Answers GET'),
    );
    await advanceTimers(8000);

    await pressButton('Retry');

    expect(screen.getByText('Answers GET')).toBeOnTheScreen();
  });
});

describe('a blocked request', () => {
  const TOKEN_PATH = '/verify?token=9f8e7d6c5b4a39281706f5e4';

  it('shows the connection as not checked', async () => {
    await checkRedirectTo(`https://site.example${TOKEN_PATH}`);

    expect(screen.getByText('Stopped at')).toBeOnTheScreen();
    expect(screen.getByText('Secure: not checked')).toBeOnTheScreen();
  });

  it('is made after Check anyway', async () => {
    await checkRedirectTo(`https://site.example${TOKEN_PATH}`);

    await pressButton('Check anyway');

    expect(screen.getByText('Target')).toBeOnTheScreen();
  });

  it('needs Check anyway once for each rule that it breaks', async () => {
    await checkRedirectTo(`https://localhost${TOKEN_PATH}`);

    await pressButton('Check anyway');
    await pressButton('Check anyway');

    expect(screen.getByText('Target')).toBeOnTheScreen();
  });

  it.each(['javascript:alert(1)', 'tel:123'])('offers no way to open or copy %s', async (url) => {
    await checkRedirectTo(url);

    expect(screen.queryByRole('button', { name: /^(Open|Copy|Share|Make)/ })).toBeNull();
  });

  it('shows the web fallback of an app link', async () => {
    await checkRedirectTo(
      'intent://a#Intent;scheme=b;S.browser_fallback_url=https%3A%2F%2Fweb.example%2F;end',
    );

    expect(screen.getByText('https://web.example/')).toBeOnTheScreen();
  });
});
