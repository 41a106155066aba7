import { sendVerificationEmail, verificationEmailJobType } from '../services/emailVerification.ts';
import { passwordResetEmailJobType, sendPasswordResetEmail } from '../services/passwordReset.ts';
import { defineJob, type Job } from './defineJob.ts';
import { invitationEmailJob } from './invitationEmail.ts';

export const accountJobs: Job[] = [
  defineJob(verificationEmailJobType, (context, { userId }) =>
    sendVerificationEmail(context, userId),
  ),
  defineJob(passwordResetEmailJobType, (context, { userId }) =>
    sendPasswordResetEmail(context, userId),
  ),
  invitationEmailJob,
];
