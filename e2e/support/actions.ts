import type { Locator, Page } from 'playwright-core';

export async function pressButton(scope: Page | Locator, name: string): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: 'Check' | 'QR' | 'Blog'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pasteText(page: Page, text: string): Promise<void> {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await pressButton(page, 'Paste');
}

/** Checks `url` from the Check tab and waits for its result screen. */
export async function checkUrl(page: Page, url: string): Promise<void> {
  await pasteText(page, url);
  await pressButton(page, 'Check');
  await page.waitForURL('**/checks/*');
}

/** Scrolls the view under the centre of the screen. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, distance);
}
