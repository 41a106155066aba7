import { sendVerificationEmail, verificationEmailJobType } from '../services/emailVerification.ts';
import { invitationEmailJobType, sendInvitationEmail } from '../services/invitationEmail.ts';
import { passwordResetEmailJobType, sendPasswordResetEmail } from '../services/passwordReset.ts';
import { defineJob, type Job } from './defineJob.ts';

export const accountJobs: Job[] = [
  defineJob(verificationEmailJobType, (context, { userId }) =>
    sendVerificationEmail(context, userId),
  ),
  defineJob(passwordResetEmailJobType, (context, { userId }) =>
    sendPasswordResetEmail(context, userId),
  ),
  defineJob(invitationEmailJobType, (context, { invitationId }) =>
    sendInvitationEmail(context, invitationId),
  ),
];
