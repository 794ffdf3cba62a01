import { checkRoutes } from '../../../test/support/checkRoutes';
import { createPage, createRedirect } from '../../../test/support/fakeFetch';

const A = 'https://www.example.org/a';
const B = 'https://www.example.org/b';

/** Returns the Cookie header that `nextUrl` receives after `A` has sent `setCookie`. */
async function getCookieHeader(setCookie: string | string[], nextUrl = B) {
  const { requests } = await checkRoutes(A, {
    [A]: { status: 302, headers: { location: nextUrl, 'set-cookie': setCookie } },
  });
  return requests[1].headers.Cookie;
}

it('passes a cookie test that returns to the first URL', async () => {
  const { check } = await checkRoutes(A, {
    [A]: ({ headers }) => (headers.Cookie === 'seen=1' ? createPage('A') : createRedirect(B)),
    [B]: { status: 302, headers: { location: A, 'set-cookie': 'seen=1' } },
  });
  expect(check).toMatchObject({ status: 'done', redirectCount: 2, warnings: [] });
});

it('keeps no cookie for the next check', async () => {
  const routes = { [A]: { headers: { 'set-cookie': 'a=1' } } };
  await checkRoutes(A, routes);
  expect((await checkRoutes(A, routes)).requests[0].headers.Cookie).toBeUndefined();
});

it.each([
  ['separate lines', ['a=1', 'b=2'], 'a=1; b=2'],
  ['lines joined by iOS', 'a=1; Expires=Fri, 01 Jan 2100 00:00:00 GMT, b=2; Path=/', 'a=1; b=2'],
  ['a value with a comma', 'a=x=1,y=2', 'a=x=1,y=2'],
])('sends the cookies of %s', async (_description, setCookie, expectedHeader) => {
  expect(await getCookieHeader(setCookie)).toBe(expectedHeader);
});

it('sends a domain cookie to a sibling host', async () => {
  expect(await getCookieHeader('a=1; Domain=example.org', 'https://shop.example.org/')).toBe('a=1');
});

it.each([
  ['another site', 'a=1', 'https://other.example/'],
  ['a sibling host', 'a=1', 'https://shop.example.org/'],
  ['a domain that did not set it', 'a=1; Domain=other.example', 'https://other.example/'],
  ['a public suffix', 'a=1; Domain=org', 'https://other.org/'],
  ['another path', 'a=1; Path=/private', B],
  ['http, if it is Secure', 'a=1; Secure', 'http://www.example.org/b'],
])('sends no cookie to %s', async (_description, setCookie, nextUrl) => {
  expect(await getCookieHeader(setCookie, nextUrl)).toBeUndefined();
});

it.each([
  ['has expired', 'a=1; Max-Age=0'],
  ['has a line break', 'a=1\r\nX-Injected: 1'],
  ['is not ASCII', 'a=é'],
  ['is over 4,096 bytes', `a=${'1'.repeat(4096)}`],
])('drops a cookie that %s', async (_description, setCookie) => {
  expect(await getCookieHeader(setCookie)).toBeUndefined();
});

it('keeps at most 100 cookies of one response', async () => {
  const setCookie = Array.from({ length: 101 }, (_, index) => `a${index}=1`);
  expect((await getCookieHeader(setCookie)).split('; ')).toHaveLength(100);
});
