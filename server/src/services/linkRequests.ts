import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import { getOnlyRow } from '../db/client.ts';
import { links } from '../db/tables/links.ts';
import { ApiError } from '../lib/errors.ts';
import { addMilliseconds, DAY_MS } from '../lib/time.ts';
import type { CreateLinkRequest, Link, LinkState } from '../schemas/links.ts';
import type { Member } from './access.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { lockCompanies } from './companyLocks.ts';
import { runInTransaction, type Context } from './context.ts';
import { activateLink } from './linkDecisions.ts';
import { getLink } from './linkQueries.ts';
import { loadLinkState } from './linkStatus.ts';
import { createNotifications } from './notificationCreation.ts';
import { assertCompanyReachable } from './reachability.ts';

const MAX_DAILY_REQUEST_COUNT = 100;
/** A request that is repeated this soon after its cancellation sends no notification. */
const RENOTIFICATION_DELAY_MS = 30 * DAY_MS;

interface LinkRequest {
  requesterCompanyId: string;
  targetCompanyId: string;
  requestedBy: string | null;
  note?: string;
  introduction?: { introducerCompanyId: string; introducerNote: string };
}

async function assertBelowDailyLimit(context: Context, companyId: string): Promise<void> {
  const windowStart = addMilliseconds(context.clock.now(), -DAY_MS);
  const [limitingRequest] = await context.database
    .select({ createdAt: links.createdAt })
    .from(links)
    .where(and(eq(links.requesterCompanyId, companyId), gt(links.createdAt, windowStart)))
    .orderBy(desc(links.createdAt))
    .offset(MAX_DAILY_REQUEST_COUNT - 1)
    .limit(1);
  if (!limitingRequest) return;

  const detail = `company ${companyId} sent ${MAX_DAILY_REQUEST_COUNT} link requests in 24 hours`;
  throw new ApiError(429, 'link_limit_reached', detail, {
    retryAt: addMilliseconds(limitingRequest.createdAt, DAY_MS),
  });
}

async function wasRecentlyCancelled(context: Context, request: LinkRequest): Promise<boolean> {
  const cancelledCount = await context.database.$count(
    links,
    and(
      eq(links.requesterCompanyId, request.requesterCompanyId),
      eq(links.targetCompanyId, request.targetCompanyId),
      eq(links.status, 'cancelled'),
      gt(links.decidedAt, addMilliseconds(context.clock.now(), -RENOTIFICATION_DELAY_MS)),
    ),
  );
  return cancelledCount > 0;
}

async function insertPendingLink(context: Context, request: LinkRequest): Promise<string> {
  const { introduction, ...values } = request;
  await assertBelowDailyLimit(context, request.requesterCompanyId);
  const link = getOnlyRow(
    await context.database
      .insert(links)
      .values({ ...values, ...introduction, status: 'pending', createdAt: context.clock.now() })
      .returning({ id: links.id }),
  );
  if (!(await wasRecentlyCancelled(context, request))) {
    await createNotifications(context, {
      type: 'link_requested',
      subjectId: link.id,
      companyId: request.targetCompanyId,
      recipients: 'admins',
      actor: { userId: request.requestedBy, companyId: request.requesterCompanyId },
    });
  }
  return link.id;
}

/** Accepts the other company's pending request, and also tells the admins who did not answer it. */
async function acceptCrossedRequest(
  context: Context,
  request: LinkRequest,
  linkId: string,
): Promise<void> {
  const link = await getLink(context, request.requesterCompanyId, linkId);
  await activateLink(context, link, request.requestedBy);
  await createNotifications(context, {
    type: 'link_accepted',
    subjectId: linkId,
    companyId: request.requesterCompanyId,
    recipients: 'admins',
    actor: { userId: link.requestedBy?.id ?? null, companyId: request.targetCompanyId },
  });
}

/** Returns the pair's state. Throws if the target is unreachable, the requester, or in cooldown. */
export async function assertLinkRequestable(
  context: Context,
  requesterCompanyId: string,
  targetCompanyId: string,
): Promise<LinkState> {
  await assertCompanyReachable(context, requesterCompanyId, targetCompanyId);
  const state = await loadLinkState(context, requesterCompanyId, targetCompanyId);
  if (state.linkStatus === 'own') {
    throw new ApiError(409, 'own_company', 'targetCompanyId must not be the company of the caller');
  }
  if (state.canRequestAt) {
    const detail = `company ${targetCompanyId} declined a request in the past 30 days`;
    throw new ApiError(409, 'link_cooldown', detail, { retryAt: state.canRequestAt });
  }
  return state;
}

/**
 * Applies every link rule and returns the id of the pair's open link. Call it in a transaction
 * that has locked both companies, as every write to a link does.
 */
export async function submitLinkRequest(context: Context, request: LinkRequest): Promise<string> {
  const { requesterCompanyId, targetCompanyId, introduction } = request;
  const state = await assertLinkRequestable(context, requesterCompanyId, targetCompanyId);

  const linkId = state.linkId ?? (await insertPendingLink(context, request));
  if (state.linkStatus === 'incoming') await acceptCrossedRequest(context, request, linkId);
  if (state.linkStatus === 'outgoing' && introduction) {
    await context.database
      .update(links)
      .set(introduction)
      .where(and(eq(links.id, linkId), isNull(links.introducerCompanyId)));
  }
  await emitCompanyChange(context, [requesterCompanyId, targetCompanyId], ['links']);
  return linkId;
}

export function requestLink(
  context: Context,
  caller: Member,
  { targetCompanyId, note }: CreateLinkRequest,
): Promise<Link> {
  return runInTransaction(context, async (context) => {
    await lockCompanies(context, [caller.companyId, targetCompanyId]);
    const linkId = await submitLinkRequest(context, {
      requesterCompanyId: caller.companyId,
      requestedBy: caller.userId,
      targetCompanyId,
      note,
    });
    return getLink(context, caller.companyId, linkId);
  });
}
