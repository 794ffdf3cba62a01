import type { Page } from 'playwright-core';

/** Drops timers of 2 s or more from now on, so that a toast stays for every screenshot variant. */
export async function holdToasts(page: Page): Promise<void> {
  await page.evaluate(`{
    const startTimer = setTimeout;
    setTimeout = (callback, delayMs = 0) => delayMs < 2000 && startTimer(callback, delayMs);
  }`);
}
