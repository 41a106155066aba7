import { randomUUID } from 'node:crypto';
import { getConversationId } from '../../src/lib/conversationId.ts';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.ts';
import { connectSocket, emitValidEvent } from '../socketClient.ts';
import { getEmptyInput, type Sample, type Scene } from './scene.ts';

export const SAMPLE_MESSAGE_TEXT = 'Could we talk about your valves?';

function getConversationParams({ own, other }: Scene): { conversationId: string } {
  return { conversationId: getConversationId(own.id, other.id) };
}

function createMeetingProposal(scene: Scene): object {
  return {
    ...getConversationParams(scene),
    clientId: randomUUID(),
    text: SAMPLE_MESSAGE_TEXT,
    meetingAt: addMilliseconds(scene.context.clock.now(), DAY_MS).toISOString(),
    meetingPlace: 'Hall 14, stand C32',
    meetingTimeZone: 'Europe/Berlin',
  };
}

/** Sends a meeting proposal from `sender`, and returns its id. */
async function proposeMeeting(scene: Scene, sender: Scene['own']): Promise<string> {
  const socket = await connectSocket(scene.serverUrl, sender.admin.token);
  try {
    const { message } = await emitValidEvent<{ message: { id: string } }>(
      socket,
      'message:send',
      createMeetingProposal(scene),
    );
    return message.id;
  } finally {
    socket.close();
  }
}

const getConversationInput: Sample = async (scene) => {
  await proposeMeeting(scene, scene.other);
  return { params: getConversationParams(scene) };
};

const getIncomingMeetingInput: Sample = async (scene) => ({
  params: { meetingId: await proposeMeeting(scene, scene.other) },
});

export const messageSamples: Record<string, Sample> = {
  listConversations: getEmptyInput,
  countUnreadConversations: getEmptyInput,
  getConversation: getConversationInput,
  listMessages: getConversationInput,
  markConversationRead: async (scene) => ({
    ...(await getConversationInput(scene)),
    body: { sequence: 1 },
  }),

  listMeetings: getEmptyInput,
  acceptMeeting: getIncomingMeetingInput,
  declineMeeting: getIncomingMeetingInput,
  cancelMeeting: async (scene) => ({
    params: { meetingId: await proposeMeeting(scene, scene.own) },
  }),
  getMeetingCalendarFile: getIncomingMeetingInput,

  'thread:join': (scene) => ({ body: getConversationParams(scene) }),
  'message:send': (scene) => ({ body: createMeetingProposal(scene) }),
};
