import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../db/tables/accounts.ts';
import { companies } from '../db/tables/companies.ts';

/** The path at which an image is served, or NULL when `imageId` is NULL. */
export function selectImageUrl(imageId: SQLWrapper): SQL<string | null> {
  return sql`'/images/' || ${imageId}`;
}

export const companySummaryColumns = {
  id: companies.id,
  name: companies.name,
  industry: companies.industry,
  sizeBand: companies.sizeBand,
  country: companies.country,
  city: companies.city,
  logoUrl: selectImageUrl(companies.logoImageId),
  verifiedDomain: companies.verifiedDomain,
  status: companies.status,
};

export const companyColumns = {
  ...companySummaryColumns,
  description: companies.description,
  offerings: companies.offerings,
  needs: companies.needs,
  createdAt: companies.createdAt,
};

export const userSummaryColumns = {
  id: users.id,
  displayName: users.displayName,
  title: users.title,
};
