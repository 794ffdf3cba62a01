import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/fakePhone';
import {
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

const ROW_LABEL = /^(?!Delete ).*, (Website|Password|Text), /;

export const renderQrTab = (phone = createFakePhone()) => renderApp(phone, '/qr');

export const selectType = (name: string) => pressControl('radio', `${name} code`);

export const getRows = () => screen.queryAllByRole('button', { name: ROW_LABEL });

export const getRowLabels = () => getRows().map((row) => row.props.accessibilityLabel);

export async function generateText(text: string) {
  await selectType('Text');
  await typeText('Text', text);
  await pressButton('Generate');
}

export async function generatePassword(password: string, ssid = '', switchNames: string[] = []) {
  await selectType('Password');
  await typeText('Password', password);
  await typeText('Wi-Fi network name', ssid);
  for (const name of switchNames) await pressControl('switch', name);
  await pressButton('Generate');
}

/** Saves a Text code for each of `texts`, a second apart, and returns to the list. */
export async function saveTexts(phone, texts: string[]) {
  for (const text of texts) {
    phone.advanceClock(1000);
    await generateText(text);
    await pressButton('Back');
  }
}

export async function longPressImage() {
  fireEvent(screen.getByRole('button', { name: 'QR code' }), 'longPress');
  await advanceTimers();
}

export function getStoredCodes(phone) {
  return phone.connection.getAllAsync('SELECT * FROM qr_codes ORDER BY last_used_at DESC', []);
}

/** The contents of the symbols that are mounted on the visible screen. */
export function getDrawnContents(container = screen.root) {
  return container.findAllByProps({ ecl: 'M' }).map((symbol) => symbol.props.value);
}
