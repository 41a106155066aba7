import { createEvent, type EventAttributes } from 'ics';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { getMeeting, MEETING_DURATION_MS, type Meeting } from './meetings.ts';

/** A calendar replaces an event that has the same UID only when the `sequence` is higher. */
const EVENT_STATES: Record<
  Meeting['meetingStatus'],
  Pick<EventAttributes, 'status' | 'sequence'>
> = {
  proposed: { status: 'TENTATIVE', sequence: 0 },
  accepted: { status: 'CONFIRMED', sequence: 1 },
  declined: { status: 'CANCELLED', sequence: 2 },
  rescheduled: { status: 'CANCELLED', sequence: 2 },
  cancelled: { status: 'CANCELLED', sequence: 2 },
};

/** Returns the meeting as an iCalendar file, with its times in UTC. */
export async function createCalendarFile(
  context: Context,
  caller: Member,
  meetingId: string,
): Promise<string> {
  const meeting = await getMeeting(context, caller, meetingId);
  const start = meeting.meetingAt.getTime();
  const { error, value } = createEvent({
    uid: `${meeting.id}@firmkin`,
    productId: '-//Firmkin//Meetings//EN',
    title: `Meeting with ${meeting.company.name}`,
    // The library escapes LF and CRLF, but a lone CR would end the line.
    description: meeting.text.replace(/\r\n?/g, '\n') || undefined,
    location: meeting.meetingPlace ?? undefined,
    start,
    startInputType: 'utc',
    end: start + MEETING_DURATION_MS,
    endInputType: 'utc',
    ...EVENT_STATES[meeting.meetingStatus],
  });
  if (!value) throw new Error(`cannot write meeting ${meetingId} as iCalendar`, { cause: error });
  return value;
}
