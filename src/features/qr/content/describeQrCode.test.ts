import { getPassword, getTitle } from './describeQrCode';

describe('getTitle without a label', () => {
  it.each([
    ['url', 'https://menu.example/', 'menu.example'],
    ['url', 'https://menu.example/spring?table=4#top', 'menu.example/spring'],
    ['url', 'https://name:secret@menu.example/', 'menu.example'],
    ['text', '  First line\n\nSecond line', 'First line Second line'],
    ['password', 'secret', 'Untitled'],
    ['password', 'WIFI:T:WPA;S:Maple House;P:secret;;', 'Maple House'],
  ])('titles the %s code %j as %j', (type, content, expected) => {
    expect(getTitle({ type, content, label: null })).toBe(expected);
  });
});

describe('getPassword', () => {
  it.each([
    ['password', 'secret', 'secret'],
    ['password', String.raw`WIFI:T:WPA;S:Home;P:a\;b;;`, 'a;b'],
    ['password', 'WIFI:T:nopass;S:Guest;;', null],
    ['text', 'secret', null],
  ])('reads the %s code %j as %j', (type, content, expected) => {
    expect(getPassword({ type, content })).toBe(expected);
  });
});
