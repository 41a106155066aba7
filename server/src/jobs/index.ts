import { accountJobs } from './accountJobs.ts';
import type { Job } from './defineJob.ts';
import { leadJobs } from './leadJobs.ts';
import { maintenanceJobs } from './maintenanceJobs.ts';
import { notificationJobs } from './notificationJobs.ts';

export const jobs: Job[] = [...accountJobs, ...leadJobs, ...maintenanceJobs, ...notificationJobs];
