import { requireUrl } from '../../url';
import { isPrivateHostname } from './isPrivateHostname';

function isPrivateHost(host: string): boolean {
  return isPrivateHostname(requireUrl(`http://${host}/`).hostname);
}

describe('isPrivateHostname', () => {
  it.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.10.20',
    '172.31.255.255',
    '192.168.1.1',
    '[::]',
    '[::1]',
    '[fd12:3456::1]',
    '[fe80::1]',
  ])('matches the address %s', (host) => {
    expect(isPrivateHost(host)).toBe(true);
  });

  it.each([
    '2130706433',
    '0x7f000001',
    '0177.0.0.1',
    '127.1',
    '127.0.0.1.',
    '127.0.0.1..',
    '%31%32%37.0.0.1',
    '１２７。０。０。１',
    '[::ffff:192.168.1.1]',
    '[::192.168.1.1]',
    '[64:ff9b::10.0.0.1]',
    '[2002:c0a8:101::]',
  ])('matches the alternative spelling %s', (host) => {
    expect(isPrivateHost(host)).toBe(true);
  });

  it.each([
    'LOCALHOST',
    'localhost.',
    'app.localhost',
    'printer.local.',
    'nas.home.arpa',
    'router',
  ])('matches the local name %s', (host) => {
    expect(isPrivateHost(host)).toBe(true);
  });

  it.each([
    '172.32.0.1',
    '192.0.2.1',
    '[2001:db8::1]',
    '[::ffff:203.0.113.7]',
    '999.0.0.1..',
    'localhost.example',
    '10.0.0.1.example',
    'shop.local.example',
    'site.example.',
  ])('does not match %s', (host) => {
    expect(isPrivateHost(host)).toBe(false);
  });
});
