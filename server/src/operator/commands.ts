import { inspect } from 'node:util';
import { z } from 'zod';
import { emailSchema, idSchema } from '../schemas/primitives.ts';
import { getUser, getUserIdByEmail } from '../services/accounts.ts';
import { appointAdmin } from '../services/adminAppointment.ts';
import type { Context } from '../services/context.ts';
import {
  listOpenReports,
  REMOVABLE_TYPES,
  removeContent,
  resolveReport,
  type OpenReport,
} from '../services/moderation.ts';
import {
  restoreCompany,
  restoreUser,
  suspendCompany,
  suspendUser,
} from '../services/suspensions.ts';
import { defineCommand, type Command } from './defineCommand.ts';

const LISTED_REPORT_COUNT = 100;

const userSchema = z.union([idSchema, emailSchema], 'must be a user id or an email address');

async function resolveUserId(context: Context, idOrEmail: string): Promise<string> {
  return idOrEmail.includes('@')
    ? getUserIdByEmail(context, idOrEmail)
    : (await getUser(context, idOrEmail)).id;
}

/** `inspect` escapes control characters, so users' text cannot send commands to the terminal. */
function formatReport({ id, createdAt, reason, details, subject, ...report }: OpenReport): string {
  return inspect({
    id,
    createdAt,
    reporter: report.reporterEmail,
    reason,
    details,
    subject: `${report.subjectType} ${report.subjectId}`,
    companyId: subject?.companyId ?? null,
    userId: subject?.userId ?? null,
    content: subject?.text ?? null,
    isDeleted: subject ? Boolean(subject.isDeleted) : true,
  });
}

export const commands: Record<string, Command> = {
  reports: defineCommand(
    `List the ${LISTED_REPORT_COUNT} oldest open reports`,
    {},
    async (context) => {
      const reports = await listOpenReports(context, LISTED_REPORT_COUNT);
      return reports.length > 0 ? reports.map(formatReport).join('\n') : 'No open reports.';
    },
  ),
  resolve: defineCommand(
    'Close a report without acting on it',
    { reportId: idSchema },
    async (context, { reportId }) => {
      await resolveReport(context, reportId);
      return `Resolved report ${reportId}.`;
    },
  ),
  remove: defineCommand(
    'Remove an article, comment or message',
    { type: z.enum(REMOVABLE_TYPES), id: idSchema },
    async (context, { type, id }) => {
      await removeContent(context, type, id);
      return `Removed ${type} ${id}.`;
    },
  ),
  'suspend-user': defineCommand(
    'Sign a user out and refuse their sign-ins',
    { user: userSchema },
    async (context, { user }) => {
      await suspendUser(context, await resolveUserId(context, user));
      return `Suspended user ${user}.`;
    },
  ),
  'restore-user': defineCommand(
    'Lift the suspension of a user',
    { user: userSchema },
    async (context, { user }) => {
      await restoreUser(context, await resolveUserId(context, user));
      return `Restored user ${user}.`;
    },
  ),
  'suspend-company': defineCommand(
    'Hide a company and lock its members out of it',
    { companyId: idSchema },
    async (context, { companyId }) => {
      await suspendCompany(context, companyId);
      return `Suspended company ${companyId}.`;
    },
  ),
  'restore-company': defineCommand(
    'Lift the suspension of a company',
    { companyId: idSchema },
    async (context, { companyId }) => {
      await restoreCompany(context, companyId);
      return `Restored company ${companyId}.`;
    },
  ),
  'appoint-admin': defineCommand(
    'Make a user an admin of a company',
    { companyId: idSchema, user: userSchema },
    async (context, { companyId, user }) => {
      await appointAdmin(context, companyId, await resolveUserId(context, user));
      return `Appointed ${user} as an admin of company ${companyId}.`;
    },
  ),
};
