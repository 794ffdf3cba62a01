import type { Page } from 'playwright-core';

import {
  fillField,
  fillQrForm,
  generateCode,
  openExportSheet,
  type QrInput,
  selectType,
} from '../support/qrActions';
import { pressButton, scrollBy } from '../support/actions';
import type { Scenes } from './scene';

type SampleCode = { day: string; label: string; input: QrInput };

const HOME_WIFI_INPUT = { password: 'orchard-lamp-7', ssid: 'Maple House' };
const HOME_WIFI = { day: '2026-03-11', label: 'Home Wi-Fi', input: HOME_WIFI_INPUT };
const MENU = { day: '2026-03-12', label: 'Café menu', input: { url: 'menu.example/spring' } };

const SAMPLE_CODES: SampleCode[] = [
  { day: '2026-02-03', label: 'Book club sign-up', input: { url: 'books.example/join' } },
  { day: '2026-02-14', label: 'Luggage tag', input: { text: 'If found, hand in at the desk.' } },
  { day: '2026-02-21', label: 'Guest Wi-Fi', input: { password: 'welcome-in', ssid: 'Guest' } },
  { day: '2026-03-02', label: 'My portfolio', input: { url: 'portfolio.example/work' } },
  { day: '2026-03-08', label: 'Door note', input: { text: 'Please leave parcels next door.' } },
  HOME_WIFI,
  MENU,
];

const LONG_TEXT = 'Water the plants on the balcony twice a week. '.repeat(21);

const UNLABELLED_CODES: SampleCode[] = [
  { text: LONG_TEXT },
  { text: 'مرحبا بكم في منزلنا، يرجى ترك الطرود عند الباب' },
  { password: 'orchard-lamp-7' },
  { password: '', ssid: 'Library', switches: ['No password'] },
  { url: `menu.example/${'seasonal-specials/'.repeat(8)}` },
].map((input) => ({ day: '2026-03-12', label: '', input }));

async function openCode(page: Page, { day, label, input }: SampleCode): Promise<void> {
  await page.clock.setSystemTime(`${day}T09:41:00`);
  await generateCode(page, input);
  await fillField(page, 'Label', label);
  await page.getByLabel('Label', { exact: true }).blur();
}

async function openDetail(page: Page, code: SampleCode): Promise<void> {
  await page.goto('/qr');
  await openCode(page, code);
}

async function openList(page: Page, codes: SampleCode[]): Promise<void> {
  await page.goto('/qr');
  for (const code of codes) {
    await openCode(page, code);
    await pressButton(page, 'Back');
  }
  // Relative dates follow the moved clock after a restart.
  await page.reload();
  await page.getByText('Saved codes').waitFor();
}

async function submitInput(page: Page, input: QrInput): Promise<void> {
  await page.goto('/qr');
  await fillQrForm(page, input);
  await pressButton(page, 'Generate');
}

async function searchCodes(page: Page, query: string): Promise<void> {
  await openList(page, [...SAMPLE_CODES, ...UNLABELLED_CODES.slice(0, 1)]);
  await fillField(page, 'Search saved codes', query);
}

export const QR_SCENES: Scenes = {
  async 'qr-empty'(page) {
    await page.goto('/qr');
    await selectType(page, 'Text');
  },
  async 'qr-website'(page) {
    await openList(page, SAMPLE_CODES);
    await fillQrForm(page, { url: 'https://menu.example/summer' });
  },
  async 'qr-password'(page) {
    await openList(page, SAMPLE_CODES);
    await fillQrForm(page, HOME_WIFI_INPUT);
    await page.getByLabel('Password', { exact: true }).focus();
  },
  async 'qr-saved-list'(page) {
    await openList(page, SAMPLE_CODES);
    await page.getByText('Book club sign-up').waitFor();
    await scrollBy(page, 1000);
  },
  'qr-detail': (page) => openDetail(page, MENU),
  'qr-detail-password': (page) => openDetail(page, HOME_WIFI),
  async 'qr-action-sheet'(page) {
    await openDetail(page, HOME_WIFI);
    await openExportSheet(page);
  },

  'qr-invalid-address': (page) => submitInput(page, { url: 'summer menu' }),
  'qr-too-many-bytes': (page) => submitInput(page, { text: '漢'.repeat(800) }),
  'qr-missing-password': (page) => submitInput(page, { password: '', ssid: 'Maple House' }),
  async 'qr-wifi-options'(page) {
    await page.goto('/qr');
    await fillQrForm(page, {
      password: '',
      ssid: 'Guest',
      switches: ['Hidden network', 'No password'],
    });
  },
  async 'qr-unlabelled-list'(page) {
    await openList(page, UNLABELLED_CODES);
    await scrollBy(page, 1000);
  },
  'qr-search': (page) => searchCodes(page, 'wifi'),
  'qr-no-results': (page) => searchCodes(page, 'garage'),
  async 'qr-swipe-delete'(page) {
    await openList(page, [HOME_WIFI, MENU]);
    await page.getByRole('button', { name: /^Delete Café menu/ }).scrollIntoViewIfNeeded();
  },
  async 'qr-undo'(page) {
    await openList(page, [HOME_WIFI, MENU]);
    await page.getByRole('button', { name: /^Delete Café menu/ }).click();
    await page.getByText('Code deleted').waitFor();
  },
  async 'qr-save-failed'(page) {
    await page.goto('/qr');
    await fillQrForm(page, MENU.input);
    // The preview's SQLite runs in a worker.
    await page.evaluate('Worker.prototype.postMessage = () => { throw new Error("disk full"); }');
    await pressButton(page, 'Generate');
  },
  async 'qr-export-failed'(page) {
    await openDetail(page, MENU);
    await page.evaluate('HTMLCanvasElement.prototype.toDataURL = () => ""');
    await pressButton(page, 'Share');
  },
  'qr-detail-long-text': (page) =>
    openDetail(page, { ...MENU, label: '', input: { text: LONG_TEXT } }),
  async 'qr-detail-password-shown'(page) {
    const input = { ...HOME_WIFI_INPUT, switches: ['Hidden network'] };
    await openDetail(page, { ...HOME_WIFI, input });
    await pressButton(page, 'Show password');
  },
  async 'qr-replace-confirmation'(page) {
    await openList(page, [MENU]);
    await fillQrForm(page, { url: 'menu.example/summer' });
    await page.getByRole('button', { name: /^Café menu/ }).click();
    await pressButton(page, 'Generate again');
  },
  async 'qr-deleted-record'(page) {
    await page.goto('/codes/deleted');
    await page.getByText('This code was deleted').waitFor();
  },
};
