import { parseWebAddress } from '../../../link/input/parseWebAddress';
import { formatCount } from '../../../ui/format';
import {
  countCharacters,
  countUtf8Bytes,
  hasUnsupportedCharacter,
  MAX_CHARACTER_COUNT,
  MAX_CONTENT_BYTE_COUNT,
  MAX_SSID_BYTE_COUNT,
} from '../content/textLimits';
import { formatWifiPayload } from '../content/wifiPayload';
import type { QrPayload, QrType } from '../qrCode';
import type { QrForm } from './qrForm';

export type QrFormError = { field: QrType | 'ssid'; message: string };

type QrValidation = { kind: 'valid'; payload: QrPayload } | ({ kind: 'invalid' } & QrFormError);

const MAX_CHARACTERS = formatCount(MAX_CHARACTER_COUNT, 'character');

const MESSAGES = {
  emptyUrl: 'Enter a website address.',
  emptyPassword: 'Enter a password.',
  emptyWifiPassword: 'Enter the network’s password, or turn on “No password”.',
  emptyText: 'Enter some text.',
  invalidUrl: 'Enter one web address, such as example.com.',
  longUrl: `This address is too long for a QR code. The limit is ${MAX_CHARACTERS}.`,
  tooManyCharacters: `This is too long for a QR code. The limit is ${MAX_CHARACTERS}.`,
  tooManyBytes:
    'This doesn’t fit in a QR code. Emoji and some alphabets take extra room, so make it shorter.',
  unsupportedCharacter:
    'This has a broken or invisible character that a QR code can’t hold. Try typing it again.',
  blankSsid: 'This name has only spaces. Enter the network’s name, or clear the field.',
  longSsid: `This is too long for a Wi-Fi name: ${MAX_SSID_BYTE_COUNT} letters at most, fewer with emoji or accents.`,
};

function createError(field: QrFormError['field'], message: string): QrValidation {
  return { kind: 'invalid', field, message };
}

/** `input` is what the user typed in the field of `type`, and `content` is what gets encoded. */
function validateContent(type: QrType, input: string, content = input): QrValidation {
  if (hasUnsupportedCharacter(input)) return createError(type, MESSAGES.unsupportedCharacter);
  if (countCharacters(input) > MAX_CHARACTER_COUNT) {
    return createError(type, MESSAGES.tooManyCharacters);
  }
  if (countUtf8Bytes(content) > MAX_CONTENT_BYTE_COUNT) {
    return createError(type, MESSAGES.tooManyBytes);
  }
  return { kind: 'valid', payload: { type, content } };
}

/** The limit applies to the normalised URL, which is ASCII and can be longer than `input`. */
export function validateUrl(input: string): QrValidation {
  if (input.trim() === '') return createError('url', MESSAGES.emptyUrl);
  const url = parseWebAddress(input);
  if ((url ?? input).length > MAX_CHARACTER_COUNT) return createError('url', MESSAGES.longUrl);
  if (url === null) return createError('url', MESSAGES.invalidUrl);
  return validateContent('url', url);
}

function validateText(text: string): QrValidation {
  if (text.trim() === '') return createError('text', MESSAGES.emptyText);
  return validateContent('text', text);
}

function validatePassword(password: string): QrValidation {
  if (password === '') return createError('password', MESSAGES.emptyPassword);
  return validateContent('password', password);
}

function validateWifiNetwork(form: QrForm): QrValidation {
  const { ssid } = form;
  if (ssid.trim() === '') return createError('ssid', MESSAGES.blankSsid);
  if (hasUnsupportedCharacter(ssid)) return createError('ssid', MESSAGES.unsupportedCharacter);
  if (countUtf8Bytes(ssid) > MAX_SSID_BYTE_COUNT) return createError('ssid', MESSAGES.longSsid);

  const password = form.isOpenNetwork ? null : form.password;
  if (password === '') return createError('password', MESSAGES.emptyWifiPassword);
  const content = formatWifiPayload({ ssid, password, isHidden: form.isHiddenNetwork });
  return validateContent('password', password ?? '', content);
}

/** Returns the payload of the selected type, or its first error. Only a URL is trimmed. */
export function validateQrForm(form: QrForm): QrValidation {
  switch (form.type) {
    case 'url':
      return validateUrl(form.url);
    case 'password':
      return form.ssid === '' ? validatePassword(form.password) : validateWifiNetwork(form);
    case 'text':
      return validateText(form.text);
  }
}
