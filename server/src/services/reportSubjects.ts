import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import { users } from '../db/tables/accounts.ts';
import { articles, comments } from '../db/tables/articles.ts';
import { companies } from '../db/tables/companies.ts';
import { conversations, messages } from '../db/tables/messages.ts';
import type { CreateReportRequest } from '../schemas/safety.ts';

export interface ReportSubject {
  /** The company and the user that are responsible for the subject. */
  companyId?: string;
  userId?: string | null;
  text: string;
  /** A deleted article or comment keeps its text only while it has an open report. */
  isDeleted?: boolean;
  /** The only companies that can read the subject. Absent when every company can. */
  readerCompanyIds?: string[];
}

type SubjectType = CreateReportRequest['subjectType'];
type SubjectQuery = (database: Database, id: string) => Promise<ReportSubject[]>;

const SUBJECT_QUERIES: Record<SubjectType, SubjectQuery> = {
  company: (database, id) =>
    database
      .select({
        companyId: companies.id,
        text: sql<string>`concat_ws(E'\n', ${companies.name}, ${companies.description})`,
      })
      .from(companies)
      .where(eq(companies.id, id)),
  user: (database, id) =>
    database
      .select({
        userId: users.id,
        text: sql<string>`concat_ws(E'\n', ${users.displayName}, ${users.title})`,
      })
      .from(users)
      .where(eq(users.id, id)),
  article: (database, id) =>
    database
      .select({
        companyId: articles.companyId,
        userId: articles.authorId,
        text: sql<string>`concat_ws(E'\n', ${articles.title}, ${articles.bodyMd})`,
        isDeleted: sql<boolean>`${articles.status} = 'deleted'`,
      })
      .from(articles)
      .where(and(eq(articles.id, id), isNotNull(articles.publishedAt))),
  comment: (database, id) =>
    database
      .select({
        companyId: comments.companyId,
        userId: comments.userId,
        text: comments.body,
        isDeleted: comments.deleted,
      })
      .from(comments)
      .where(eq(comments.id, id)),
  message: (database, id) =>
    database
      .select({
        companyId: messages.senderCompanyId,
        userId: messages.senderUserId,
        text: sql<string>`concat_ws(E'\n', ${messages.text}, ${messages.meetingPlace})`,
        readerCompanyIds: sql<
          string[]
        >`ARRAY[${conversations.companyAId}, ${conversations.companyBId}]`,
      })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(eq(messages.id, id)),
};

/** Returns undefined for a subject that is missing or was never published. */
export async function findReportSubject(
  database: Database,
  subjectType: SubjectType,
  subjectId: string,
): Promise<ReportSubject | undefined> {
  const [subject] = await SUBJECT_QUERIES[subjectType](database, subjectId);
  return subject;
}
