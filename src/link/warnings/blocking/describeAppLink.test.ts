import { requireUrl } from '../../url';
import { describeAppLink } from './describeAppLink';

function describeIntent(fields: string) {
  return describeAppLink(requireUrl(`intent://open#Intent;${fields};end`));
}

describe('describeAppLink', () => {
  it.each([
    ['whatsapp://send?text=hi', 'WhatsApp'],
    ['tel:+15550100', 'Phone'],
    ['market://details?id=com.example', 'Google Play'],
    ['intent://send#Intent;scheme=whatsapp;end', 'WhatsApp'],
    ['intent://send#Intent;package=com.whatsapp;end', 'WhatsApp'],
    ['acme-shop://cart', 'acme-shop'],
  ])('names the app of %s as %s', (url, expectedName) => {
    expect(describeAppLink(requireUrl(url)).appName).toBe(expectedName);
  });

  it('names the package when it claims the scheme of another app', () => {
    expect(describeIntent('scheme=whatsapp;package=com.example.other').appName).toBe(
      'com.example.other',
    );
  });

  it('removes control characters from a package name', () => {
    expect(describeIntent('package=com.%E2%80%AEexample%07').appName).toBe('com.example');
  });

  it('decodes the web fallback', () => {
    const { fallbackUrl } = describeIntent(
      'S.browser_fallback_url=https%3A%2F%2Fshop.example%2F%3Fq%3Da+b%26n%3D1',
    );

    expect(fallbackUrl).toBe('https://shop.example/?q=a+b&n=1');
  });

  it.each(['javascript%3Aalert(1)', 'market%3A%2F%2Fdetails', '%2Frelative', '%E0%A4%A'])(
    'discards the fallback %s',
    (encodedUrl) => {
      expect(describeIntent(`S.browser_fallback_url=${encodedUrl}`).fallbackUrl).toBeNull();
    },
  );
});
