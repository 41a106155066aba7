import { z } from 'zod';
import { companySchema } from './companies.ts';
import { linkStateSchema } from './links.ts';
import { matchSchema } from './matching.ts';
import { userSummarySchema } from './summaries.ts';

export const profileMemberSchema = userSummarySchema
  .extend({
    isDecisionMaker: z.boolean(),
    isBlocked: z.boolean().meta({ description: 'Whether the caller blocks this person.' }),
  })
  .meta({ id: 'ProfileMember', description: '`id` is the id of the user.' });
export type ProfileMember = z.infer<typeof profileMemberSchema>;

export const companyProfileSchema = companySchema
  .extend({
    ...linkStateSchema.shape,
    members: z.array(profileMemberSchema).meta({
      description: 'The first 100 of `listCompanyMembers`: decision makers first, then by name.',
    }),
    memberCount: z.int(),
    match: matchSchema.nullable().meta({ description: 'Null for an own or unreachable company.' }),
    isReachable: z.boolean().meta({ description: 'False when archived or blocked either way.' }),
    isBlocked: z.boolean().meta({ description: "Whether the caller's company blocks this one." }),
  })
  .meta({ id: 'CompanyProfile' });
export type CompanyProfile = z.infer<typeof companyProfileSchema>;
