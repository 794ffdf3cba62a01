import { screen } from '@testing-library/react-native';

import { createFakeFetch, createPage } from '../support/fakeFetch';
import { createFakePhone } from '../support/fakePhone';
import { pressButton, renderApp } from '../support/renderApp';
import { getStoredCodes } from './qrActions';

async function openCheckResult(url) {
  const { fetchNoRedirect } = createFakeFetch({ [url]: createPage('Menu') });
  const phone = await renderApp(createFakePhone({ fetchNoRedirect }));
  phone.state.clipboardText = url;
  await pressButton('Paste');
  await pressButton('Check');
  return phone;
}

it('saves the clean link and opens its code', async () => {
  const phone = await openCheckResult('https://menu.example/a?id=5&utm_source=x');

  await pressButton('Make QR code');

  expect(screen.getByRole('heading', { name: 'Website code' })).toBeOnTheScreen();
  expect(await getStoredCodes(phone)).toMatchObject([{ content: 'https://menu.example/a?id=5' }]);
});

it('says that a link is too long for a code', async () => {
  await openCheckResult(`https://menu.example/${'a'.repeat(1000)}`);

  await pressButton('Make QR code');

  expect(screen.getByText(/too long for a QR code/)).toBeOnTheScreen();
});

it('leads to the QR tab through Generate again', async () => {
  await openCheckResult('https://menu.example/a');
  await pressButton('Make QR code');

  await pressButton('Generate again');

  expect(screen.getByLabelText('Website address')).toHaveDisplayValue('https://menu.example/a');
});
