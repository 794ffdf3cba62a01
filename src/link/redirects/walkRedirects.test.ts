import { checkRoutes } from '../../../test/support/checkRoutes';
import { createPage, createRedirect } from '../../../test/support/fakeFetch';
import type { Hop } from '../types';

const A = 'https://example.org/a';
const B = 'https://example.org/b';
const C = 'https://example.org/c';

it('records how each hop redirects', async () => {
  const { check } = await checkRoutes(`https://www.google.com/url?q=${A}`, {
    [A]: createRedirect(B),
    [B]: { headers: { refresh: '0; url=/c' } },
    [C]: { body: '<script>location = "/d"</script>' },
    'https://example.org/d': createPage('D'),
  });
  expect(check.hops.map(({ redirectType, statusCode }) => [redirectType, statusCode])).toEqual([
    ['wrapper', null],
    ['http', 302],
    ['refresh', 200],
    ['script', 200],
    [null, 200],
  ]);
});

it('reports the finished hops and the pending one before each request', async () => {
  const onProgress = jest.fn();
  await checkRoutes(A, { [A]: createRedirect(B), [B]: {} }, { onProgress });
  const statusCodes = onProgress.mock.calls.map(([hops]) => hops.map((hop: Hop) => hop.statusCode));
  expect(statusCodes).toEqual([[null], [302, null]]);
});

it('fails on a 3xx without a usable Location', async () => {
  const { check } = await checkRoutes(A, { [A]: { status: 302 } });
  expect(check).toMatchObject({
    errorCode: 'HTTP_ERROR',
    hops: [{ statusCode: 302, location: null }],
  });
});

it('warns when a script computes the next address', async () => {
  const { warningCodes } = await checkRoutes(A, { [A]: { body: '<script>location = a</script>' } });
  expect(warningCodes).toEqual(['UNCONFIRMED_DESTINATION']);
});

describe('the hop limit', () => {
  it('fails with LOOP when the tenth hop redirects', async () => {
    const { check, warningCodes } = await checkRoutes(A, { [A]: createRedirect(A) });
    expect([check.errorCode, check.hops.length, warningCodes]).toEqual([
      'HTTP_ERROR',
      10,
      ['LOOP'],
    ]);
  });

  it('accepts a destination at the tenth hop', async () => {
    let requestCount = 0;
    const route = () => (++requestCount < 10 ? createRedirect(A) : createPage('End'));
    const { check } = await checkRoutes(A, { [A]: route });
    expect(check).toMatchObject({ status: 'done', redirectCount: 9 });
  });
});

describe('wrappers', () => {
  it('requests only the target of nested wrappers', async () => {
    const googleUrl = `https://www.google.com/url?q=${encodeURIComponent(A)}`;
    const inputUrl = `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(googleUrl)}`;
    const { requestLines } = await checkRoutes(inputUrl, { [A]: {} });
    expect(requestLines).toEqual([`HEAD ${A}`, `GET ${A}`]);
  });

  it('requests a wrapper with two different targets', async () => {
    const inputUrl = `https://www.google.com/url?q=${A}&url=${B}`;
    expect((await checkRoutes(inputUrl, {})).requestLines).toEqual([`HEAD ${inputUrl}`]);
  });
});

describe('blocked URLs', () => {
  const SINGLE_USE_URL = 'https://example.org/verify?token=9f8e7d6c5b4a39281706f5e4';
  const cases = [
    [SINGLE_USE_URL, 'SINGLE_USE_LINK'],
    ['https://192.168.0.1/', 'PRIVATE_ADDRESS'],
    ['tel:5550100', 'APP_SCHEME'],
    ['javascript:alert(1)', 'UNSAFE_SCHEME'],
  ];

  it.each(cases)('ends on %s with %s', async (finalUrl, blockingWarningCode) => {
    const { check } = await checkRoutes(A, { [A]: createRedirect(finalUrl) });
    expect(check).toMatchObject({ status: 'done', finalUrl, blockingWarningCode, isSecure: false });
  });

  it.each(cases)('does not request %s', async (blockedUrl) => {
    const { requestLines } = await checkRoutes(A, { [A]: createRedirect(blockedUrl) });
    expect(requestLines).toEqual([`HEAD ${A}`]);
  });

  it('requests a URL whose code the user has allowed', async () => {
    const routes = { [SINGLE_USE_URL]: createPage('Confirmed') };
    const { check } = await checkRoutes(SINGLE_USE_URL, routes, {
      allowedWarningCodes: ['SINGLE_USE_LINK'],
    });
    expect(check).toMatchObject({ pageTitle: 'Confirmed', blockingWarningCode: null });
  });

  it('still blocks a URL with another code', async () => {
    const routes = { [SINGLE_USE_URL]: createRedirect('https://192.168.0.1/') };
    const { check } = await checkRoutes(SINGLE_USE_URL, routes, {
      allowedWarningCodes: ['SINGLE_USE_LINK'],
    });
    expect(check.blockingWarningCode).toBe('PRIVATE_ADDRESS');
  });
});
