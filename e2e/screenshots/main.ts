import path from 'node:path';

import type { Page } from 'playwright-core';

import { exportPreview } from '../support/exportPreview';
import { PHONE_VIEWPORT, type Preview, startPreview } from '../support/startPreview';
import { BLOG_SCENES } from './blogScenes';
import { CHECK_SCENES } from './checkScenes';
import { enlargeText } from './enlargeText';
import { findControlDefects } from './findControlDefects';
import { QR_SCENES } from './qrScenes';
import type { Scenes } from './scene';
import { SHELL_SCENES } from './shellScenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SCENES: Scenes = { ...CHECK_SCENES, ...QR_SCENES, ...BLOG_SCENES, ...SHELL_SCENES };

const LARGE_PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 50, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** Long enough for every entrance animation. */
const ANIMATION_WAIT_MS = 400;
const LAYOUT_WAIT_MS = 80;

async function createPhoneEmulator(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async function emulatePhone({ viewport, insets }: typeof LARGE_PHONE): Promise<void> {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  };
}

async function saveScreenshot(page: Page, variantName: string, sceneName: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_WAIT_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${sceneName}.png`) });
}

async function captureScene(
  preview: Preview,
  sceneName: string,
  runScene: Scenes[string],
): Promise<void> {
  const page = await preview.createPage({ deviceScaleFactor: 2 });
  const emulatePhone = await createPhoneEmulator(page);
  await emulatePhone(LARGE_PHONE);
  await runScene(page);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  for (const defect of await findControlDefects(page)) {
    console.error(`${sceneName}: ${defect}`);
    process.exitCode = 1;
  }

  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    await emulatePhone(phone);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${colorScheme}-${phone.viewport.width}`, sceneName);
    }
  }
  await emulatePhone(LARGE_PHONE);
  await enlargeText(page);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await saveScreenshot(page, 'large-text', sceneName);
  await page.context().close();
}

/** Captures the scenes whose names start with one of `namePrefixes`, or all of them. */
async function captureScenes(namePrefixes: string[]): Promise<void> {
  const preview = await startPreview(exportPreview());
  try {
    for (const [sceneName, runScene] of Object.entries(SCENES)) {
      if (namePrefixes.length > 0 && !namePrefixes.some((prefix) => sceneName.startsWith(prefix)))
        continue;
      console.log(sceneName);
      await captureScene(preview, sceneName, runScene);
    }
    console.log(`Saved to ${OUTPUT_DIRECTORY}`);
  } finally {
    await preview.close();
  }
}

void captureScenes(process.argv.slice(2));
