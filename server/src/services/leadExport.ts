import { stringify } from 'csv-stringify/sync';
import { desc, eq } from 'drizzle-orm';
import { groupBy, sentenceCase } from 'es-toolkit';
import { users } from '../db/tables/accounts.ts';
import { leadNotes, leads } from '../db/tables/leads.ts';
import { formatUtcDay } from '../lib/time.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { loadLeads } from './leadQueries.ts';

/** Excel breaks a row whose cell has more than 32,767 characters. */
const MAX_CELL_LENGTH = 32_000;

const COLUMNS = [
  'Company',
  'Stage',
  'Owner',
  'Follow-up',
  'Industry',
  'City',
  'Country',
  'Saved',
  'Updated',
  'Notes',
];

interface Note {
  leadId: string;
  authorName: string | null;
  body: string;
  createdAt: Date;
}

/** Joins the notes on one line: Excel splits a row at a line break if its separator is not a comma. */
function formatNotes(notes: Note[]): string {
  const text = notes
    .map(({ createdAt, authorName, body }) => {
      return `${formatUtcDay(createdAt)} ${authorName ?? 'Deleted user'}: ${body}`;
    })
    .join(' | ')
    .replace(/\s+/g, ' ');
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text;
}

function loadNotes(context: Context, caller: Member): Promise<Note[]> {
  return context.database
    .select({
      leadId: leadNotes.leadId,
      authorName: users.displayName,
      body: leadNotes.body,
      createdAt: leadNotes.createdAt,
    })
    .from(leadNotes)
    .innerJoin(leads, eq(leads.id, leadNotes.leadId))
    .leftJoin(users, eq(users.id, leadNotes.authorUserId))
    .where(eq(leads.ownerCompanyId, caller.companyId))
    .orderBy(desc(leadNotes.createdAt));
}

/** Returns every lead as CSV. The byte order mark makes Excel read it as UTF-8. */
export async function exportLeads(context: Context, caller: Member): Promise<string> {
  const notesByLeadId = groupBy(await loadNotes(context, caller), ({ leadId }) => leadId);
  const records = (await loadLeads(context, caller)).map((lead) => [
    lead.companyName,
    sentenceCase(lead.stage),
    lead.owner?.displayName,
    lead.followUpOn,
    lead.company && sentenceCase(lead.company.industry),
    lead.company?.city,
    lead.company?.country,
    formatUtcDay(lead.createdAt),
    formatUtcDay(lead.updatedAt),
    formatNotes(notesByLeadId[lead.id] ?? []),
  ]);
  return stringify([COLUMNS, ...records], {
    bom: true,
    escape_formulas: true,
    quoted: true,
    record_delimiter: 'windows',
  });
}
