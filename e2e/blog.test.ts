import { pressButton } from './support/actions';
import { startPreview } from './support/startPreview';

const TITLE = 'Three signs a link is fake';

let preview;
let page;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview?.close());

beforeEach(async () => {
  page = await preview.createPage();
  await page.goto('/blog');
  await page.getByText(TITLE).waitFor();
});
afterEach(() => page.context().close());

it('finds a post and opens its link in the checker', async () => {
  await page.getByRole('searchbox').fill('FAKE signs');
  await pressButton(page, `${TITLE}, unread`);
  await page.getByRole('link', { name: 'go.example/verify' }).click();
  await page.waitForURL((url) => url.pathname === '/');

  expect(await page.getByRole('textbox').inputValue()).toBe('https://go.example/verify');
});

it('keeps the posts and their read state across a restart without the server', async () => {
  await pressButton(page, `${TITLE}, unread`);
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: TITLE, exact: true }).waitFor();

  await page.route(
    ({ pathname }) => pathname.startsWith('/posts'),
    (route) => route.abort(),
  );
  await page.reload();

  const card = page.getByRole('button', { name: TITLE });
  expect(await card.getAttribute('aria-label')).toBe(TITLE);
});
