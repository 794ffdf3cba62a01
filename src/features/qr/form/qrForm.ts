import { getPassword, getWifiNetwork } from '../content/describeQrCode';
import type { QrPayload, QrType } from '../qrCode';

/**
 * Each type has its own input, under the type's name, so that switching types loses nothing and
 * never shows a password in another field.
 */
export type QrForm = Record<QrType, string> & {
  type: QrType;
  ssid: string;
  isHiddenNetwork: boolean;
  isOpenNetwork: boolean;
};

export const EMPTY_FORM: QrForm = {
  type: 'url',
  url: '',
  password: '',
  text: '',
  ssid: '',
  isHiddenNetwork: false,
  isOpenNetwork: false,
};

/** Returns the form fields that generate `payload`, and no field of another type. */
export function getFormFields(payload: QrPayload): Partial<QrForm> {
  const { type, content } = payload;
  if (type !== 'password') return { type, [type]: content };
  const network = getWifiNetwork(payload);
  return {
    type,
    password: getPassword(payload) ?? '',
    ssid: network?.ssid ?? '',
    isHiddenNetwork: network?.isHidden ?? false,
    isOpenNetwork: network?.password === null,
  };
}

/** Whether any text field of `type` holds input. */
export function hasInput(form: QrForm, type: QrType): boolean {
  return form[type] !== '' || (type === 'password' && form.ssid !== '');
}

/** The Wi-Fi switches apply only while the form has a network name. */
export function isOpenNetwork(form: QrForm): boolean {
  return form.ssid !== '' && form.isOpenNetwork;
}

/** Whether filling `form` with `payload` would overwrite different input. */
export function hasOtherInput(form: QrForm, payload: QrPayload): boolean {
  const { type } = payload;
  const filledForm = { ...form, ...getFormFields(payload) };
  const isChanged = filledForm[type] !== form[type] || filledForm.ssid !== form.ssid;
  return hasInput(form, type) && isChanged;
}
