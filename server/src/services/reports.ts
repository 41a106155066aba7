import { isNull } from 'drizzle-orm';
import { reports } from '../db/tables/safety.ts';
import { createNotFoundError } from '../lib/errors.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { HOUR_MS } from '../lib/time.ts';
import type { CreateReportRequest } from '../schemas/safety.ts';
import type { SignedInUser } from './access.ts';
import type { Context } from './context.ts';
import { findReportSubject, type ReportSubject } from './reportSubjects.ts';

const REPORT_LIMIT: RateLimit = { name: 'reports', maxCount: 30, windowMs: HOUR_MS };

function canReadSubject(
  caller: SignedInUser,
  { isDeleted, readerCompanyIds }: ReportSubject,
): boolean {
  if (isDeleted) return false;
  return !readerCompanyIds || readerCompanyIds.some((id) => id === caller.companyId);
}

/** A second report of the same subject by the same user updates the open one. */
export async function createReport(
  context: Context,
  caller: SignedInUser,
  { subjectType, subjectId, reason, details = '' }: CreateReportRequest,
): Promise<void> {
  await context.rateLimiter.consume(REPORT_LIMIT, caller.userId);
  const subject = await findReportSubject(context.database, subjectType, subjectId);
  if (!subject || !canReadSubject(caller, subject)) {
    throw createNotFoundError(subjectType, subjectId);
  }

  await context.database
    .insert(reports)
    .values({
      reporterUserId: caller.userId,
      subjectType,
      subjectId,
      reason,
      details,
      createdAt: context.clock.now(),
    })
    .onConflictDoUpdate({
      target: [reports.reporterUserId, reports.subjectId],
      targetWhere: isNull(reports.resolvedAt),
      set: { reason, details },
    });
}
