import type { Page } from 'playwright-core';

import { pressButton } from './actions';

/** What a user enters in the QR form. */
export type QrInput =
  { url: string } | { text: string } | { password: string; ssid?: string; switches?: string[] };

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
}

export async function selectType(page: Page, name: 'Website' | 'Password' | 'Text'): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

export async function fillQrForm(page: Page, input: QrInput): Promise<void> {
  if ('url' in input) {
    await selectType(page, 'Website');
    await fillField(page, 'Website address', input.url);
  } else if ('text' in input) {
    await selectType(page, 'Text');
    await fillField(page, 'Text', input.text);
  } else {
    await selectType(page, 'Password');
    await fillField(page, 'Password', input.password);
    await fillField(page, 'Wi-Fi network name', input.ssid ?? '');
    for (const name of input.switches ?? []) await page.getByRole('switch', { name }).click();
  }
}

/** Generates a code from the QR tab and waits for its detail screen. */
export async function generateCode(page: Page, input: QrInput): Promise<void> {
  await fillQrForm(page, input);
  await pressButton(page, 'Generate');
  await page.getByRole('button', { name: 'Generate again' }).waitFor();
}

export async function openExportSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'QR code', exact: true }).click({ delay: 700 });
}
