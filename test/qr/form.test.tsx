import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, pressButton, typeText } from '../support/renderApp';
import { failWrites } from '../support/failWrites';
import {
  generatePassword,
  generateText,
  getDrawnContents,
  getRowLabels,
  getStoredCodes,
  renderQrTab,
  selectType,
} from './qrActions';

let phone;

beforeEach(async () => {
  phone = await renderQrTab();
});

it('acceptance check 8: generating "hello" again keeps one entry and updates lastUsedAt', async () => {
  await generateText('hello');
  await pressButton('Back');
  phone.advanceClock(60_000);

  await generateText('hello');
  await pressButton('Back');

  expect(getRowLabels()).toEqual(['hello, Text, Today']);
  expect(await getStoredCodes(phone)).toMatchObject([
    { last_used_at: phone.services.getCurrentTime().toISOString() },
  ]);
});

describe('Generate', () => {
  it('opens a Website code for the normalised address', async () => {
    await typeText('Website address', ' Menu.example/spring ');

    await pressButton('Generate');

    expect(screen.getByRole('heading', { name: 'Website code' })).toBeOnTheScreen();
    expect(getDrawnContents()).toContain('https://menu.example/spring');
  });

  it('encodes a hidden open network', async () => {
    await generatePassword('', 'Guest', ['Hidden network', 'No password']);

    expect(getDrawnContents()).toContain('WIFI:T:nopass;S:Guest;H:true;;');
  });

  it('is disabled without content', () => {
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  it('opens one screen for a double tap', async () => {
    await typeText('Website address', 'menu.example');
    const button = screen.getByRole('button', { name: 'Generate' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();
    await pressButton('Back');

    expect(screen).toHavePathname('/qr');
  });

  it('reports a failed save and keeps the text', async () => {
    await failWrites(phone.connection, 'qr_codes', 'INSERT');

    await generateText('hello');

    expect(screen.getByText(/Couldn’t save this code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('hello');
  });
});

describe('invalid input', () => {
  it.each([
    ['blank text', '  ', /Enter some text/],
    ['1,001 characters', 'a'.repeat(1001), /The limit is 1,000 characters/],
    ['800 CJK characters', '漢'.repeat(800), /doesn’t fit in a QR code/],
  ])('shows a message for %s and keeps it in the field', async (_description, text, message) => {
    await generateText(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Text').props.value).toBe(text);
  });

  it('shows a message when an empty address is submitted', async () => {
    fireEvent(screen.getByLabelText('Website address'), 'submitEditing');
    await advanceTimers();

    expect(screen.getByText('Enter a website address.')).toBeOnTheScreen();
  });

  it('removes the message once the field is edited', async () => {
    await typeText('Website address', 'menu');
    await pressButton('Generate');
    const message = screen.getByText(/Enter one web address/);

    await typeText('Website address', 'menu.');

    expect(message).not.toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('counts an emoji sequence as one character', async () => {
    await selectType('Text');

    await typeText('Text', '👩‍👩‍👧‍👦');

    expect(screen.getByText('1 / 1,000')).toBeOnTheScreen();
  });

  it('does not carry a password into another type’s field', async () => {
    await selectType('Password');
    await typeText('Password', 'secret');

    await selectType('Text');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
  });

  it('masks the password until Show is pressed', async () => {
    await selectType('Password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('offers the Wi-Fi switches only with a network name', async () => {
    await selectType('Password');
    expect(screen.queryAllByRole('switch')).toHaveLength(0);

    await typeText('Wi-Fi network name', 'Home');

    expect(screen.queryAllByRole('switch')).toHaveLength(2);
  });
});
