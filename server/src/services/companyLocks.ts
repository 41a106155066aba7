import { inArray } from 'drizzle-orm';
import { companies } from '../db/tables/companies.ts';
import type { Context } from './context.ts';

/**
 * Serializes the transactions that check a rule of these companies and then write. It must be its
 * own statement, before the check. Rows are locked in id order and without their keys, which
 * prevents deadlocks with each other and with foreign-key checks.
 */
export async function lockCompanies(context: Context, companyIds: string[]): Promise<void> {
  await context.database
    .select({ id: companies.id })
    .from(companies)
    .where(inArray(companies.id, companyIds))
    .orderBy(companies.id)
    .for('no key update');
}
