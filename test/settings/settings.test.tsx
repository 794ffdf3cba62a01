import { screen } from '@testing-library/react-native';

import { checkUrl, renderWithRoutes } from '../check/checkActions';
import { createPage } from '../support/fakeFetch';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';

const SETTING_LABELS = ['Auto-clean links on copy', 'Mask passwords in QR list'];

it.each(SETTING_LABELS)('turns "%s" on by default', async (name) => {
  await renderApp(undefined, '/settings');

  expect(screen.getByRole('switch', { name })).toBeChecked();
});

it.each(SETTING_LABELS)('keeps "%s" off across a restart', async (name) => {
  const phone = await renderApp(undefined, '/settings');

  await pressControl('switch', name);
  await restartApp(phone, '/settings');

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

it('leaves a setting unchanged and says so when it cannot be saved', async () => {
  const phone = await renderApp(undefined, '/settings');
  await phone.connection.execAsync('PRAGMA query_only = ON');

  await pressControl('switch', SETTING_LABELS[0]);

  expect(screen.getByRole('switch', { name: SETTING_LABELS[0] })).toBeChecked();
  expect(screen.getByText('Couldn’t save this setting. Try again.')).toBeOnTheScreen();
});

it('copies the exact final link while auto-clean is off', async () => {
  const url = 'https://site.example/p?x=a+b%26c&utm_source=n';
  const { phone } = await renderWithRoutes({ [url]: createPage('Site') });
  await pressButton('Settings');
  await pressControl('switch', 'Auto-clean links on copy');
  await pressButton('Back');
  await checkUrl(url);

  await pressButton('Copy final link');

  expect(phone.state.clipboardText).toBe(url);
});

it('says that checked sites see the IP address', async () => {
  await renderApp(undefined, '/settings');

  expect(screen.getByText('Sites you check can see your IP address')).toBeOnTheScreen();
});

it('shows the version', async () => {
  await renderApp(undefined, '/settings');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});
