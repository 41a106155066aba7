import { leadEvents, leadNotes, leads } from '../../src/db/tables/leads.ts';
import { normalizeText } from '../../src/lib/text.ts';
import { formatUtcDay } from '../../src/lib/time.ts';
import {
  demoCompanies,
  NORDWELL_ADMIN,
  NORDWELL_SALES,
  type CompanySlug,
  type PersonKey,
} from './content/companies.ts';
import {
  getCompanyId,
  getDemoId,
  getTimeDaysAgo,
  getTimeHoursAgo,
  getUserId,
  type SeedContext,
} from './determinism.ts';
import { seedNotifications } from './notifications.ts';

interface DemoLead {
  /** A company on Firmkin, or the name of one that is not. */
  company: CompanySlug | { name: string };
  stage: (typeof leads.$inferInsert)['stage'];
  owner?: PersonKey;
  ageDays: number;
  followUpInDays?: number;
  notes?: string[];
}

const DEMO_LEADS: DemoLead[] = [
  {
    company: 'nordlys',
    stage: 'new',
    owner: NORDWELL_SALES,
    ageDays: 2,
    followUpInDays: 5,
    notes: ['A second farm is planned near Ålesund. Asked Skarven for an introduction.'],
  },
  { company: 'stonecourse', stage: 'new', ageDays: 7 },
  {
    company: { name: 'Weserland Paper Mill' },
    stage: 'new',
    owner: NORDWELL_ADMIN,
    ageDays: 1,
    followUpInDays: 3,
    notes: ['Came to the stand. Six stock pumps from 1998, with no spare parts left.'],
  },
  {
    company: 'thermavik',
    stage: 'contacted',
    owner: NORDWELL_ADMIN,
    ageDays: 14,
    followUpInDays: 0,
    notes: [
      'Oskar asked about testing at 16 bar and 120 °C.',
      'Sent the hot-water curves. Their budget is decided in February.',
    ],
  },
  {
    company: 'helvane',
    stage: 'contacted',
    owner: NORDWELL_SALES,
    ageDays: 9,
    followUpInDays: 10,
    notes: ['They need material certificates for every wetted part.'],
  },
  {
    company: 'brauwerk',
    stage: 'meeting',
    owner: NORDWELL_SALES,
    ageDays: 21,
    followUpInDays: 2,
    notes: [
      'Happy with the dosing skid. The bottle washer is next.',
      'Three pumps with open impellers. Henrik decides, Clara negotiates.',
    ],
  },
  {
    company: 'aquaverne',
    stage: 'meeting',
    owner: NORDWELL_ADMIN,
    ageDays: 8,
    followUpInDays: 9,
    notes: ['The tender opens in spring, for about 46 booster stations.'],
  },
  {
    company: 'tidemark',
    stage: 'meeting',
    owner: NORDWELL_SALES,
    ageDays: 4,
    notes: ['Two hulls next year. Lead with the weight of the duplex version.'],
  },
  {
    company: 'greenfurrow',
    stage: 'won',
    owner: NORDWELL_SALES,
    ageDays: 33,
    notes: [
      'Visited the grove. The lift is 62 m, more than their drawing says.',
      'Signed for twelve solar pumps.',
    ],
  },
  {
    company: 'granvik',
    stage: 'lost',
    owner: NORDWELL_SALES,
    ageDays: 30,
    notes: ['Bound to their present supplier for two more years. Try again then.'],
  },
];

async function seedLead(context: SeedContext, lead: DemoLead): Promise<void> {
  const { company, stage, owner, ageDays, followUpInDays, notes = [] } = lead;
  const isOnFirmkin = typeof company === 'string';
  const id = getDemoId('lead', isOnFirmkin ? company : company.name);
  const ownerUserId = owner && getUserId(owner);
  const followUpNotifiedAt = followUpInDays === 0 ? getTimeHoursAgo(context, 3) : null;
  // Each note halves the age of the one before it.
  const getNoteTime = (noteCount: number): Date =>
    getTimeDaysAgo(context, ageDays / 2 ** noteCount);

  await context.database.insert(leads).values({
    id,
    ownerCompanyId: getCompanyId('nordwell'),
    companyId: isOnFirmkin ? getCompanyId(company) : null,
    companyName: isOnFirmkin ? demoCompanies[company].name : company.name,
    normalizedCompanyName: isOnFirmkin ? null : normalizeText(company.name),
    stage,
    ownerUserId,
    followUpOn:
      followUpInDays === undefined ? null : formatUtcDay(getTimeDaysAgo(context, -followUpInDays)),
    followUpNotifiedAt,
    createdAt: getTimeDaysAgo(context, ageDays),
    updatedAt: getNoteTime(notes.length),
  });
  const event = { leadId: id, actorUserId: getUserId(owner ?? NORDWELL_ADMIN) };
  await context.database
    .insert(leadEvents)
    .values({ ...event, type: 'saved', stage: 'new', createdAt: getTimeDaysAgo(context, ageDays) });
  if (stage !== 'new') {
    await context.database
      .insert(leadEvents)
      .values({ ...event, type: 'stage_changed', stage, createdAt: getNoteTime(notes.length) });
  }
  for (const [index, body] of notes.entries()) {
    await context.database
      .insert(leadNotes)
      .values({ leadId: id, authorUserId: ownerUserId, body, createdAt: getNoteTime(index + 1) });
  }
  if (owner && followUpNotifiedAt) {
    await seedNotifications(context, [owner], {
      type: 'lead_follow_up_due',
      subjectId: id,
      createdAt: followUpNotifiedAt,
    });
  }
}

export async function seedLeads(context: SeedContext): Promise<void> {
  for (const lead of DEMO_LEADS) await seedLead(context, lead);
}
