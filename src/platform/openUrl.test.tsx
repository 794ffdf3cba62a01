import { Linking, Platform } from 'react-native';

import { openUrl } from './openUrl';

beforeEach(jest.clearAllMocks);

it('opens a web URL with its bytes unchanged', async () => {
  await openUrl('https://site.example/p?x=a+b%26c#top');

  expect(Linking.openURL).toHaveBeenCalledWith('https://site.example/p?x=a+b%26c#top');
});

it('encodes the URL as RFC 3986 on iOS only', async () => {
  await openUrl('https://site.example/?a|b%20c');

  const query = Platform.select({ ios: 'a%7Cb%20c', android: 'a|b%20c' });
  expect(Linking.openURL).toHaveBeenCalledWith(`https://site.example/?${query}`);
});

it.each(['javascript:alert(1)', 'intent://scan#Intent;end', 'tel:123', 'not a URL'])(
  'does not open %s',
  async (url) => {
    await expect(openUrl(url)).rejects.toThrow('http or https');

    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);
