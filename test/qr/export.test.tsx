import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, PixelRatio, Platform } from 'react-native';

import { advanceTimers, pressButton, typeText } from '../support/renderApp';
import { generatePassword, generateText, longPressImage, renderQrTab } from './qrActions';

/** The PNG signature, in base64. */
const PNG_BASE64 = 'iVBORw0KGgo=';
const EXPECTED_IMAGE = { fileName: 'text-qr-code.png', base64: PNG_BASE64 };

let services;
let toDataURL;

beforeEach(async () => {
  toDataURL = jest.spyOn(NativeModules.RNSVGSvgViewModule, 'toDataURL').mockClear();
  toDataURL.mockImplementation((_tag, _options, callback) => callback(PNG_BASE64));
  ({ services } = await renderQrTab());
});

afterEach(() => jest.restoreAllMocks());

describe('a Text code', () => {
  beforeEach(() => generateText('hello'));

  it('acceptance check 9: a long press and Share open the share sheet with a PNG', async () => {
    await longPressImage();

    await pressButton('Share image');

    expect(services.shareImage.mock.calls).toEqual([[EXPECTED_IMAGE]]);
  });

  it('is shared by the visible button', async () => {
    await pressButton('Share');

    expect(services.shareImage.mock.calls).toEqual([[EXPECTED_IMAGE]]);
  });

  it('is saved through the system sheet', async () => {
    await longPressImage();

    await pressButton('Save image');

    expect(services.saveImage.mock.calls).toEqual([[EXPECTED_IMAGE]]);
    expect(screen.getByText('Image saved')).toBeOnTheScreen();
  });

  it('opens the action sheet for a screen reader’s action', async () => {
    const event = { nativeEvent: { actionName: 'longpress' } };

    fireEvent(screen.getByRole('button', { name: 'QR code' }), 'accessibilityAction', event);

    expect(screen.getByRole('button', { name: 'Save image' })).toBeOnTheScreen();
  });

  it('plays a medium haptic on a long press', async () => {
    await longPressImage();

    expect(services.playHaptic.mock.calls).toEqual([['medium']]);
  });

  it('opens the system sheet only after the action sheet has closed', async () => {
    let isActionSheetOpen;
    services.shareImage.mockImplementation(async () => {
      isActionSheetOpen = screen.queryByTestId('modal') !== null;
    });
    await longPressImage();

    await pressButton('Share image');

    expect(isActionSheetOpen).toBe(false);
  });

  it('does not repeat the previous action when the action sheet is cancelled', async () => {
    await longPressImage();
    await pressButton('Share image');
    await longPressImage();

    await pressButton('Cancel');

    expect(services.shareImage).toHaveBeenCalledTimes(1);
  });

  it('shows no message when the system sheet is cancelled', async () => {
    services.saveImage.mockResolvedValue('cancelled');
    await longPressImage();

    await pressButton('Save image');

    expect(screen.queryByText(/Image saved|Couldn’t/)).toBeNull();
  });

  it('opens one share sheet for a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Share' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();

    expect(services.shareImage).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the share sheet fails', () => services.shareImage.mockRejectedValue(new Error('No space'))],
    ['toDataURL passes no data', () => toDataURL.mockImplementation((_tag, _size, done) => done())],
  ])('reports a failed export when %s', async (_description, arrangeFailure) => {
    arrangeFailure();

    await pressButton('Share');

    expect(screen.getByText('Couldn’t share the image. Try again.')).toBeOnTheScreen();
  });

  it('reports a failed export after 10 s when toDataURL never calls back', async () => {
    toDataURL.mockImplementation(() => undefined);
    await pressButton('Share');

    await advanceTimers(10_000);

    expect(screen.getByText('Couldn’t share the image. Try again.')).toBeOnTheScreen();
  });
});

it('names the file without the password, the network or the label', async () => {
  await generatePassword('hunter2', 'Maple House');
  await typeText('Label', '../hunter2');

  await pressButton('Share');

  expect(services.shareImage.mock.calls[0][0].fileName).toBe('password-qr-code.png');
});

it.each([2, 3])('requests 1,044 px from a view of 1,044 px at pixel ratio %i', async (ratio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
  // toDataURL takes points on iOS and pixels on Android.
  const expectedSize = Platform.OS === 'ios' ? 1044 / ratio : 1044;
  await generateText('hello');

  await pressButton('Share');

  expect(toDataURL.mock.calls[0][1]).toEqual({ width: expectedSize, height: expectedSize });
  expect(screen.root.findAllByProps({ bbWidth: 1044 / ratio })).not.toHaveLength(0);
});
