import fc from 'fast-check';

import { checkRoutes } from '../../test/support/checkRoutes';
import { createPage, createRedirect } from '../../test/support/fakeFetch';

const A = 'https://example.org/a';
const B = 'https://example.org/b';

it('describes a finished check', async () => {
  const finalUrl = `${B}?id=5&utm_source=x`;
  const { check } = await checkRoutes(
    A,
    { [A]: createRedirect(finalUrl, 301), [finalUrl]: createPage('Tips') },
    { createId: () => 'id-1', getCurrentTime: () => new Date('2026-03-02T09:00:00Z') },
  );
  expect(check).toEqual({
    id: 'id-1',
    inputUrl: A,
    finalUrl,
    hops: [
      { index: 0, url: A, statusCode: 301, location: finalUrl, redirectType: 'http' },
      { index: 1, url: finalUrl, statusCode: 200, location: null, redirectType: null },
    ],
    redirectCount: 1,
    isSecure: true,
    pageTitle: 'Tips',
    warnings: [],
    safetyLevel: 'ok',
    cleanedUrl: `${B}?id=5`,
    removedParams: ['utm_source'],
    isSignedUrl: false,
    isSignInRequired: false,
    blockingWarningCode: null,
    allowedWarningCodes: [],
    status: 'done',
    errorCode: null,
    durationMs: expect.any(Number),
    createdAt: '2026-03-02T09:00:00.000Z',
  });
});

it('is not secure when the final URL is http', async () => {
  const { check } = await checkRoutes('http://example.org/', { 'http://example.org/': {} });
  expect(check).toMatchObject({ status: 'done', isSecure: false });
});

describe('a failed check', () => {
  const inputUrl = `${A}?fbclid=1`;
  const routes = { [inputUrl]: createRedirect('https://192.0.2.1/?gclid=2') };

  it('keeps the hops and has no final URL', async () => {
    const { check } = await checkRoutes(inputUrl, routes);
    expect(check).toMatchObject({
      status: 'failed',
      errorCode: 'DNS_FAIL',
      finalUrl: null,
      isSecure: false,
      hops: [{ statusCode: 302 }, { url: 'https://192.0.2.1/?gclid=2', statusCode: null }],
    });
  });

  it('still judges the last host', async () => {
    expect((await checkRoutes(inputUrl, routes)).warningCodes).toContain('IP_HOST');
  });

  it('cleans the input', async () => {
    expect((await checkRoutes(inputUrl, routes)).check.cleanedUrl).toBe(A);
  });
});

it('rates a certificate failure as danger', async () => {
  const { check } = await checkRoutes(A, { [A]: { errorCode: 'TLS_ERROR' } });
  expect(check).toMatchObject({
    errorCode: 'TLS_ERROR',
    safetyLevel: 'danger',
    warnings: [{ code: 'BAD_CERT' }],
  });
});

it('gives a result for any Location, Refresh, cookie and page', async () => {
  const fragment = fc.constantFrom(
    ...'https:// http: // / example.org .example .local co.uk @ : [ ] % # ? = ; , . xn-- intent: login?next=/a 0;url= Domain= Path= Max-Age='.split(
      ' ',
    ),
  );
  const text = fc.string({
    unit: fc.oneof(fragment, fragment, fc.string({ unit: 'binary', maxLength: 2 })),
  });
  const reply = fc.record({
    status: fc.constantFrom(200, 302, 304, 404),
    headers: fc.record({ location: text, refresh: text, 'set-cookie': text }),
    body: text,
  });
  await fc.assert(
    fc.asyncProperty(reply, async (route) => {
      const routesForAnyUrl = new Proxy({}, { get: () => route });
      const { check } = await checkRoutes(A, routesForAnyUrl);
      expect(check.hops.length).toBeLessThanOrEqual(10);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each(['tough-cookie', 'htmlparser2', '@exodus/bytes/encoding.js'])(
  'does not load %s on import',
  (packageName) => {
    const loadPackage = jest.fn(() => ({}));
    jest.isolateModules(() => {
      jest.doMock(packageName, loadPackage);
      jest.requireActual('./checkLink');
      jest.dontMock(packageName);
    });
    expect(loadPackage).not.toHaveBeenCalled();
  },
);
