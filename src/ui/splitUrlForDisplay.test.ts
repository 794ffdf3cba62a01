import fc from 'fast-check';

import { shortenFromFront, splitUrlForDisplay } from './splitUrlForDisplay';

it.each([
  ['https://en.example.org/a?b#c', 'example.org'],
  ['https://shop.example.co.uk:8443/', 'example.co.uk'],
  ['https://bank.example@other.example/x', 'other.example'],
  ['https://other.example/@bank.example', 'other.example'],
  ['https://example.org.example.org/', 'example.org'],
  ['https://alice.github.io/', 'alice.github.io'],
  ['http://192.0.2.1/', '192.0.2.1'],
  ['http://[2001:db8::1]:8080/', '[2001:db8::1]'],
  ['www.Example.org:8080/a', 'Example.org'],
  ['javascript:alert(1)', 'javascript:'],
  ['intent://bank.example/#Intent;end', 'intent:'],
  ['com.example.app://bank.example/', 'com.example.app:'],
])('emphasises in %s only %s', (url, expectedDomain) => {
  expect(splitUrlForDisplay(url).domain).toBe(expectedDomain);
});

it('splits any text into parts that concatenate to it', () => {
  fc.assert(
    fc.property(fc.oneof(fc.webUrl(), fc.string({ unit: 'binary' })), (text) => {
      const { scheme, prefix, domain, suffix } = splitUrlForDisplay(text);
      return scheme + prefix + domain + suffix === text;
    }),
    { seed: 1 },
  );
});

it('shortens from the front', () => {
  expect(shortenFromFront('paypal.com.account.', 9)).toBe('…account.');
});
