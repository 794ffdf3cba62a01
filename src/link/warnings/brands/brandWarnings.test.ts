import { requireUrl } from '../../url';
import { getBrandWarnings } from './brandWarnings';

function getHostWarnings(host: string) {
  return getBrandWarnings(requireUrl(`https://${host}/`).hostname);
}

function getCodes(host: string): string[] {
  return getHostWarnings(host).map(({ code }) => code);
}

describe('LOOKALIKE_HOST', () => {
  it.each([
    'paypa1.example',
    'rnicrosoft.example',
    'g00gle.example',
    'paypaI.example',
    'netf1ix.example',
    'tvvitter.example',
    'fac3book.example',
    'app1e.example',
    'dh1.example',
    'pàypal.example',
    'gøøgle.example',
    '\u0430\u0440\u0440\u04CF\u0435.example',
    'wells-farg0.example',
    'arnazon-login.example',
    'paypa1secure.example',
    'paypa1.review.example',
    'paypa1.github.io',
    'paypa1.de',
  ])('is raised for the confusable name in %s', (host) => {
    expect(getCodes(host)).toEqual(['LOOKALIKE_HOST']);
  });

  it.each([
    ['myb\u0430nk.example', 'Cyrillic “\u0430”'],
    ['sh\u03BFp.site.example', 'Greek “\u03BF”'],
    ['пoчта.example', 'Latin “o”'],
  ])('names the foreign letter in %s', (host, letter) => {
    expect(getHostWarnings(host)).toEqual([
      {
        code: 'LOOKALIKE_HOST',
        severity: 'danger',
        message: `Shows as ${host} with a ${letter}.`,
        highlight: host,
      },
    ]);
  });

  it('names the brand that a mixed-script host resembles', () => {
    expect(getHostWarnings('\u0430pple.example')[0].message).toBe(
      'Shows as \u0430pple.example with a Cyrillic “\u0430”. It could pass for Apple.',
    );
  });

  it.each(['bücher.example', 'www.пример.example', 'παράδειγμα.example', 'cd音楽.example'])(
    'is not raised for the international host %s',
    (host) => {
      expect(getCodes(host)).toEqual([]);
    },
  );

  it.each(['brno.example', 'dhi.example', 'appie.example', 'app1e.site.example', 'hermès.example'])(
    'is not raised for the ordinary name in %s',
    (host) => {
      expect(getCodes(host)).toEqual([]);
    },
  );
});

describe('BRAND_IN_HOST', () => {
  it.each([
    'paypal.com.review.example',
    'www.apple.com.review.example',
    'login.live.com.review.example',
    'irs.gov-case.example',
    'amazon-co-jp.example',
    'trezor-io-start.example',
    'booking.com-guest41.example',
    'post.ch.review.example',
  ])('is raised for the embedded domain in %s', (host) => {
    expect(getCodes(host)).toEqual(['BRAND_IN_HOST']);
  });

  it.each([
    'paypal-login.example',
    'dhl-tracking.example',
    'securepaypal.example',
    'uspsredelivery.example',
    'royal-mail-fee.example',
    'netflix-xk2-billing.example',
    'e-zpass-toll.example',
    'paypal-login.de',
    'paypal-login.github.io',
    'apple-support.example',
    'apple-login-xk2.example',
    'upstracking.example',
    'irs-tax-refund.example',
    'sparkasse-sicherheit.example',
    'chase.secure-login.example',
  ])('is raised for the name and keyword in %s', (host) => {
    expect(getCodes(host)).toEqual(['BRAND_IN_HOST']);
  });

  it.each([
    'paypal.xyz',
    'paypal.cc',
    'paypal.pages.dev',
    'paypal.s3.amazonaws.com',
    'netflix.review.example.',
    'wells-fargo.example',
    'my-netflix-24.example',
    'vodafone-uk.example',
  ])('is raised for the distinctive name in %s', (host) => {
    expect(getCodes(host)).toEqual(['BRAND_IN_HOST']);
  });

  it.each(['paypall.example', 'amazno.example', 'appple.example', 'netfilx-login.example'])(
    'is raised for the doubled or swapped letters in %s',
    (host) => {
      expect(getCodes(host)).toEqual(['BRAND_IN_HOST']);
    },
  );

  it('names the real site behind an embedded domain', () => {
    expect(getHostWarnings('paypal.com.review.example')[0]).toMatchObject({
      message: 'It reads like paypal.com, but the site is really review.example.',
      highlight: 'review.example',
    });
  });

  it.each([
    'www.paypal.com',
    'paypal.com.',
    'login.paypal.de',
    'amazon.com.be',
    'dhlparcel.es',
    't-mobile.pl',
    'itaú.com.br',
    'paypal-community.com',
    'netflix.net',
    'instagram.fna.fbcdn.net',
    'mydhl.express.dhl',
  ])('is not raised for the brand’s own host %s', (host) => {
    expect(getCodes(host)).toEqual([]);
  });

  it.each([
    'netflix.github.io',
    'paypal.wd1.myworkdayjobs.com',
    'airbnb.zendesk.com',
    'office365.college.edu',
    'gmail.college.ac.uk',
  ])('is not raised for the tenant or institution host %s', (host) => {
    expect(getCodes(host)).toEqual([]);
  });

  it.each([
    'apple.example',
    'outlook.site.example',
    'apple-delivery.example',
    'red-apple-security.example',
    'orange-county-login.example',
    'pineapple.com.example',
    'start-ups-tracking.example',
    'accounting.example',
    'post-ch.example',
    'revolution-login.example',
    'amazonie.example',
    'amazon-rainforest-help.example',
    'netflix-reviews.example',
  ])('is not raised for the ordinary words in %s', (host) => {
    expect(getCodes(host)).toEqual([]);
  });

  it.each(['paypa.example', 'paypad.example', 'ebya.example', 'dhll.example', 'venom.example'])(
    'is not raised for the merely similar name in %s',
    (host) => {
      expect(getCodes(host)).toEqual([]);
    },
  );
});
