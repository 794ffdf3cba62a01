import type { Page } from 'playwright-core';

/**
 * Drives the app into one state, keyed by the screenshot's name. `page` is blank and has empty
 * storage, so a scene can set up routes or the clock before it calls `page.goto('/')`.
 */
export type Scenes = Record<string, (page: Page) => Promise<void>>;
