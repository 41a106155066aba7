import { users } from '../../src/db/tables/accounts.ts';
import { companies } from '../../src/db/tables/companies.ts';
import { memberships } from '../../src/db/tables/memberships.ts';
import { hashPassword } from '../../src/lib/secrets.ts';
import { normalizeText } from '../../src/lib/text.ts';
import { replaceCompanyTags } from '../../src/services/companyTags.ts';
import { TEST_PASSWORD } from '../factories.ts';
import { companySlugs, demoCompanies, type CompanySlug } from './content/companies.ts';
import {
  getCompanyId,
  getDemoId,
  getTimeDaysAgo,
  getTimeHoursAgo,
  getUserId,
  type SeedContext,
} from './determinism.ts';
import { seedNotifications } from './notifications.ts';

const COMPANY_AGE_DAYS = 200;
const UNVERIFIED_SLUGS: CompanySlug[] = [
  'brightpitch',
  'dealrush',
  'tornero',
  'wordspan',
  'cratewood',
];
/** The mailbox of each company's first and second person. Others use their first name. */
const ROLE_MAILBOXES = ['admin', 'sales'];

async function seedCompany(
  context: SeedContext,
  slug: CompanySlug,
  passwordHash: string,
  logoImageId?: string,
): Promise<void> {
  const { people, ...profile } = demoCompanies[slug];
  const id = getCompanyId(slug);
  const domain = `${slug}.example`;
  const isVerified = !UNVERIFIED_SLUGS.includes(slug);
  const createdAt = getTimeDaysAgo(context, COMPANY_AGE_DAYS);

  await context.database.insert(companies).values({
    ...profile,
    id,
    normalizedName: normalizeText(profile.name),
    normalizedCity: normalizeText(profile.city),
    logoImageId,
    verifiedDomain: isVerified ? domain : null,
    createdAt,
  });
  await replaceCompanyTags(context.database, { ...profile, id });
  await context.database.insert(users).values(
    people.map(([displayName, title], index) => ({
      id: getUserId([slug, index]),
      email: `${ROLE_MAILBOXES[index] ?? normalizeText(displayName).split(' ')[0]}@${domain}`,
      passwordHash,
      displayName,
      title,
      emailVerifiedAt: isVerified ? createdAt : null,
      createdAt,
    })),
  );
  await context.database.insert(memberships).values(
    people.map(([, title], index) => ({
      userId: getUserId([slug, index]),
      companyId: id,
      role: index === 0 ? ('admin' as const) : ('member' as const),
      status: 'active' as const,
      isDecisionMaker: index === 0 || /Purchasing|Buyer/.test(title),
      createdAt,
    })),
  );
}

/** Seeds a user without a company, and one whose request to join Nordwell Pumps is pending. */
async function seedNewUsers(context: SeedContext, passwordHash: string): Promise<void> {
  const createdAt = getTimeHoursAgo(context, 5);
  const account = { passwordHash, emailVerifiedAt: createdAt, createdAt };
  const applicantId = getDemoId('user', 'applicant');
  const membershipId = getDemoId('membership', 'applicant');

  await context.database.insert(users).values([
    { ...account, email: 'new@firmkin.example', displayName: 'Noah Bergström' },
    {
      ...account,
      id: applicantId,
      email: 'lena@nordwell.example',
      displayName: 'Lena Hartwig',
      title: 'Inside Sales',
    },
  ]);
  await context.database.insert(memberships).values({
    id: membershipId,
    userId: applicantId,
    companyId: getCompanyId('nordwell'),
    role: 'member',
    status: 'pending',
    createdAt,
  });
  await seedNotifications(context, [['nordwell', 0]], {
    type: 'join_requested',
    subjectId: membershipId,
    actorUserId: applicantId,
    createdAt,
  });
}

export async function seedCompanies(
  context: SeedContext,
  logoIds: Map<string, string>,
): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const slug of companySlugs) {
    await seedCompany(context, slug, passwordHash, logoIds.get(slug));
  }
  await seedNewUsers(context, passwordHash);
}
