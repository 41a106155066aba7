import { INVITATION_EMAIL_JOB, sendInvitationEmail } from '../services/invitationEmail.ts';
import { defineJob } from './defineJob.ts';

export const invitationEmailJob = defineJob(INVITATION_EMAIL_JOB, (context, { invitationId }) =>
  sendInvitationEmail(context, invitationId),
);
