import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../db/tables/accounts.ts';
import { articles, comments } from '../db/tables/articles.ts';
import { messages } from '../db/tables/messages.ts';
import { reports } from '../db/tables/safety.ts';
import { createNotFoundError } from '../lib/errors.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { runInTransaction, type Context } from './context.ts';
import { findReportSubject, type ReportSubject } from './reportSubjects.ts';
import { eraseDeletedText } from './textErasure.ts';

export const REMOVABLE_TYPES = ['article', 'comment', 'message'] as const;
type RemovableType = (typeof REMOVABLE_TYPES)[number];

export type OpenReport = typeof reports.$inferSelect & {
  reporterEmail: string | null;
  subject: ReportSubject | undefined;
};

/** Returns the oldest `limit` open reports, each with the current content of its subject. */
export async function listOpenReports(context: Context, limit: number): Promise<OpenReport[]> {
  const rows = await context.database
    .select({ report: reports, reporterEmail: users.email })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.reporterUserId))
    .where(isNull(reports.resolvedAt))
    .orderBy(reports.createdAt, reports.id)
    .limit(limit);
  return Promise.all(
    rows.map(async ({ report, reporterEmail }) => ({
      ...report,
      reporterEmail,
      subject: await findReportSubject(context.database, report.subjectType, report.subjectId),
    })),
  );
}

export async function resolveReport(context: Context, reportId: string): Promise<void> {
  const [report] = await context.database
    .update(reports)
    .set({ resolvedAt: context.clock.now() })
    .where(and(eq(reports.id, reportId), isNull(reports.resolvedAt)))
    .returning({ subjectId: reports.subjectId });
  if (!report) throw createNotFoundError('open report', reportId);
  await eraseDeletedText(context, report.subjectId);
}

export async function resolveReportsOfSubject(context: Context, subjectId: string): Promise<void> {
  await context.database
    .update(reports)
    .set({ resolvedAt: context.clock.now() })
    .where(and(eq(reports.subjectId, subjectId), isNull(reports.resolvedAt)));
}

const REMOVALS: Record<RemovableType, (context: Context, id: string) => Promise<unknown>> = {
  article: ({ database }, id) =>
    database.update(articles).set({ status: 'deleted' }).where(eq(articles.id, id)),
  comment: ({ database }, id) =>
    database.update(comments).set({ deleted: true }).where(eq(comments.id, id)),
  // The row stays, because the sequence of a conversation has no gaps.
  message: ({ database, clock }, id) =>
    database
      .update(messages)
      .set({
        removedAt: clock.now(),
        text: '',
        meetingAt: null,
        meetingPlace: null,
        meetingTimeZone: null,
        meetingStatus: null,
      })
      .where(eq(messages.id, id)),
};

/** Removes the content for everyone, erases its text and resolves its reports. */
export async function removeContent(
  context: Context,
  type: RemovableType,
  id: string,
): Promise<void> {
  await runInTransaction(context, async (context) => {
    const subject = await findReportSubject(context.database, type, id);
    if (!subject) throw createNotFoundError(type, id);
    await REMOVALS[type](context, id);
    await resolveReportsOfSubject(context, id);
    if (subject.readerCompanyIds) {
      await emitCompanyChange(context, subject.readerCompanyIds, ['conversations', 'meetings']);
    }
  });
  await eraseDeletedText(context, id);
}
