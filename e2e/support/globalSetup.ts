import { exportPreview } from './exportPreview';
import { findChromium } from './findChromium';

/** Runs once before the browser tests, whose workers inherit the variable. */
export default function setUpBrowserTests(): void {
  findChromium();
  process.env.PREVIEW_DIRECTORY = exportPreview();
}
