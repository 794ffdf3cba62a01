import { EMPTY_FORM, getFormFields } from './qrForm';
import { validateQrForm } from './validateQrForm';

const FAMILY_EMOJI = '👩‍👩‍👧‍👦';

function validateFields(fields) {
  return validateQrForm({ ...EMPTY_FORM, ...fields });
}

describe('valid input', () => {
  it.each([
    ['a bare host', { url: ' Menu.example/Spring\n' }, 'https://menu.example/Spring'],
    ['a Unicode URL', { url: 'bücher.example/é' }, 'https://xn--bcher-kva.example/%C3%A9'],
    ['text with spaces around it', { type: 'text', text: ' a\nb ' }, ' a\nb '],
    ['a password with spaces around it', { type: 'password', password: ' a;b ' }, ' a;b '],
    [
      'a network with spaces around its name',
      { type: 'password', ssid: ' Home ', password: 'secret' },
      'WIFI:T:WPA;S: Home ;P:secret;;',
    ],
    [
      'an open network, without the password typed earlier',
      { type: 'password', ssid: 'Guest', password: 'secret', isOpenNetwork: true },
      'WIFI:T:nopass;S:Guest;;',
    ],
    [
      'a password alone, whatever the Wi-Fi switches say',
      { type: 'password', password: 'secret', isOpenNetwork: true, isHiddenNetwork: true },
      'secret',
    ],
  ])('encodes %s', (_description, fields, content) => {
    expect(validateFields(fields).payload.content).toBe(content);
  });

  it.each([
    ['1,000 letters', 'a'.repeat(1000)],
    ['1,000 characters of which 20 are emoji sequences', FAMILY_EMOJI.repeat(20) + 'a'.repeat(980)],
    ['1,000 characters of which 500 have a combining accent', 'e\u0301a'.repeat(500)],
    ['2,331 bytes', '漢'.repeat(777)],
  ])('accepts %s', (_description, text) => {
    expect(validateFields({ type: 'text', text }).kind).toBe('valid');
  });
});

describe('invalid input', () => {
  it.each([
    ['an empty address', { url: '  ' }, 'url', /Enter a website address/],
    ['a word as an address', { url: 'hello' }, 'url', /one web address/],
    ['a message as an address', { url: 'see menu.example' }, 'url', /one web address/],
    ['a script address', { url: 'javascript:alert(1)' }, 'url', /one web address/],
    ['a long address', { url: `a.example/${'a'.repeat(5000)}` }, 'url', /1,000 characters/],
    [
      'an address that is long once encoded',
      { url: `a.example/${'漢'.repeat(200)}` },
      'url',
      /1,000/,
    ],
    ['blank text', { type: 'text', text: ' \n' }, 'text', /Enter some text/],
    ['1,001 letters', { type: 'text', text: 'a'.repeat(1001) }, 'text', /1,000 characters/],
    ['2,332 bytes', { type: 'text', text: `${'漢'.repeat(777)}a` }, 'text', /doesn’t fit/],
    ['a NUL', { type: 'text', text: 'a\0b' }, 'text', /broken or invisible/],
    ['a lone high surrogate', { type: 'text', text: 'a\uD83D' }, 'text', /broken or invisible/],
    ['a lone low surrogate', { type: 'password', password: '\uDE00a' }, 'password', /broken/],
    ['an empty password', { type: 'password' }, 'password', /Enter a password/],
    ['a network with no password', { type: 'password', ssid: 'Home' }, 'password', /No password/],
    ['a blank SSID', { type: 'password', ssid: ' ', password: 'a' }, 'ssid', /only spaces/],
    ['a NUL in an SSID', { type: 'password', ssid: 'a\0', password: 'a' }, 'ssid', /broken/],
    ['a 33-byte SSID', { type: 'password', ssid: '漢'.repeat(11), password: 'a' }, 'ssid', /32/],
    [
      'a password that fits only without the Wi-Fi fields',
      { type: 'password', ssid: 'Home', password: '漢'.repeat(777) },
      'password',
      /doesn’t fit/,
    ],
  ])('refuses %s', (_description, fields, field, message) => {
    expect(validateFields(fields)).toEqual({
      kind: 'invalid',
      field,
      message: expect.stringMatching(message),
    });
  });
});

describe('getFormFields', () => {
  const usedForm = { password: 'old', ssid: 'Old', isHiddenNetwork: true, isOpenNetwork: true };

  it.each([
    ['url', 'https://menu.example/a?b=c+d#e'],
    ['text', 'WIFI:T:nopass;S:Guest;;'],
    ['password', 'secret'],
    ['password', String.raw`WIFI:T:WPA;S:A\;B;P:pa\:ss\\word;;`],
    ['password', 'WIFI:T:nopass;S:Guest;H:true;;'],
  ])('makes a used form generate the %s code %j again', (type, content) => {
    const fields = { ...usedForm, ...getFormFields({ type, content }) };

    expect(validateFields(fields).payload).toEqual({ type, content });
  });
});
