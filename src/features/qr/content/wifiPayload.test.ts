import fc from 'fast-check';

import { formatWifiPayload, parseWifiPayload } from './wifiPayload';

describe('formatWifiPayload', () => {
  it.each([
    ['Home', 'secret', false, 'WIFI:T:WPA;S:Home;P:secret;;'],
    ['A;B', String.raw`pa:ss\word`, false, String.raw`WIFI:T:WPA;S:A\;B;P:pa\:ss\\word;;`],
    ['"A",B', '$&', false, String.raw`WIFI:T:WPA;S:\"A\"\,B;P:$&;;`],
    [' Home ', ' secret ', false, 'WIFI:T:WPA;S: Home ;P: secret ;;'],
    ['Home', 'secret', true, 'WIFI:T:WPA;S:Home;P:secret;H:true;;'],
    ['Guest', null, false, 'WIFI:T:nopass;S:Guest;;'],
    ['Guest', null, true, 'WIFI:T:nopass;S:Guest;H:true;;'],
    ['Home', 'x;H:true', false, String.raw`WIFI:T:WPA;S:Home;P:x\;H\:true;;`],
  ])('formats SSID %j, password %j, hidden %j', (ssid, password, isHidden, expected) => {
    expect(formatWifiPayload({ ssid, password, isHidden })).toBe(expected);
  });
});

describe('parseWifiPayload', () => {
  it('restores every network that formatWifiPayload formats', () => {
    const unit = fc.constantFrom(...'\\;,:" \nPSHé😀', 'H:true;');
    const value = fc.string({ unit, minLength: 1 });
    const network = fc.record({ ssid: value, password: fc.option(value), isHidden: fc.boolean() });

    fc.assert(
      fc.property(network, (expected) => {
        expect(parseWifiPayload(formatWifiPayload(expected))).toEqual(expected);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    'secret',
    'WIFI:',
    'WIFI:T:WEP;S:Home;P:secret;;',
    'WIFI:T:WPA;S:Home;P:;;',
    'WIFI:T:WPA;S:Home;P:a:b;;',
    'WIFI:T:WPA;S:Home;P:secret;;\n',
  ])('returns null for %j', (content) => {
    expect(parseWifiPayload(content)).toBeNull();
  });
});
