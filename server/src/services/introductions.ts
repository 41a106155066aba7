import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../db/client.ts';
import { introductions } from '../db/tables/links.ts';
import { ApiError, createNotFoundError } from '../lib/errors.ts';
import type { RateLimit } from '../lib/rateLimiter.ts';
import { DAY_MS } from '../lib/time.ts';
import type { CreateIntroductionRequest, Introduction } from '../schemas/introductions.ts';
import type { Member } from './access.ts';
import { isActiveMember } from './activeMembers.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { lockCompanies } from './companyLocks.ts';
import { runInTransaction, type Context } from './context.ts';
import { getIntroduction } from './introductionQueries.ts';
import { assertLinkRequestable, submitLinkRequest } from './linkRequests.ts';
import { getLinkState, loadLinkStates } from './linkStatus.ts';
import { createNotifications } from './notificationCreation.ts';
import { assertCompanyReachable } from './reachability.ts';

const INTRODUCTION_LIMIT: RateLimit = { name: 'introductions', maxCount: 50, windowMs: DAY_MS };

type Decision = Exclude<Introduction['status'], 'pending'>;

async function assertIntroductionPossible(
  context: Context,
  requesterCompanyId: string,
  { introducerCompanyId, targetCompanyId }: CreateIntroductionRequest,
): Promise<void> {
  const { linkStatus } = await assertLinkRequestable(context, requesterCompanyId, targetCompanyId);
  if (linkStatus === 'linked') {
    throw new ApiError(409, 'already_linked', `company ${targetCompanyId} is already linked`);
  }

  await assertCompanyReachable(context, requesterCompanyId, introducerCompanyId);
  const companyIds = [requesterCompanyId, targetCompanyId];
  const states = await loadLinkStates(context, introducerCompanyId, companyIds);
  if (companyIds.some((id) => getLinkState(states, id).linkStatus !== 'linked')) {
    const detail = `company ${introducerCompanyId} must be linked with the caller and the target`;
    throw new ApiError(409, 'not_shared_connection', detail);
  }
}

/** Repeating a pending request returns it unchanged. */
export async function requestIntroduction(
  context: Context,
  caller: Member,
  request: CreateIntroductionRequest,
): Promise<Introduction> {
  const { introducerCompanyId, targetCompanyId } = request;
  await context.rateLimiter.consume(INTRODUCTION_LIMIT, caller.companyId);

  return runInTransaction(context, async (context) => {
    await lockCompanies(context, [caller.companyId, introducerCompanyId, targetCompanyId]);
    await assertIntroductionPossible(context, caller.companyId, request);

    const [pendingIntroduction] = await context.database
      .select({ id: introductions.id })
      .from(introductions)
      .where(
        and(
          eq(introductions.requesterCompanyId, caller.companyId),
          eq(introductions.introducerCompanyId, introducerCompanyId),
          eq(introductions.targetCompanyId, targetCompanyId),
          eq(introductions.status, 'pending'),
        ),
      );
    const id = pendingIntroduction?.id ?? (await insertIntroduction(context, caller, request));
    return getIntroduction(context, caller.companyId, id);
  });
}

async function insertIntroduction(
  context: Context,
  caller: Member,
  request: CreateIntroductionRequest,
): Promise<string> {
  const { id } = getOnlyRow(
    await context.database
      .insert(introductions)
      .values({
        ...request,
        requesterCompanyId: caller.companyId,
        requestedBy: caller.userId,
        status: 'pending',
        createdAt: context.clock.now(),
      })
      .returning({ id: introductions.id }),
  );
  await createNotifications(context, {
    type: 'introduction_requested',
    subjectId: id,
    companyId: request.introducerCompanyId,
    recipients: 'admins',
    actor: caller,
  });
  const companyIds = [caller.companyId, request.introducerCompanyId];
  await emitCompanyChange(context, companyIds, ['introductions']);
  return id;
}

async function sendIntroducedLinkRequest(
  context: Context,
  introduction: Introduction,
  introducerNote: string,
): Promise<void> {
  try {
    await submitLinkRequest(context, {
      requesterCompanyId: introduction.requester.id,
      targetCompanyId: introduction.target.id,
      requestedBy: introduction.requestedBy?.id ?? null,
      introduction: { introducerCompanyId: introduction.introducer.id, introducerNote },
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The rule that refused the request concerns the other two companies, so it is not named.
    const detail = `the link rules do not allow introduction ${introduction.id} at present`;
    throw new ApiError(409, 'introduction_unavailable', detail);
  }
}

/** Notifies the member who asked, or the admins when that member has left the company. */
async function notifyRequester(
  context: Context,
  caller: Member,
  { id, requester, requestedBy }: Introduction,
  decision: 'accepted' | 'declined',
): Promise<void> {
  const isSenderMember =
    requestedBy && (await isActiveMember(context, requester.id, requestedBy.id));
  await createNotifications(context, {
    type: `introduction_${decision}`,
    subjectId: id,
    companyId: requester.id,
    recipients: isSenderMember ? { userIds: [requestedBy.id] } : 'admins',
    actor: caller,
  });
}

/** The introducer accepts or declines, and the requester cancels. A repeat changes nothing. */
export async function decideIntroduction(
  context: Context,
  caller: Member,
  introductionId: string,
  decision: Decision,
  introducerNote = '',
): Promise<Introduction> {
  const { requester, introducer, target } = await getIntroduction(
    context,
    caller.companyId,
    introductionId,
  );
  const decidingCompany = decision === 'cancelled' ? requester : introducer;
  if (decidingCompany.id !== caller.companyId) {
    throw createNotFoundError('introduction', introductionId);
  }

  return runInTransaction(context, async (context) => {
    await lockCompanies(context, [requester.id, introducer.id, target.id]);
    const introduction = await getIntroduction(context, caller.companyId, introductionId);
    if (introduction.status === decision) return introduction;
    if (introduction.status !== 'pending') {
      const detail = `status must be pending; found ${introduction.status}`;
      throw new ApiError(409, 'introduction_changed', detail);
    }

    await context.database
      .update(introductions)
      .set({ status: decision, decidedAt: context.clock.now() })
      .where(eq(introductions.id, introductionId));
    if (decision === 'accepted') {
      await sendIntroducedLinkRequest(context, introduction, introducerNote);
    }
    if (decision !== 'cancelled') await notifyRequester(context, caller, introduction, decision);
    await emitCompanyChange(context, [requester.id, introducer.id], ['introductions']);
    return { ...introduction, status: decision };
  });
}
