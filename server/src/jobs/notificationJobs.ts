import type { Job } from './defineJob.ts';

export const notificationJobs: Job[] = [];
