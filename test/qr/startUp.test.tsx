import { openTab, renderApp } from '../support/renderApp';
import { generateText } from './qrActions';

let mockIsEncoderLoaded = false;

jest.mock('qrcode', () => {
  mockIsEncoderLoaded = true;
  return jest.requireActual('qrcode');
});

it('loads the encoder when the first symbol is drawn, not before', async () => {
  await renderApp();
  await openTab('QR');
  expect(mockIsEncoderLoaded).toBe(false);

  await generateText('hello');

  expect(mockIsEncoderLoaded).toBe(true);
});

it('deletes the expired exported images at start-up', async () => {
  const { services } = await renderApp();

  expect(services.deleteExpiredImages).toHaveBeenCalledTimes(1);
});
