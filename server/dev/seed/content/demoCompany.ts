import type { companies } from '../../../src/db/tables/companies.ts';

type ProfileField =
  'name' | 'industry' | 'sizeBand' | 'country' | 'city' | 'description' | 'offerings' | 'needs';

export interface DemoCompany extends Pick<typeof companies.$inferInsert, ProfileField> {
  /** The first person is the admin. */
  people: [displayName: string, title: string][];
}
