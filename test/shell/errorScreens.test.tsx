import { screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/fakePhone';
import { pressButton, renderApp } from '../support/renderApp';

describe('a database that cannot be opened', () => {
  it('gives an error screen whose Retry opens the app', async () => {
    const phone = createFakePhone();
    jest
      .spyOn(phone.services, 'openSqliteConnection')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp(phone);
    expect(screen.getByText('Your saved data couldn’t be opened')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByText('No checks yet.')).toBeOnTheScreen();
  });

  it('keeps its contents', async () => {
    const phone = createFakePhone();
    jest.spyOn(phone.connection, 'closeAsync').mockResolvedValue();
    await phone.connection.execAsync(`
      CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept'); PRAGMA user_version = 999;`);
    await renderApp(phone);

    await pressButton('Retry');

    expect(await phone.connection.getAllAsync('SELECT text FROM notes', [])).toEqual([
      { text: 'kept' },
    ]);
  });
});

it('leads from an unknown route to the Check tab', async () => {
  await renderApp(createFakePhone(), '/unknown');

  await pressButton('Check a link');

  expect(screen.getByText('No checks yet.')).toBeOnTheScreen();
});

it('recovers from a render error with Try again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const phone = await renderApp();
  phone.services.appVersion = { isRenderable: false };
  await pressButton('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  phone.services.appVersion = '1.0.0';

  await pressButton('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  logError.mockRestore();
});
