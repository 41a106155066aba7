import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import publicMailProviders from 'email-providers/all.json' with { type: 'json' };
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';
import { memberships } from '../db/tables/memberships.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { lockCompanies } from './companyLocks.ts';
import type { Context } from './context.ts';

/** Well-known providers that the `email-providers` list lacks. */
const UNLISTED_MAIL_PROVIDERS = [
  'duck.com',
  'fastmail.com',
  'mailfence.com',
  'mozmail.com',
  'posteo.de',
  'posteo.net',
  'startmail.com',
  'tuta.com',
  'tuta.io',
  'tutamail.com',
  'tutanota.com',
  'zohomail.com',
];
const PUBLIC_MAIL_DOMAINS = new Set([...publicMailProviders, ...UNLISTED_MAIL_PROVIDERS]);

/**
 * Sets the company's badge to the domain of its longest-standing admin who has verified an address
 * that is not at a public mail provider. Call it inside each transaction that changes the admins
 * or verifies, suspends or restores one.
 */
export async function refreshVerifiedDomain(context: Context, companyId: string): Promise<void> {
  await lockCompanies(context, [companyId]);
  const verifiedAdmins = await context.database
    .select({ domain: sql<string>`split_part(${users.email}, '@', 2)` })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.companyId, companyId),
        eq(memberships.status, 'active'),
        eq(memberships.role, 'admin'),
        isNotNull(users.emailVerifiedAt),
        isNull(users.suspendedAt),
      ),
    )
    .orderBy(memberships.createdAt, memberships.id);
  const verifiedDomain =
    verifiedAdmins.find(({ domain }) => !PUBLIC_MAIL_DOMAINS.has(domain))?.domain ?? null;

  const changedCompanies = await context.database
    .update(companies)
    .set({ verifiedDomain })
    .where(
      and(
        eq(companies.id, companyId),
        sql`${companies.verifiedDomain} IS DISTINCT FROM ${verifiedDomain}`,
      ),
    )
    .returning({ id: companies.id });
  if (changedCompanies.length > 0) {
    await emitCompanyChange(context, [companyId], ['account', 'companies']);
  }
}
