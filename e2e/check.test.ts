import { SAMPLE_LINKS } from '../dev/fixtures/sampleLinks';
import { checkUrl, pressButton } from './support/actions';
import { startPreview } from './support/startPreview';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});

afterAll(() => preview.close());

async function openApp(path = '/') {
  const page = await preview.createPage();
  await page.goto(path);
  return page;
}

it('checks a link that redirects twice over HTTPS', async () => {
  const page = await openApp();

  await checkUrl(page, SAMPLE_LINKS.ok.url);

  await page.getByRole('heading', { name: 'No warning signs' }).waitFor();
  const destinationCard = page.getByText('Goes to').locator('../..');
  expect(await destinationCard.innerText()).toMatch(
    /tips\.example\s+Tips\s+2 redirects\s+Secure: yes/,
  );
});

it('keeps the history across a reload', async () => {
  const page = await openApp();
  await checkUrl(page, SAMPLE_LINKS.ok.url);

  await page.goto('/');

  const row = page.getByRole('button', { name: /^tips\.example/ });
  expect(await row.getAttribute('aria-label')).toContain(SAMPLE_LINKS.ok.url);
});

it('copies the cleaned link to the clipboard', async () => {
  const page = await openApp();
  await checkUrl(page, SAMPLE_LINKS.trackers.url);

  await pressButton(page, 'Copy clean link');

  await page.getByText('Clean link copied · 3 trackers removed').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^https:\/\/[^?]+$/);
});

it('prefills shared text', async () => {
  const page = await openApp(`/?shared=${encodeURIComponent(SAMPLE_LINKS.ok.url)}`);

  await page.getByRole('button', { name: 'Clear text' }).waitFor();

  expect(await page.getByLabel('Link to check').inputValue()).toBe(SAMPLE_LINKS.ok.url);
});
