import { pressButton } from '../support/actions';
import { openWithHistory } from './checkScenes';
import type { Scenes } from './scene';

export const SHELL_SCENES: Scenes = {
  async settings(page) {
    await page.goto('/');
    await pressButton(page, 'Settings');
  },
  async 'settings-delete-confirmation'(page) {
    await openWithHistory(page);
    await pressButton(page, 'Settings');
    await pressButton(page, 'Delete all local data');
  },
  async 'error-unknown-route'(page) {
    await page.goto('/unknown');
    await page.getByText('This page doesn’t exist').waitFor();
  },
  async 'error-database'(page) {
    await page.route('**/*.wasm', (route) => route.abort());
    await page.goto('/');
    await page.getByText('Your saved data couldn’t be opened').waitFor();
  },
  async 'error-render'(page) {
    await page.goto('/');
    await page.getByLabel('Link to check').fill('go.example');
    // The live route formats its redirect count while it renders.
    await page.evaluate('Number.prototype.toLocaleString = undefined');
    await pressButton(page, 'Check');
    await page.getByText('Something went wrong').waitFor();
  },
};
