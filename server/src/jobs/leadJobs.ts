import type { Job } from './defineJob.ts';

export const leadJobs: Job[] = [];
