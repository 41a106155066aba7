import type { PushSender } from '../src/lib/pushSender.ts';

export interface RecordedPush {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface RecordingPushSender extends PushSender {
  pushes: RecordedPush[];
}

export function createRecordingPushSender(): RecordingPushSender {
  const pushes: RecordedPush[] = [];
  return {
    pushes,
    send(token, title, body, data) {
      pushes.push({ token, title, body, data });
      return Promise.resolve();
    },
  };
}
