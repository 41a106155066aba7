import { randomUUID } from 'node:crypto';
import { eq, type SQL } from 'drizzle-orm';
import { leadEvents, leads } from '../db/tables/leads.ts';
import { ApiError, createValidationError } from '../lib/errors.ts';
import { normalizeText } from '../lib/text.ts';
import type { CreateLeadRequest, Lead, UpdateLeadRequest } from '../schemas/leads.ts';
import type { Member } from './access.ts';
import { isActiveMember } from './activeMembers.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { getCompany } from './companies.ts';
import { lockCompanies } from './companyLocks.ts';
import { runInTransaction, type Context } from './context.ts';
import { getLead, loadLeads } from './leadQueries.ts';
import { assertCompanyReachable } from './reachability.ts';

type LeadValues = Partial<typeof leads.$inferInsert>;

/** The company that a lead is about: one on Firmkin, or only a name. */
type LeadSubject =
  | { companyId: string; companyName: string; normalizedCompanyName: null }
  | { companyId: null; companyName: string; normalizedCompanyName: string };

/**
 * Runs `work` with the caller's company locked, which serializes it with other changes to leads
 * and with the end of a membership. Then tells the company's open apps.
 */
export function runLeadChange<Result>(
  context: Context,
  caller: Member,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (context) => {
    await lockCompanies(context, [caller.companyId]);
    const result = await work(context);
    await emitCompanyChange(context, [caller.companyId], ['leads']);
    return result;
  });
}

function createInvalidFieldError(field: string, message: string): ApiError {
  return createValidationError({ field, message, code: 'invalid_value' });
}

async function resolveSubject(
  context: Context,
  caller: Member,
  { companyId, companyName }: Pick<CreateLeadRequest, 'companyId' | 'companyName'>,
): Promise<LeadSubject> {
  if (companyName && !companyId) {
    return { companyId: null, companyName, normalizedCompanyName: normalizeText(companyName) };
  }
  if (companyName || !companyId) {
    throw createInvalidFieldError('companyName', 'must be given exactly when companyId is not');
  }
  if (companyId === caller.companyId) {
    throw createInvalidFieldError('companyId', 'must not be the company of the caller');
  }
  await assertCompanyReachable(context, caller.companyId, companyId);
  const { name } = await getCompany(context, companyId);
  return { companyId, companyName: name, normalizedCompanyName: null };
}

function hasSubject(subject: LeadSubject): SQL {
  return subject.companyId === null
    ? eq(leads.normalizedCompanyName, subject.normalizedCompanyName)
    : eq(leads.companyId, subject.companyId);
}

/** Returns the existing lead if the company already has one with that id or about that company. */
export function createLead(
  context: Context,
  caller: Member,
  request: CreateLeadRequest,
): Promise<Lead> {
  const { id = randomUUID(), stage = 'new' } = request;
  return runLeadChange(context, caller, async (context) => {
    const subject = await resolveSubject(context, caller, request);
    const [existingLead] = await loadLeads(context, caller, hasSubject(subject));
    if (existingLead) return existingLead;

    // The membership can have ended while this request waited for the lock.
    const isMember = await isActiveMember(context, caller.companyId, caller.userId);
    const createdAt = context.clock.now();
    const insertedRows = await context.database
      .insert(leads)
      .values({
        ...subject,
        id,
        stage,
        ownerCompanyId: caller.companyId,
        ownerUserId: isMember ? caller.userId : null,
        createdAt,
        updatedAt: createdAt,
      })
      .onConflictDoNothing()
      .returning({ id: leads.id });
    if (insertedRows.length > 0) {
      await context.database
        .insert(leadEvents)
        .values({ leadId: id, type: 'saved', stage, actorUserId: caller.userId, createdAt });
    }
    return getLead(context, caller, id);
  });
}

async function resolveSubjectChange(
  context: Context,
  caller: Member,
  lead: Lead,
  request: UpdateLeadRequest,
): Promise<LeadValues> {
  if (!request.companyId && !request.companyName) return {};
  if (lead.company && lead.company.id !== request.companyId) {
    const field = request.companyId ? 'companyId' : 'companyName';
    throw createInvalidFieldError(field, `cannot change: lead ${lead.id} has a company`);
  }
  const subject = await resolveSubject(context, caller, request);
  const [existingLead] = await loadLeads(context, caller, hasSubject(subject));
  if (existingLead && existingLead.id !== lead.id) {
    throw new ApiError(409, 'lead_exists', `lead ${existingLead.id} is about the same company`);
  }
  return subject;
}

function resolveFollowUpChange(lead: Lead, { followUp }: UpdateLeadRequest): LeadValues {
  if (followUp === undefined || followUp?.date === lead.followUpOn) return {};
  return {
    followUpOn: followUp?.date ?? null,
    followUpUtcOffsetMinutes: followUp?.utcOffsetMinutes,
    followUpNotifiedAt: null,
  };
}

export function updateLead(
  context: Context,
  caller: Member,
  leadId: string,
  request: UpdateLeadRequest,
): Promise<Lead> {
  const { stage, ownerUserId } = request;
  return runLeadChange(context, caller, async (context) => {
    const lead = await getLead(context, caller, leadId);
    if (ownerUserId && !(await isActiveMember(context, caller.companyId, ownerUserId))) {
      throw new ApiError(409, 'owner_not_member', `user ${ownerUserId} is not an active member`);
    }
    const now = context.clock.now();
    await context.database
      .update(leads)
      .set({
        ...(await resolveSubjectChange(context, caller, lead, request)),
        ...resolveFollowUpChange(lead, request),
        stage,
        ownerUserId,
        updatedAt: now,
      })
      .where(eq(leads.id, leadId));
    if (stage && stage !== lead.stage) {
      await context.database.insert(leadEvents).values({
        leadId,
        type: 'stage_changed',
        stage,
        actorUserId: caller.userId,
        createdAt: now,
      });
    }
    return getLead(context, caller, leadId);
  });
}

/** The history belongs to the company, so a member can delete only a lead of theirs without notes. */
export function deleteLead(context: Context, caller: Member, leadId: string): Promise<void> {
  return runLeadChange(context, caller, async (context) => {
    const { owner, noteCount } = await getLead(context, caller, leadId);
    if (caller.role !== 'admin' && (owner?.id !== caller.userId || noteCount > 0)) {
      throw new ApiError(403, 'admin_required', `lead ${leadId} has notes or another owner`);
    }
    await context.database.delete(leads).where(eq(leads.id, leadId));
  });
}
