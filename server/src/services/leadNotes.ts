import { and, eq } from 'drizzle-orm';
import { leadNotes, leads } from '../db/tables/leads.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import type { CreateLeadNoteRequest } from '../schemas/leads.ts';
import type { Member } from './access.ts';
import type { Context } from './context.ts';
import { getLead } from './leadQueries.ts';
import { runLeadChange } from './leads.ts';

/** A repeat with the same `id` adds nothing. */
export function createLeadNote(
  context: Context,
  caller: Member,
  leadId: string,
  { id, body }: CreateLeadNoteRequest,
): Promise<void> {
  return runLeadChange(context, caller, async (context) => {
    await getLead(context, caller, leadId);
    const now = context.clock.now();
    await context.database
      .insert(leadNotes)
      .values({ id, leadId, body, authorUserId: caller.userId, createdAt: now })
      .onConflictDoNothing();
    await context.database.update(leads).set({ updatedAt: now }).where(eq(leads.id, leadId));
  });
}

export function deleteLeadNote(
  context: Context,
  caller: Member,
  { leadId, noteId }: { leadId: string; noteId: string },
): Promise<void> {
  return runLeadChange(context, caller, async (context) => {
    await getLead(context, caller, leadId);
    const isNote = and(eq(leadNotes.leadId, leadId), eq(leadNotes.id, noteId));
    const [note] = await context.database.select().from(leadNotes).where(isNote);
    if (!note) throw createNotFoundError('note', noteId);
    if (caller.role !== 'admin' && note.authorUserId !== caller.userId) {
      throw new ApiError(403, 'admin_required', `note ${noteId} has another author`);
    }
    await context.database.delete(leadNotes).where(isNote);
  });
}
