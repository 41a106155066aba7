import { describe, expect, test } from 'vitest';
import { createCompany, createMember } from '../dev/factories.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../src/lib/time.ts';
import { createMessagingHelpers } from './support/messaging.ts';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();
const { context, clock, createClient, listItems } = server;
const {
  createCompanyPair,
  sendMessage,
  proposeMeeting,

  recordEvents,
  listUnreadNotificationTypes,
  blockCompany,
} = createMessagingHelpers(server);

async function createProposal(overrides?) {
  const pair = await createCompanyPair();
  return { ...pair, meeting: await proposeMeeting(pair.ana, pair.ben, overrides) };
}

const answerMeeting = (user, meeting, action) =>
  createClient(user).post(`/meetings/${meeting.id}/${action}`);

async function getCalendarLines(user, meeting) {
  const response = await createClient(user)
    .get(`/meetings/${meeting.id}/calendar-file`)
    .expect('Content-Type', /^text\/calendar/);
  return response.text.replace(/\r\n[ \t]/g, '').split(/\r\n|\r|\n/);
}

describe('answers', () => {
  test('a proposal notifies the members of the other company', async () => {
    const { ben } = await createProposal();

    expect(await listUnreadNotificationTypes(ben)).toEqual(['meeting_proposed']);
  });

  describe.each([
    ['accept', 'accepted'],
    ['decline', 'declined'],
    ['cancel', 'cancelled'],
  ])('%s by the other company', (action, meetingStatus) => {
    test(`makes the meeting ${meetingStatus}`, async () => {
      const { ben, meeting } = await createProposal();

      const response = await answerMeeting(ben, meeting, action);

      expect(response.body).toMatchObject({ id: meeting.id, meetingStatus });
    });

    test('notifies the proposer', async () => {
      const { ana, ben, meeting } = await createProposal();

      await answerMeeting(ben, meeting, action);

      expect(await listUnreadNotificationTypes(ana)).toEqual([`meeting_${meetingStatus}`]);
    });
  });

  test("an answer reaches the proposer's open app", async () => {
    const { ana, ben, meeting } = await createProposal();
    const events = await recordEvents(ana, 'resource:changed');

    await answerMeeting(ben, meeting, 'accept');

    expect((await events.getPayloads()).flatMap(({ resources }) => resources)).toContain(
      'meetings',
    );
  });

  test('the proposing company cannot accept', async () => {
    const { ana, meeting } = await createProposal();

    const response = await answerMeeting(
      await createMember(context, ana.companyId),
      meeting,
      'accept',
    );

    expect(response.body).toMatchObject({ status: 403, code: 'own_meeting' });
  });

  test('the proposing company can cancel an accepted meeting', async () => {
    const { ana, ben, meeting } = await createProposal();
    await answerMeeting(ben, meeting, 'accept');

    expect((await answerMeeting(ana, meeting, 'cancel')).body.meetingStatus).toBe('cancelled');
  });

  test('a third company cannot see the meeting', async () => {
    const { meeting } = await createProposal();
    const { admin } = await createCompany(context);

    expect((await answerMeeting(admin, meeting, 'cancel')).status).toBe(404);
  });

  test('a repeated answer succeeds and notifies once', async () => {
    const { ana, ben, meeting } = await createProposal();
    await answerMeeting(ben, meeting, 'accept');

    await answerMeeting(ben, meeting, 'accept').expect(200);

    expect(await listUnreadNotificationTypes(ana)).toEqual(['meeting_accepted']);
  });

  test('exactly one of two concurrent, different answers succeeds', async () => {
    const { ben, meeting } = await createProposal();

    const responses = await Promise.all(
      ['accept', 'decline'].map((action) => answerMeeting(ben, meeting, action)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a meeting that has ended cannot be accepted', async () => {
    const { ben, meeting } = await createProposal();
    clock.advance(2 * HOUR_MS);

    expect((await answerMeeting(ben, meeting, 'accept')).body.code).toBe('meeting_ended');
  });

  test('another time replaces the proposal', async () => {
    const { ana, ben, meeting, conversationId } = await createProposal();

    await proposeMeeting(ben, ana, { replacedMeetingId: meeting.id });

    const items = await listItems(ana, `/conversations/${conversationId}/messages`);
    expect(items.map(({ meetingStatus }) => meetingStatus)).toEqual(['proposed', 'rescheduled']);
  });

  test('another time for a cancelled proposal is refused and not stored', async () => {
    const { ana, ben, meeting, conversationId } = await createProposal();
    await answerMeeting(ana, meeting, 'cancel');

    const { code } = await sendMessage(ben, ana, {
      meetingAt: meeting.meetingAt,
      replacedMeetingId: meeting.id,
    });

    expect(code).toBe('meeting_already_answered');
    expect(await listItems(ana, `/conversations/${conversationId}/messages`)).toHaveLength(1);
  });
});

describe('upcoming meetings', () => {
  async function proposeAfterMinutes(sender, receiver, minuteOffsets) {
    const now = clock.now();
    for (const minutes of minuteOffsets) {
      const meetingAt = addMilliseconds(now, minutes * MINUTE_MS);
      await proposeMeeting(sender, receiver, { meetingAt, meetingPlace: `Stand ${minutes}` });
    }
  }

  test('are listed soonest first until they end', async () => {
    const { ana, ben } = await createCompanyPair();
    await proposeAfterMinutes(ana, ben, [120, -40, -10]);

    expect(await listItems(ben, '/meetings')).toMatchObject([
      { company: { name: 'Nordwell' }, message: { meetingPlace: 'Stand -10' } },
      { company: { name: 'Nordwell' }, message: { meetingPlace: 'Stand 120' } },
    ]);
  });

  test.each([
    ['declined', ({ ben, meeting }) => answerMeeting(ben, meeting, 'decline')],
    ['with a blocked company', ({ ana, ben }) => blockCompany(ben, ana)],
  ])('omit a meeting that is %s', async (_title, arrange) => {
    const proposal = await createProposal();
    await arrange(proposal);

    expect(await listItems(proposal.ana, '/meetings')).toEqual([]);
  });

  test('overlap when they start less than 30 minutes apart', async () => {
    const { ana, ben } = await createCompanyPair();
    await proposeAfterMinutes(ana, ben, [60, 89, 119]);

    const items = await listItems(ana, '/meetings');

    expect(items.map(({ hasOverlap }) => hasOverlap)).toEqual([true, true, false]);
  });

  test('overlap with a meeting on another page', async () => {
    const { ana, ben } = await createCompanyPair();
    await proposeAfterMinutes(ana, ben, [60, 60]);
    const { body } = await createClient(ana).get('/meetings?limit=1');

    const items = await listItems(ana, `/meetings?limit=1&cursor=${body.nextCursor}`);

    expect(items).toMatchObject([{ hasOverlap: true }]);
    expect(items[0].message.id).not.toBe(body.items[0].message.id);
  });
});

describe('calendar file', () => {
  test('has 09:00 UTC for 10:00 in Berlin on the day that the clocks change', async () => {
    const { ben, meeting } = await createProposal({ meetingAt: '2027-10-31T10:00:00+01:00' });

    expect(await getCalendarLines(ben, meeting)).toEqual(
      expect.arrayContaining(['DTSTART:20271031T090000Z', 'DTEND:20271031T093000Z']),
    );
  });

  test('keeps its UID when the status changes', async () => {
    const { ben, meeting } = await createProposal();
    const uid = (await getCalendarLines(ben, meeting)).find((line) => line.startsWith('UID:'));

    await answerMeeting(ben, meeting, 'accept');

    expect(await getCalendarLines(ben, meeting)).toEqual(
      expect.arrayContaining([uid, 'STATUS:CONFIRMED', 'SEQUENCE:1']),
    );
  });

  test("escapes the users' text", async () => {
    const { ben, meeting } = await createProposal({
      text: 'Agenda\r\nEND:VEVENT\rBEGIN:VALARM',
      meetingPlace: 'Halle 3, Süd; A\\B',
    });

    expect(await getCalendarLines(ben, meeting)).toEqual(
      expect.arrayContaining([
        'DESCRIPTION:Agenda\\nEND:VEVENT\\nBEGIN:VALARM',
        'LOCATION:Halle 3\\, Süd\\; A\\\\B',
      ]),
    );
  });
});
