import { checkRoutes } from '../../../../test/support/checkRoutes';
import { createPage, createRedirect } from '../../../../test/support/fakeFetch';
import { describeHops } from './describeHops';

const PAGE_URL = 'https://site.example/';

async function getCaptions(inputUrl, routes) {
  const { check } = await checkRoutes(inputUrl, { [PAGE_URL]: createPage('Site'), ...routes });
  return describeHops(check.hops, check).map(({ caption }) => caption);
}

const wrapUrl = (url) =>
  `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(url)}`;

it('labels a known shortener', async () => {
  const captions = await getCaptions('https://bit.ly/AbC', {
    'https://bit.ly/AbC': createRedirect(PAGE_URL),
  });

  expect(captions).toEqual(['Your link · known shortener', 'Destination']);
});

it('names a wrapper', async () => {
  expect(await getCaptions(wrapUrl(PAGE_URL), {})).toEqual([
    'Outlook Safe Links · unwrapped',
    'Destination',
  ]);
});

it('marks a downgrade that passes through a wrapper', async () => {
  const [caption] = await getCaptions('https://go.example/', {
    'https://go.example/': createRedirect(wrapUrl('http://site.example/')),
  });

  expect(caption).toBe('Drops to http');
});

it.each([
  ['https://gone.example/', 'Address not found'],
  ['tel:123', 'Not contacted'],
  ['https://go.example/', 'Still redirecting'],
])('describes the last hop of a redirect to %s as "%s"', async (targetUrl, expectedCaption) => {
  const captions = await getCaptions('https://go.example/', {
    'https://go.example/': createRedirect(targetUrl),
  });

  expect(captions.at(-1)).toBe(expectedCaption);
});
