import { format } from 'date-fns/format';
import { isPast } from 'date-fns/isPast';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { Tone } from '@/constants/theme';
import { formatDate } from './dates';

const REMINDER_HOUR = 9;

/** Returns the local day of `date` and the UTC offset at that day's reminder time. */
export function createFollowUp(date: Date): { date: string; utcOffsetMinutes: number } {
  return {
    date: format(date, 'yyyy-MM-dd'),
    utcOffsetMinutes: -setHours(date, REMINDER_HOUR).getTimezoneOffset(),
  };
}

/** `followUpOn` is a calendar date, which `parseISO` reads as local midnight. */
export function describeFollowUp(followUpOn: string): { label: string; tone: Tone } {
  const date = parseISO(followUpOn);
  if (isToday(date)) return { label: 'Today', tone: 'warning' };
  if (isPast(date)) return { label: `Overdue · ${formatDate(date)}`, tone: 'error' };
  return { label: isTomorrow(date) ? 'Tomorrow' : formatDate(date), tone: 'neutral' };
}
