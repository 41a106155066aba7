import { coreCompanies } from './coreCompanies.ts';
import { peripheralCompanies } from './peripheralCompanies.ts';
import { prospectCompanies } from './prospectCompanies.ts';

export const demoCompanies = { ...coreCompanies, ...prospectCompanies, ...peripheralCompanies };

export type CompanySlug = keyof typeof demoCompanies;

/** Identifies a person by their company and their index in its `people`. */
export type PersonKey = [slug: CompanySlug, personIndex: number];

export const companySlugs = Object.keys(demoCompanies) as CompanySlug[];

export const personKeys = companySlugs.flatMap((slug) =>
  demoCompanies[slug].people.map((_person, index): PersonKey => [slug, index]),
);

export const NORDWELL_ADMIN: PersonKey = ['nordwell', 0];
export const NORDWELL_SALES: PersonKey = ['nordwell', 1];
export const NORDWELL_BUYER: PersonKey = ['nordwell', 2];
