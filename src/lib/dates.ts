import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { isToday } from 'date-fns/isToday';

type DateInput = Date | string;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function formatTime(date: DateInput): string {
  return format(date, 'HH:mm');
}

/** Returns "5 Mar", with the year unless it is the current one. */
export function formatDate(date: DateInput): string {
  return format(date, isSameYear(date, new Date()) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "at 14:30" for today and "on 5 Mar at 14:30" otherwise, to end a sentence. */
export function formatMoment(date: DateInput): string {
  return isToday(date) ? `at ${formatTime(date)}` : `on ${formatDate(date)} at ${formatTime(date)}`;
}

/** Returns "Just now", "5m ago", "3h ago", "2d ago" or, after a week, the date. */
export function formatAge(date: DateInput): string {
  const minuteCount = differenceInMinutes(new Date(), date);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount}m ago`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)}h ago`;
  if (minuteCount < 7 * MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_DAY)}d ago`;
  return formatDate(date);
}
