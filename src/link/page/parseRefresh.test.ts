import { parseRefresh } from './parseRefresh';

it.each([
  ['0; url=/next', 0, '/next'],
  ["5;URL='/next'", 5, '/next'],
  [' 2 , Url = "/a b" ignored', 2, '/a b'],
  ['3 /next', 3, '/next'],
  ["0; url='/unclosed", 0, '/unclosed'],
  ['1.9; url=/next', 1, '/next'],
  ['0; urls/next', 0, 'urls/next'],
  ['30', 30, ''],
])('parses %j', (value, delaySeconds, target) => {
  expect(parseRefresh(value)).toEqual({ delaySeconds, target });
});

it.each(['', 'url=/next', '-2; url=/next', '2s; url=/next'])('ignores %j', (value) => {
  expect(parseRefresh(value)).toBeNull();
});
