import { fillQrForm, generateCode } from './support/qrActions';
import { pressButton } from './support/actions';
import { startPreview } from './support/startPreview';

let preview;
let page;

beforeAll(async () => {
  preview = await startPreview();
});

afterAll(() => preview.close());

beforeEach(async () => {
  page = await preview.createPage({ viewport: { width: 320, height: 568 } });
  await page.goto('/qr');
});

afterEach(() => page.context().close());

/** Waits until the top of `locator` is below the compact title bar. */
async function expectBelowTitleBar(locator) {
  const element = await locator.elementHandle();
  const isBelow = (target) => target.getBoundingClientRect().top >= 44;
  expect(await (await page.waitForFunction(isBelow, element)).jsonValue()).toBe(true);
}

it('says what is missing when the disabled Generate button is pressed', async () => {
  await page.getByRole('button', { name: 'Generate' }).click({ force: true });

  expect(await page.getByText(/^Enter /).textContent()).toBe('Enter a website address.');
});

it('scrolls back to the field that has an error', async () => {
  await fillQrForm(page, { password: '', ssid: 'Maple House' });

  await pressButton(page, 'Generate');

  await expectBelowTitleBar(page.getByRole('radiogroup'));
});

it('scrolls back to the form for Generate again', async () => {
  for (const text of ['first', 'second', 'third', 'fourth']) {
    await generateCode(page, { text });
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'first, Text, Today');

  await pressButton(page, 'Generate again');

  await expectBelowTitleBar(page.getByRole('radiogroup'));
});
