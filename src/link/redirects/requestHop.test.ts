import { checkRoutes } from '../../../test/support/checkRoutes';
import { createPage, createRedirect, type FakeRoute } from '../../../test/support/fakeFetch';

const A = 'https://example.org/a';
const B = 'https://example.org/b';

type Reply = Exclude<FakeRoute, (request: never) => unknown>;

function routeByMethod(head: Reply, get: Reply): FakeRoute {
  return ({ method }) => (method === 'HEAD' ? head : get);
}

it('uses HEAD for a redirect, and HEAD then GET for the destination', async () => {
  const { requestLines } = await checkRoutes(A, { [A]: createRedirect(B), [B]: createPage('B') });
  expect(requestLines).toEqual([`HEAD ${A}`, `HEAD ${B}`, `GET ${B}`]);
});

it.each<Reply>([
  { status: 200 },
  { status: 302 },
  { status: 404 },
  { status: 405 },
  { status: 500 },
  { errorCode: 'HTTP_ERROR' },
])('follows the redirect of GET after HEAD gives %j', async (head) => {
  const { check } = await checkRoutes(A, { [A]: routeByMethod(head, createRedirect(B)), [B]: {} });
  expect(check.finalUrl).toBe(B);
});

it.each(['TIMEOUT', 'DNS_FAIL', 'TLS_ERROR', 'OFFLINE'] as const)(
  'makes no GET after HEAD fails with %s',
  async (errorCode) => {
    const { check, requestLines } = await checkRoutes(A, { [A]: { errorCode } });
    expect([check.errorCode, requestLines]).toEqual([errorCode, [`HEAD ${A}`]]);
  },
);

it.each(['TIMEOUT', 'HTTP_ERROR'] as const)(
  'is done and unconfirmed when GET fails with %s after a successful HEAD',
  async (errorCode) => {
    const { check } = await checkRoutes(A, { [A]: routeByMethod({}, { errorCode }) });
    expect(check).toMatchObject({
      status: 'done',
      hops: [{ statusCode: 200 }],
      warnings: [{ code: 'UNCONFIRMED_DESTINATION' }],
    });
  },
);

it('fails when GET fails after a refused HEAD', async () => {
  const route = routeByMethod({ status: 405 }, { errorCode: 'HTTP_ERROR' });
  expect((await checkRoutes(A, { [A]: route })).check.errorCode).toBe('HTTP_ERROR');
});

it('fails when GET meets a bad certificate after a successful HEAD', async () => {
  const route = routeByMethod({}, { errorCode: 'TLS_ERROR' });
  expect((await checkRoutes(A, { [A]: route })).check.errorCode).toBe('TLS_ERROR');
});

it('uses only GET with shouldSkipHead', async () => {
  const routes = { [A]: createRedirect(B), [B]: {} };
  const { requestLines } = await checkRoutes(A, routes, { shouldSkipHead: true });
  expect(requestLines).toEqual([`GET ${A}`, `GET ${B}`]);
});

it('sees the warning page that Bitly shows to GET alone', async () => {
  const warningUrl = 'https://bitly.com/a/warning?hash=AbC';
  const { warningCodes } = await checkRoutes('https://bit.ly/AbC', {
    'https://bit.ly/AbC': routeByMethod(createRedirect(A, 301), createRedirect(warningUrl)),
    [warningUrl]: createPage('Warning'),
  });
  expect(warningCodes).toContain('SHORTENER_WARNING');
});

it('has no title for a response that is not HTML', async () => {
  const route = { headers: { 'content-type': 'text/plain' }, body: '<title>A</title>' };
  expect((await checkRoutes(A, { [A]: route })).check.pageTitle).toBeNull();
});
