import { requireUrl } from '../../url';
import { getBlockingWarningCode } from './getBlockingWarningCode';

const PRIVATE_SINGLE_USE_URL = requireUrl('http://nas.local/verify?token=9f8e7d6c5b4a39281706f5e4');

describe('getBlockingWarningCode', () => {
  it.each([
    ['https://site.example/', null],
    ['https://site.example/verify?token=9f8e7d6c5b4a39281706f5e4', 'SINGLE_USE_LINK'],
    ['http://192.168.1.1/', 'PRIVATE_ADDRESS'],
    ['intent://open#Intent;scheme=shop;end', 'APP_SCHEME'],
    ['market://details?id=com.example', 'APP_SCHEME'],
    ['tel:+15550100', 'APP_SCHEME'],
    ['unheard-of://open', 'APP_SCHEME'],
    ['JavaScript:alert(1)', 'UNSAFE_SCHEME'],
    ['data:text/html,hello', 'UNSAFE_SCHEME'],
    ['file:///notes.txt', 'UNSAFE_SCHEME'],
    ['content://media/1', 'UNSAFE_SCHEME'],
  ])('gives %s the code %s', (url, expectedCode) => {
    expect(getBlockingWarningCode(requireUrl(url), [])).toBe(expectedCode);
  });

  it('applies the second rule when only the first is allowed', () => {
    expect(getBlockingWarningCode(PRIVATE_SINGLE_USE_URL, ['PRIVATE_ADDRESS'])).toBe(
      'SINGLE_USE_LINK',
    );
  });

  it('permits the request when every matching rule is allowed', () => {
    expect(
      getBlockingWarningCode(PRIVATE_SINGLE_USE_URL, ['PRIVATE_ADDRESS', 'SINGLE_USE_LINK']),
    ).toBeNull();
  });
});
