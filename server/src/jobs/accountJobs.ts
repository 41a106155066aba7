import type { Job } from './defineJob.ts';

export const accountJobs: Job[] = [];
