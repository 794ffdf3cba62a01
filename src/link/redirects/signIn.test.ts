import { checkRoutes } from '../../../test/support/checkRoutes';
import { createPage, createRedirect } from '../../../test/support/fakeFetch';

const DOCUMENT_URL = 'https://docs.example.org/d/1';
const ENCODED_URL = encodeURIComponent(DOCUMENT_URL);
const SIGN_IN_URL = `https://accounts.example.org/ServiceLogin?continue=${ENCODED_URL}`;

/** Checks a chain in which `DOCUMENT_URL` and each of `urls` redirects to the next. */
async function checkChain(...urls: string[]) {
  const chain = [DOCUMENT_URL, ...urls];
  const entries = chain.map((url, index) => [
    url,
    index < urls.length ? createRedirect(urls[index]) : createPage('End'),
  ]);
  return (await checkRoutes(DOCUMENT_URL, Object.fromEntries(entries))).check;
}

it.each([
  SIGN_IN_URL,
  `https://consent.example.org/m?gl=DE&continue=${ENCODED_URL}%3Fcbrd%3D1`,
  'https://docs.example.org/users/sign_in?next=%2Fd%2F1',
  `https://sso.other.example/?service=${DOCUMENT_URL}`,
])('ends on %s and cleans the earlier hop', async (finalUrl) => {
  expect(await checkChain(finalUrl)).toMatchObject({
    finalUrl,
    isSignInRequired: true,
    cleanedUrl: DOCUMENT_URL,
  });
});

it.each([
  'https://docs.example.org/login',
  'https://docs.example.org/login?next=%2Fhome',
  `https://docs.example.org/blog-index?from=${ENCODED_URL}`,
  `https://docs.example.org/authors?from=${ENCODED_URL}`,
])('treats %s as an ordinary destination', async (finalUrl) => {
  expect(await checkChain(finalUrl)).toMatchObject({
    isSignInRequired: false,
    cleanedUrl: finalUrl,
  });
});

it('skips the further sign-in steps of the same site', async () => {
  const check = await checkChain(SIGN_IN_URL, 'https://accounts.example.org/v3/signin');
  expect(check).toMatchObject({ finalUrl: SIGN_IN_URL, isSignInRequired: true });
});

it('follows a handover to an identity provider', async () => {
  const providerUrl = 'https://login.provider.example/authorize?client=1';
  expect(await checkChain(SIGN_IN_URL, providerUrl)).toMatchObject({
    finalUrl: providerUrl,
    isSignInRequired: true,
    cleanedUrl: DOCUMENT_URL,
  });
});

it('follows a sign-in address that leads to an ordinary page', async () => {
  expect(await checkChain(SIGN_IN_URL, 'https://other.example/prize')).toMatchObject({
    finalUrl: 'https://other.example/prize',
    isSignInRequired: false,
  });
});
