import { formatCount, formatLongDate, formatRelativeTime } from './format';

const NOW = new Date('2026-03-12T09:41:00');

it.each([
  ['2026-03-12T09:40:30', 'Just now'],
  ['2026-03-12T09:41:10', 'Just now'],
  ['2026-03-12T09:39:00', '2 min ago'],
  ['2026-03-12T08:30:00', '1 hr ago'],
  ['2026-03-12T11:00:00', 'Today'],
  ['2026-03-11T23:00:00', 'Yesterday'],
  ['2026-03-09T12:00:00', '9 Mar'],
  ['2025-12-31T12:00:00', '31 Dec 2025'],
])('formats the local time %s as "%s"', (localTime, expected) => {
  expect(formatRelativeTime(new Date(localTime).toISOString(), NOW)).toBe(expected);
});

it('formats a long date', () => {
  expect(formatLongDate(NOW.toISOString())).toBe('12 March 2026');
});

it.each([
  [0, '0 codes'],
  [1, '1 code'],
  [5000, '5,000 codes'],
])('formats the count %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'code')).toBe(expected);
});
