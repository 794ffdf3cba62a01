import { SAMPLE_LINKS } from '../dev/fixtures/sampleLinks';
import { RELAY_PATH } from '../dev/preview/relayProtocol';
import { checkUrl, openTab, pressButton } from './support/actions';
import { generateCode } from './support/qrActions';
import { startPreview } from './support/startPreview';

/** The preview's own page, scripts, fonts and WebAssembly, which a phone has in its bundle. */
const BUNDLE_PATH = /^\/(?:$|_expo\/|assets\/)/;

let preview;
let requests;

async function useEveryFeature(page) {
  await page.goto('/');
  await checkUrl(page, SAMPLE_LINKS.wrapper.url);
  await pressButton(page, 'Copy clean link');
  await pressButton(page, 'Share clean link');
  await pressButton(page, 'Make QR code');
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'QR');
  await generateCode(page, { password: 'secret-password' });
  await pressButton(page, 'Back');

  await openTab(page, 'Blog');
  await page.getByRole('searchbox').fill('fake');
  await page.getByRole('button', { name: 'Three signs a link is fake' }).click();
  await page.getByRole('link', { name: 'go.example/verify' }).click();

  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Auto-clean links on copy' }).click();
  await pressButton(page, 'Delete all local data');
  await pressButton(page, 'Delete everything');
  await page.getByText('All local data deleted').waitFor();
}

beforeAll(async () => {
  preview = await startPreview();
  const page = await preview.createPage();
  const allRequests = [];
  page.context().on('request', (request) => allRequests.push(request));
  await useEveryFeature(page);

  const { origin } = new URL(page.url());
  requests = allRequests
    .map((request) => ({ request, target: request.url().replace(origin, '') }))
    .filter(({ target }) => !BUNDLE_PATH.test(target));
});

afterAll(() => preview.close());

it('requests only the checked link’s hops and the two blog routes', () => {
  const targets = requests.map(({ request, target }) =>
    target === RELAY_PATH ? request.postDataJSON().url : target,
  );

  expect(new Set(targets)).toEqual(
    new Set([
      '/posts',
      '/posts/ids',
      'https://go.tips.example/start',
      'https://tips.example/tips',
      'https://www.tips.example/tips',
    ]),
  );
});

it('sends the blog no body, cookie or credential', async () => {
  const blogRequests = requests.filter(({ target }) => target !== RELAY_PATH);

  expect(blogRequests).toHaveLength(2);
  for (const { request } of blogRequests) {
    expect(request.postData()).toBeNull();
    expect(await request.headerValue('cookie')).toBeNull();
    expect(await request.headerValue('authorization')).toBeNull();
  }
});
