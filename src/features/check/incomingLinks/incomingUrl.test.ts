import fc from 'fast-check';

import { getDeepLinkText, redirectSystemPath } from './incomingUrl';

describe('getDeepLinkText', () => {
  it.each([
    ['check?url=https%3A%2F%2Fa.example%2F%3Fx%3Da%2Bb%2526c', 'https://a.example/?x=a+b%26c'],
    ['check?url=a.example%2Fb+c', 'a.example/b+c'],
    ['/check/?from=widget&url=a.example&mode=1#top', 'a.example'],
    ['check?url=https://a.example/p?x%3D1%26y%3D2', 'https://a.example/p?x=1&y=2'],
    ['check?url=https://a.example/?x=a%26b&y=2#top', 'https://a.example/?x=a%26b&y=2#top'],
    ['check?url=a.example/100%', 'a.example/100%'],
  ])('reads shortlinkchecker://%s', (suffix, expectedText) => {
    expect(getDeepLinkText(`shortlinkchecker://${suffix}`)).toBe(expectedText);
  });

  it.each([
    'shortlinkchecker://check',
    'shortlinkchecker://check?url=',
    'shortlinkchecker://check?url=&mode=1',
    'shortlinkchecker://checks?url=a.example',
    'https://a.example/check?url=b.example',
  ])('returns null for %s', (appUrl) => {
    expect(getDeepLinkText(appUrl)).toBeNull();
  });

  it('restores any encoded text exactly', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', minLength: 1 }), (text) => {
        const appUrl = `shortlinkchecker://check?url=${encodeURIComponent(text)}`;
        expect(getDeepLinkText(appUrl)).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe('redirectSystemPath', () => {
  it.each([
    'shortlinkchecker://expo-sharing',
    'shortlinkchecker://check?url=a.example',
    'shortlinkchecker://check',
  ])('routes %s to the Check tab', (path) => {
    expect(redirectSystemPath({ path })).toBe('/');
  });

  it.each(['shortlinkchecker://settings', 'shortlinkchecker://check/1234'])(
    'keeps %s unchanged',
    (path) => {
      expect(redirectSystemPath({ path })).toBe(path);
    },
  );
});
