import { notifyDueFollowUps } from '../services/leadFollowUps.ts';
import type { Job } from './defineJob.ts';

export const leadJobs: Job[] = [
  { name: 'notify_due_follow_ups', schedule: '*/15 * * * *', run: notifyDueFollowUps },
];
