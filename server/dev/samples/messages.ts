import { randomUUID } from 'node:crypto';
import { getConversationId } from '../../src/lib/conversationId.ts';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.ts';
import { connectSocket, emitValidEvent } from '../socketClient.ts';
import { getEmptyInput, type Sample, type Fixture } from './fixture.ts';

export const SAMPLE_MESSAGE_TEXT = 'Could we talk about your valves?';

function getConversationParams({ own, other }: Fixture): { conversationId: string } {
  return { conversationId: getConversationId(own.id, other.id) };
}

function createMeetingProposal(fixture: Fixture): object {
  return {
    ...getConversationParams(fixture),
    clientId: randomUUID(),
    text: SAMPLE_MESSAGE_TEXT,
    meetingAt: addMilliseconds(fixture.context.clock.now(), DAY_MS).toISOString(),
    meetingPlace: 'Hall 14, stand C32',
    meetingTimeZone: 'Europe/Berlin',
  };
}

/** Sends a meeting proposal from `sender`, and returns its id. */
async function proposeMeeting(fixture: Fixture, sender: Fixture['own']): Promise<string> {
  const socket = await connectSocket(fixture.serverUrl, sender.admin.token);
  try {
    const { message } = await emitValidEvent<{ message: { id: string } }>(
      socket,
      'message:send',
      createMeetingProposal(fixture),
    );
    return message.id;
  } finally {
    socket.close();
  }
}

const getConversationInput: Sample = async (fixture) => {
  await proposeMeeting(fixture, fixture.other);
  return { params: getConversationParams(fixture) };
};

const getIncomingMeetingInput: Sample = async (fixture) => ({
  params: { meetingId: await proposeMeeting(fixture, fixture.other) },
});

export const messageSamples: Record<string, Sample> = {
  listConversations: getEmptyInput,
  countUnreadConversations: getEmptyInput,
  getConversation: getConversationInput,
  listMessages: getConversationInput,
  markConversationRead: async (fixture) => ({
    ...(await getConversationInput(fixture)),
    body: { sequence: 1 },
  }),

  listMeetings: getEmptyInput,
  acceptMeeting: getIncomingMeetingInput,
  declineMeeting: getIncomingMeetingInput,
  cancelMeeting: async (fixture) => ({
    params: { meetingId: await proposeMeeting(fixture, fixture.own) },
  }),
  getMeetingCalendarFile: getIncomingMeetingInput,

  'thread:join': (fixture) => ({ body: getConversationParams(fixture) }),
  'message:send': (fixture) => ({ body: createMeetingProposal(fixture) }),
};
