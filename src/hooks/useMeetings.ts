import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { getPlatform } from '@/platform/services';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, type ApiList } from './useApiQuery';

export function useMeetings(): ApiList<Schemas['UpcomingMeeting']> {
  return useApiList('/meetings', { dependsOn: ['meetings', 'blocks'], isPersisted: true });
}

export function useMeetingAnswer(
  meetingId: string,
  action: 'accept' | 'decline' | 'cancel',
): ApiMutation {
  return useApiMutation({
    mutationFn: () =>
      callApi('post', `/meetings/{meetingId}/${action}`, { params: { path: { meetingId } } }),
    changes: ['meetings', 'conversations'],
    errorMessages: {
      meeting_already_answered: 'Someone has already answered or cancelled this meeting.',
      meeting_ended: 'This meeting’s time has passed.',
    },
  });
}

export function useAddToCalendar(meetingId: string): ApiMutation {
  return useApiMutation({
    async mutationFn() {
      const content = await callApi('get', '/meetings/{meetingId}/calendar-file', {
        params: { path: { meetingId } },
        parseAs: 'arrayBuffer',
      });
      await getPlatform().fileSharing.share({
        name: 'meeting.ics',
        mimeType: 'text/calendar',
        content,
      });
    },
    changes: [],
  });
}
