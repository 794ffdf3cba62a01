const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** @example formatNumber(1200) // '1,200' */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** @example formatCount(1200, 'code') // '1,200 codes' */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** @example formatLongDate('2026-03-02T12:00:00Z') // '2 March 2026' */
export function formatLongDate(isoDate: string): string {
  const date = new Date(isoDate);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}

/** Returns "2 Mar 2026", or "2 Mar" if `now` is given and is in the same year. */
export function formatShortDate(isoDate: string, now?: Date): string {
  const date = new Date(isoDate);
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]?.slice(0, 3)}`;
  const isCurrentYear = date.getFullYear() === now?.getFullYear();
  return isCurrentYear ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}

/** Returns "Today", "Yesterday" or a short date, by the phone's calendar. */
export function formatRelativeDay(isoDate: string, now: Date): string {
  const day = new Date(isoDate).toDateString();
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (day === now.toDateString()) return 'Today';
  if (day === yesterday.toDateString()) return 'Yesterday';
  return formatShortDate(isoDate, now);
}

/** Returns "Just now", "2 min ago", "3 hr ago" within the same day, then the relative day. */
export function formatRelativeTime(isoDate: string, now: Date): string {
  const date = new Date(isoDate);
  const elapsedMs = now.getTime() - date.getTime();
  if (Math.abs(elapsedMs) < MINUTE_MS) return 'Just now';
  if (elapsedMs < 0) return formatRelativeDay(isoDate, now);
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (date.toDateString() === now.toDateString())
    return `${Math.floor(elapsedMs / HOUR_MS)} hr ago`;
  return formatRelativeDay(isoDate, now);
}
