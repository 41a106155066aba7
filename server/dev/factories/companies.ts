import { randomUUID } from 'node:crypto';
import { once } from 'es-toolkit';
import { getOnlyRow } from '../../src/db/client.ts';
import { users } from '../../src/db/tables/accounts.ts';
import { companies } from '../../src/db/tables/companies.ts';
import { memberships } from '../../src/db/tables/memberships.ts';
import { hashPassword } from '../../src/lib/secrets.ts';
import { normalizeText } from '../../src/lib/text.ts';
import { replaceCompanyTags } from '../../src/services/companyTags.ts';
import { createSession } from '../../src/services/sessions.ts';
import type { FactoryContext } from './context.ts';

export const TEST_PASSWORD = 'trade-fair-2027';

const getTestPasswordHash = once(() => hashPassword(TEST_PASSWORD));

type UserValues = Partial<typeof users.$inferInsert>;
type CompanyValues = Partial<typeof companies.$inferInsert>;
type MemberValues = UserValues &
  Partial<Pick<typeof memberships.$inferInsert, 'role' | 'status' | 'isDecisionMaker'>>;

export interface TestUser {
  userId: string;
  email: string;
  password: string;
  displayName: string;
  token: string;
}

export interface TestMember extends TestUser {
  companyId: string;
  membershipId: string;
}

export interface TestCompany {
  id: string;
  name: string;
  admin: TestMember;
}

/** Creates a signed-in user without a company. The email address is unverified. */
export async function createUser(
  context: FactoryContext,
  values: UserValues = {},
): Promise<TestUser> {
  const user = getOnlyRow(
    await context.database
      .insert(users)
      .values({
        email: `${randomUUID()}@example.com`,
        displayName: 'Ana Lindqvist',
        passwordHash: await getTestPasswordHash(),
        createdAt: context.clock.now(),
        ...values,
      })
      .returning({ userId: users.id, email: users.email, displayName: users.displayName }),
  );
  return { ...user, password: TEST_PASSWORD, token: await createSession(context, user.userId) };
}

/** Creates a signed-in user who is, by default, an active member of `companyId`. */
export async function createMember(
  context: FactoryContext,
  companyId: string,
  values: MemberValues = {},
): Promise<TestMember> {
  const { role = 'member', status = 'active', isDecisionMaker, ...userValues } = values;
  const user = await createUser(context, userValues);
  const membershipId = randomUUID();
  await context.database.insert(memberships).values({
    id: membershipId,
    userId: user.userId,
    companyId,
    role,
    status,
    isDecisionMaker,
    createdAt: context.clock.now(),
  });
  return { ...user, companyId, membershipId };
}

/** Creates a company and its signed-in admin. */
export async function createCompany(
  context: FactoryContext,
  values: CompanyValues = {},
  adminValues: MemberValues = {},
): Promise<TestCompany> {
  const { name = `Company ${randomUUID().slice(0, 8)}`, city = 'Hamburg' } = values;
  const company = getOnlyRow(
    await context.database
      .insert(companies)
      .values({
        name,
        normalizedName: normalizeText(name),
        industry: 'manufacturing',
        sizeBand: '11-50',
        country: 'DE',
        city,
        normalizedCity: normalizeText(city),
        description: '',
        offerings: [],
        needs: [],
        createdAt: context.clock.now(),
        ...values,
      })
      .returning(),
  );
  await replaceCompanyTags(context.database, company);
  const admin = await createMember(context, company.id, { role: 'admin', ...adminValues });
  return { id: company.id, name, admin };
}

export function createCompanies(
  context: FactoryContext,
  companyCount: number,
): Promise<TestCompany[]> {
  return Promise.all(Array.from({ length: companyCount }, () => createCompany(context)));
}
