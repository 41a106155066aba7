import { defineRoute, type Route } from '../http/defineRoute.ts';
import { meetingParamsSchema, upcomingMeetingSchema } from '../schemas/meetings.ts';
import { messageSchema } from '../schemas/messages.ts';
import { createPageSchema, timePageQuerySchema } from '../schemas/pagination.ts';
import { answerMeeting, type MeetingAnswer } from '../services/meetingAnswers.ts';
import { createCalendarFile } from '../services/meetingCalendar.ts';
import { listUpcomingMeetings } from '../services/meetings.ts';

function defineAnswerRoute(action: string, answer: MeetingAnswer, summary: string): Route {
  return defineRoute(
    {
      method: 'post',
      path: `/meetings/{meetingId}/${action}`,
      operationId: `${action}Meeting`,
      summary,
      access: 'member',
      params: meetingParamsSchema,
      response: messageSchema,
      errors: { own_meeting: 403, meeting_already_answered: 409, meeting_ended: 409 },
    },
    ({ context, caller, params }) => answerMeeting(context, caller, params.meetingId, answer),
  );
}

export const meetingRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/meetings',
      operationId: 'listMeetings',
      summary: "List the company's upcoming meetings, soonest first",
      access: 'member',
      query: timePageQuerySchema,
      response: createPageSchema(upcomingMeetingSchema),
    },
    ({ context, caller, query }) => listUpcomingMeetings(context, caller, query),
  ),

  defineAnswerRoute('accept', 'accepted', "Accept the other company's proposal"),
  defineAnswerRoute('decline', 'declined', "Decline the other company's proposal"),
  defineAnswerRoute('cancel', 'cancelled', 'Cancel a proposed or accepted meeting'),

  defineRoute(
    {
      method: 'get',
      path: '/meetings/{meetingId}/calendar-file',
      operationId: 'getMeetingCalendarFile',
      summary: 'Get a meeting as an iCalendar file',
      access: 'member',
      params: meetingParamsSchema,
      rawResponseType: 'text/calendar',
    },
    async ({ context, caller, params, response }) => {
      const content = await createCalendarFile(context, caller, params.meetingId);
      response.attachment('meeting.ics').send(content);
    },
  ),
];
