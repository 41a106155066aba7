import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDate } from './dates';

const LABELS_BY_DAY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Returns "Yesterday", "Today", "Tomorrow" or "Friday, 5 Mar". */
export function formatDayLabel(date: Date | string): string {
  const dayOffset = differenceInCalendarDays(date, new Date());
  return LABELS_BY_DAY_OFFSET[dayOffset] ?? `${format(date, 'EEEE')}, ${formatDate(date)}`;
}
