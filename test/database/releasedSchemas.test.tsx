import { readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/fakePhone';
import { renderApp } from '../support/renderApp';

describe.each(['schema-4.sql'])('the released database %s', (fileName) => {
  async function openRoute(url) {
    const phone = createFakePhone({ getIsOnline: async () => false });
    await phone.connection.execAsync(readFileSync(path.join(__dirname, fileName), 'utf8'));
    await renderApp(phone, url);
  }

  it.each([
    ['/checks/check-1', 'Hiking - Trails'],
    ['/codes/code-1', /^Home/],
    ['/posts/post-1', 'Saved body'],
  ])('opens %s', async (url, expectedText) => {
    await openRoute(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the settings', async () => {
    await openRoute('/settings');

    expect(screen.getByRole('switch', { name: 'Mask passwords in QR list' })).not.toBeChecked();
  });
});
