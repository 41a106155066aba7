import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { definePreparedQuery } from '../db/client.ts';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { messages } from '../db/tables/messages.ts';
import { notifications, type NotificationChannel } from '../db/tables/notifications.ts';
import type { Notification } from '../schemas/notifications.ts';
import type { Context } from './context.ts';
import { isChannelEnabled } from './notificationPreferences.ts';
import { NOTIFICATION_DEFINITIONS } from './notificationTypes.ts';
import { isCompanyUnblocked, isUserUnblocked } from './reachability.ts';
import { companySummaryColumns, userSummaryColumns } from './summaries.ts';

export const PREVIEW_LENGTH = 160;

const { type, subjectId, userId, companyId, actorCompanyId, actorUserId } = notifications;
const ownCompanies = alias(companies, 'own_companies');

const categoryCases = Object.entries(NOTIFICATION_DEFINITIONS).map(
  ([typeName, { category }]) => `WHEN '${typeName}' THEN '${category}'`,
);
const category = sql`(CASE ${type} ${sql.raw(categoryCases.join(' '))} END)::notification_category`;

/** A request that anyone has decided, or a message that the user has read, needs no more attention. */
export const isUnread = sql<boolean>`(${notifications.readAt} IS NULL AND CASE
  WHEN ${type} = 'link_requested'
    THEN (SELECT status = 'pending' FROM links WHERE links.id = ${subjectId})
  WHEN ${type} = 'introduction_requested'
    THEN (SELECT status = 'pending' FROM introductions WHERE introductions.id = ${subjectId})
  WHEN ${type} = 'join_requested'
    THEN (SELECT status = 'pending' FROM memberships WHERE memberships.id = ${subjectId})
  WHEN ${type} IN ('message_addressed', 'meeting_proposed') THEN (
    SELECT subject.sequence > reads.last_read_sequence
    FROM messages AS subject JOIN conversation_reads AS reads USING (conversation_id)
    WHERE subject.id = ${subjectId} AND reads.user_id = ${userId})
  END IS NOT FALSE)`;

/** A company's notifications end with the membership. A rejection is addressed to the person. */
const isRecipientEntitled = sql`(${type} = 'join_rejected' OR EXISTS (
  SELECT FROM memberships
  WHERE memberships.user_id = ${userId} AND memberships.company_id = ${companyId}
    AND memberships.status = 'active'
))`;

const isSubjectPresent = sql`CASE ${type}
  WHEN 'article_commented'
    THEN (SELECT status = 'published' FROM articles WHERE articles.id = ${subjectId})
  WHEN 'lead_follow_up_due' THEN (SELECT true FROM leads WHERE leads.id = ${subjectId})
  WHEN 'join_requested' THEN ${actorUserId} IS NOT NULL
  ELSE true
END`;

const isActorAllowed = sql`(${isUserUnblocked(userId, actorUserId)}
  AND (${actorCompanyId} IS NULL OR ${isCompanyUnblocked(companyId, actorCompanyId)}))`;

const isEitherCompanySuspended = sql`(SELECT bool_or(status = 'suspended') FROM companies AS parties
  WHERE parties.id IN (${companyId}, ${actorCompanyId}))`;

/** True for the `notifications` rows that their user may receive on `channel` now. */
export function isDeliverable(channel: NotificationChannel): SQL {
  return sql`(${isRecipientEntitled} AND ${isSubjectPresent} AND ${isActorAllowed}
    AND NOT ${isEitherCompanySuspended} AND ${isChannelEnabled(userId, category, channel)})`;
}

const subjectName = sql<string | null>`CASE
  WHEN ${type} = 'article_commented'
    THEN (SELECT title FROM articles WHERE articles.id = ${subjectId})
  WHEN ${type} = 'lead_follow_up_due'
    THEN (SELECT company_name FROM leads WHERE leads.id = ${subjectId})
  WHEN ${type} = 'leads_unassigned' THEN (
    SELECT member.display_name FROM memberships JOIN users AS member ON member.id = user_id
    WHERE memberships.id = ${subjectId})
  WHEN ${type} IN ('introduction_requested', 'introduction_accepted', 'introduction_declined') THEN (
    SELECT target.name FROM introductions JOIN companies AS target ON target.id = target_company_id
    WHERE introductions.id = ${subjectId})
END`;

const subjectText = sql<string | null>`left(CASE
  WHEN ${type} = 'link_requested' THEN (SELECT note FROM links WHERE links.id = ${subjectId})
  WHEN ${type} = 'introduction_requested'
    THEN (SELECT note FROM introductions WHERE introductions.id = ${subjectId})
  WHEN ${messages.removedAt} IS NULL THEN coalesce(${messages.meetingPlace}, ${messages.text})
END, ${PREVIEW_LENGTH})`;

type NotificationLoader = (
  context: Context,
  placeholderValues: { limit: number } & Record<string, unknown>,
) => Promise<(Notification & { userId: string })[]>;

/**
 * Returns a loader of the notifications that match `conditions` and are deliverable on `channel`,
 * newest first and with their text. It is prepared, because planning costs more than execution.
 */
export function defineNotificationLoader(
  channel: NotificationChannel,
  conditions: (SQL | undefined)[],
): NotificationLoader {
  const getQuery = definePreparedQuery((database) =>
    database
      .select({
        notification: {
          id: notifications.id,
          userId,
          type,
          subjectId,
          createdAt: notifications.createdAt,
          isUnread,
        },
        actorCompany: companySummaryColumns,
        actorUser: userSummaryColumns,
        companyName: ownCompanies.name,
        conversationId: messages.conversationId,
        subjectName,
        subjectText,
      })
      .from(notifications)
      .innerJoin(ownCompanies, eq(ownCompanies.id, companyId))
      .leftJoin(companies, eq(companies.id, actorCompanyId))
      .leftJoin(users, eq(users.id, actorUserId))
      .leftJoin(messages, eq(messages.id, subjectId))
      .where(and(...conditions, isDeliverable(channel)))
      .orderBy(desc(notifications.createdAt), desc(notifications.id))
      .limit(sql.placeholder('limit'))
      .prepare(`load_notifications_${channel}`),
  );

  return async (context, placeholderValues) => {
    const rows = await getQuery(context.database).execute(placeholderValues);
    return rows.map(({ notification, actorCompany, actorUser, ...row }) => {
      const definition = NOTIFICATION_DEFINITIONS[notification.type];
      const content = definition.describe({
        subjectId: notification.subjectId,
        companyName: row.companyName,
        actorName: actorUser?.displayName ?? 'Deleted user',
        actorCompanyId: actorCompany?.id ?? '',
        actorCompanyName: actorCompany?.name ?? '',
        conversationId: row.conversationId ?? '',
        subjectName: row.subjectName ?? '',
        subjectText: row.subjectText ?? '',
      });
      return {
        ...notification,
        ...content,
        category: definition.category,
        actorCompany,
        actorUser,
      };
    });
  };
}
