import type { Page } from 'playwright-core';

import { SAMPLE_LINKS } from '../../dev/fixtures/sampleLinks';
import { checkUrl, pasteText, pressButton, scrollBy } from '../support/actions';
import { holdToasts } from './holdToasts';
import type { Scenes } from './scene';

type SampleName = keyof typeof SAMPLE_LINKS;

const TRACKED_URL = 'https://example.org/a?id=5&utm_source=x&fbclid=y#top';
const MESSAGE =
  'Your parcel is on hold. Pick a new delivery day at go.example/parcel or see where it is now ' +
  'at track.parcel.example/8841. To stop these texts, visit optout.example/stop';

const HISTORY: [SampleName, checkedAt: string][] = [
  ['signed', '2026-03-08T10:00'],
  ['dnsFailure', '2026-03-09T10:00'],
  ['ok', '2026-03-11T10:00'],
  ['caution', '2026-03-11T18:00'],
  ['danger', '2026-03-12T08:30'],
  ['trackers', '2026-03-12T09:39'],
];

export async function openWithHistory(page: Page): Promise<void> {
  await page.goto('/');
  for (const [sampleName, checkedAt] of HISTORY) {
    await page.clock.setSystemTime(checkedAt);
    await checkUrl(page, SAMPLE_LINKS[sampleName].url);
    await pressButton(page, 'Back');
  }
  await page.clock.setSystemTime('2026-03-12T09:41:30');
  await page.reload();
  await page.getByText('Recent checks').waitFor();
}

async function openResult(page: Page, sampleName: SampleName): Promise<void> {
  await page.goto('/');
  await checkUrl(page, SAMPLE_LINKS[sampleName].url);
}

const OTHER_RESULT_SAMPLES = {
  'result-address-not-found': 'dnsFailure',
  'result-app-link': 'appScheme',
  'result-bad-certificate': 'badCertificate',
  'result-error-status': 'errorStatus',
  'result-executable': 'executable',
  'result-long-content': 'longContent',
  'result-loop': 'loop',
  'result-no-title': 'noTitle',
  'result-page-redirect': 'pageRedirect',
  'result-private-address': 'privateAddress',
  'result-right-to-left': 'rightToLeft',
  'result-sign-in': 'signIn',
  'result-signed': 'signed',
  'result-single-use': 'singleUse',
  'result-unconfirmed': 'unconfirmed',
  'result-unsafe-scheme': 'unsafeScheme',
  'result-wrapper': 'wrapper',
} satisfies Record<string, SampleName>;

export const CHECK_SCENES: Scenes = {
  async 'check-empty'(page) {
    await page.goto('/');
    await page.getByText('No checks yet.').waitFor();
  },
  async 'check-recent'(page) {
    await openWithHistory(page);
    await pasteText(page, 'bit.ly/4mRecipe');
  },
  async 'check-choose-link'(page) {
    await page.goto('/');
    await pasteText(page, MESSAGE);
  },
  async 'check-in-progress'(page) {
    await page.route('**/relay', async (route) => {
      // Leaving the fourth hop unanswered holds the state until its timeout.
      if (!route.request().postData()?.includes('deals.example')) await route.continue();
    });
    await page.goto('/');
    await pasteText(page, SAMPLE_LINKS.slow.url);
    await pressButton(page, 'Check');
    await page.getByText('3 redirects').waitFor();
  },
  async 'check-invalid'(page) {
    await openWithHistory(page);
    await page.getByLabel('Link to check').fill('javascript:alert(1)');
  },
  async 'check-offline'(page) {
    await openWithHistory(page);
    await page.context().setOffline(true);
    await pasteText(page, TRACKED_URL);
  },
  async 'check-cleanable'(page) {
    await page.goto('/');
    await pasteText(page, TRACKED_URL);
  },
  async 'check-too-long'(page) {
    await page.goto('/');
    await pasteText(page, `https://example.org/${'long/'.repeat(900)}`);
  },
  async 'check-swipe-delete'(page) {
    await openWithHistory(page);
    await page.getByRole('button', { name: /^Delete deals/ }).scrollIntoViewIfNeeded();
  },
  async 'check-clear-confirmation'(page) {
    await openWithHistory(page);
    await pressButton(page, 'Clear all');
  },
  'result-ok': (page) => openResult(page, 'trackers'),
  async 'result-ok-scrolled'(page) {
    await openResult(page, 'trackers');
    await scrollBy(page, 1000);
    await holdToasts(page);
    await pressButton(page, 'Copy clean link');
  },
  'result-caution': (page) => openResult(page, 'caution'),
  'result-danger': (page) => openResult(page, 'danger'),
  async 'result-danger-scrolled'(page) {
    await openResult(page, 'danger');
    await page.getByRole('button', { name: /more warnings/ }).click();
    await scrollBy(page, 208);
  },
  async 'result-danger-confirmation'(page) {
    await openResult(page, 'danger');
    await pressButton(page, 'Open in browser');
  },
  'result-failed': (page) => openResult(page, 'timeout'),
  async 'result-long-content-scrolled'(page) {
    await openResult(page, 'longContent');
    await scrollBy(page, 1000);
  },
  async 'result-deleted'(page) {
    await page.goto('/checks/unknown');
    await page.getByText('This check is no longer saved').waitFor();
  },
  ...Object.fromEntries(
    Object.entries(OTHER_RESULT_SAMPLES).map(([sceneName, sampleName]) => [
      sceneName,
      (page: Page) => openResult(page, sampleName),
    ]),
  ),
};
