import { useMemo } from 'react';
import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { hasMeetingEnded } from '@/lib/meetingTime';
import { getPlatform } from '@/platform/services';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, type ApiList } from './useApiQuery';

/** Omits the meetings that have ended since the list was stored on the device. */
export function useMeetings(): ApiList<Schemas['UpcomingMeeting']> {
  const { items, query } = useApiList('/meetings', {
    dependsOn: ['meetings', 'blocks'],
    isPersisted: true,
  });
  const upcomingItems = useMemo(
    () => items.filter(({ message: { meetingAt } }) => meetingAt && !hasMeetingEnded(meetingAt)),
    [items],
  );
  return { items: upcomingItems, query };
}

/** The mutation takes the meeting's id. */
export function useMeetingAnswer(action: 'accept' | 'decline' | 'cancel'): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (meetingId: string) =>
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
