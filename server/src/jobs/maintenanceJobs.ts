import type { Job } from './defineJob.ts';

export const maintenanceJobs: Job[] = [];
