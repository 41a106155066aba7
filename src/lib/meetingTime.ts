import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';
import { formatTime } from './dates';

/** The length that the server assumes for every meeting. */
const MEETING_DURATION_MINUTES = 30;

export function hasMeetingEnded(meetingAt: Date | string): boolean {
  return addMinutes(meetingAt, MEETING_DURATION_MINUTES) <= new Date();
}

/** Returns "14:30–15:00". */
export function formatMeetingHours(meetingAt: string): string {
  return `${formatTime(meetingAt)}–${formatTime(addMinutes(meetingAt, MEETING_DURATION_MINUTES))}`;
}

/** The current minute has not passed. */
export function hasTimePassed(time: Date): boolean {
  return time < startOfMinute(new Date());
}

/** Returns the first full hour after both now and `replacedMeetingAt`. */
export function getDefaultStart(replacedMeetingAt?: string): Date {
  const earliestTime = Math.max(Date.now(), replacedMeetingAt ? Date.parse(replacedMeetingAt) : 0);
  return startOfHour(addHours(earliestTime, 1));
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
