import { purgeExpiredRows, purgeUnusedImages } from '../services/purge.ts';
import type { Job } from './defineJob.ts';

export const maintenanceJobs: Job[] = [
  { name: 'purge_expired_rows', schedule: '*/5 * * * *', run: purgeExpiredRows },
  { name: 'purge_unused_images', schedule: '15 3 * * *', run: purgeUnusedImages },
];
