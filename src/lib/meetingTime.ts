import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { formatTime } from './dates';

/** The length that the server assumes for every meeting. */
const MEETING_DURATION_MINUTES = 30;

const TIME_OF_DAY_PATTERN = /^(\d{1,2})[:.,h ]?([0-5]\d)?\s*(am|pm)?$/i;

export function hasMeetingEnded(meetingAt: Date | string): boolean {
  return addMinutes(meetingAt, MEETING_DURATION_MINUTES) <= new Date();
}

/** Returns "14:30–15:00". */
export function formatMeetingHours(meetingAt: string): string {
  return `${formatTime(meetingAt)}–${formatTime(addMinutes(meetingAt, MEETING_DURATION_MINUTES))}`;
}

/** Reads "14:30", "14.30", "1430", "9" or "2:30 pm". Returns null for any other text. */
function parseTimeOfDay(text: string): { hours: number; minutes: number } | null {
  const [, hourDigits, minuteDigits = '0', period] = TIME_OF_DAY_PATTERN.exec(text.trim()) ?? [];
  const hours = Number(hourDigits);
  const minutes = Number(minuteDigits);
  if (hourDigits === undefined || hours > (period ? 12 : 23)) return null;
  if (!period) return { hours, minutes };
  return { hours: (hours % 12) + (period.toLowerCase() === 'pm' ? 12 : 0), minutes };
}

/** Returns the instant of `timeText` on `day` ("2027-10-31") in the device's time zone, or null. */
export function parseLocalTime(day: string, timeText: string): Date | null {
  const time = parseTimeOfDay(timeText);
  return time && set(parseISO(day), time);
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function getWallClock(instant: string, timeZone: string): { weekday: string; time: string } {
  const date = new Date(instant);
  return {
    weekday: date.toLocaleDateString('en-GB', { timeZone, weekday: 'short' }),
    time: date.toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' }),
  };
}

/** Returns "10:00 in Berlin", with the weekday if that differs too, or null for the viewer's time. */
export function describeProposerTime(
  meetingAt: string,
  proposerTimeZone: string,
  viewerTimeZone: string,
): string | null {
  try {
    const proposer = getWallClock(meetingAt, proposerTimeZone);
    const viewer = getWallClock(meetingAt, viewerTimeZone);
    const city = proposerTimeZone.replace(/.*\//, '').replace(/_/g, ' ');
    if (proposer.weekday !== viewer.weekday)
      return `${proposer.weekday} ${proposer.time} in ${city}`;
    return proposer.time === viewer.time ? null : `${proposer.time} in ${city}`;
  } catch {
    // The device's time zone database can be older than the proposer's.
    return null;
  }
}
