import { and, eq } from 'drizzle-orm';
import { links } from '../db/tables/links.ts';
import { ApiError } from '../lib/errors.ts';
import type { Link } from '../schemas/links.ts';
import type { Member } from './access.ts';
import { listActiveUserIds } from './activeMembers.ts';
import { emitCompanyChange } from './changeEvents.ts';
import { lockCompanies } from './companyLocks.ts';
import { runInTransaction, type Context } from './context.ts';
import { cancelObsoleteIntroductions } from './introductionCancellation.ts';
import { getLink, isLinkBetween } from './linkQueries.ts';
import { createNotifications } from './notificationCreation.ts';
import { assertCompanyReachable } from './reachability.ts';

interface Transition {
  fromStatus: Link['status'];
  toStatus: Link['status'];
  /** The side that can make the transition. Without one, either side can. */
  side?: 'requesterCompanyId' | 'targetCompanyId';
}

const TRANSITIONS = {
  accept: { fromStatus: 'pending', toStatus: 'accepted', side: 'targetCompanyId' },
  decline: { fromStatus: 'pending', toStatus: 'declined', side: 'targetCompanyId' },
  cancel: { fromStatus: 'pending', toStatus: 'cancelled', side: 'requesterCompanyId' },
  unlink: { fromStatus: 'accepted', toStatus: 'unlinked' },
} satisfies Record<string, Transition>;

export type LinkAction = keyof typeof TRANSITIONS;

/** Applies `transition` to the pair's link, if that link has the status that it starts from. */
async function applyTransition(
  context: Context,
  [companyId, otherCompanyId]: [string, string],
  { fromStatus, toStatus }: Transition,
): Promise<void> {
  const timestampColumn = toStatus === 'unlinked' ? 'unlinkedAt' : 'decidedAt';
  await context.database
    .update(links)
    .set({ status: toStatus, [timestampColumn]: context.clock.now() })
    .where(and(isLinkBetween(companyId, otherCompanyId), eq(links.status, fromStatus)));
}

/** Accepts a pending link, and notifies the requester's admins and the member who sent it. */
export async function activateLink(
  context: Context,
  link: Link,
  acceptedBy: string | null,
): Promise<void> {
  const { requesterCompanyId, targetCompanyId } = link;
  await applyTransition(context, [requesterCompanyId, targetCompanyId], TRANSITIONS.accept);
  await cancelObsoleteIntroductions(context, [requesterCompanyId, targetCompanyId]);

  const adminIds = await listActiveUserIds(context, [requesterCompanyId], 'admin');
  const memberIds = await listActiveUserIds(context, [requesterCompanyId]);
  const userIds = memberIds.filter((id) => id === link.requestedBy?.id || adminIds.includes(id));
  await createNotifications(context, {
    type: 'link_accepted',
    subjectId: link.id,
    companyId: requesterCompanyId,
    recipients: { userIds },
    actor: { userId: acceptedBy, companyId: targetCompanyId },
  });
}

/** Ends the pair's link or cancels its pending request. Both companies must be locked. */
export async function closeOpenLink(
  context: Context,
  companyId: string,
  otherCompanyId: string,
): Promise<void> {
  await applyTransition(context, [companyId, otherCompanyId], TRANSITIONS.cancel);
  await applyTransition(context, [companyId, otherCompanyId], TRANSITIONS.unlink);
  await cancelObsoleteIntroductions(context, [companyId, otherCompanyId]);
}

/** Repeating an action that has succeeded returns the link unchanged. */
export async function decideLink(
  context: Context,
  caller: Member,
  linkId: string,
  action: LinkAction,
): Promise<Link> {
  const transition: Transition = TRANSITIONS[action];
  const { company, ...sides } = await getLink(context, caller.companyId, linkId);
  if (transition.side && sides[transition.side] !== caller.companyId) {
    const detail = `${transition.side} must be ${caller.companyId} to ${action} link ${linkId}`;
    throw new ApiError(403, 'wrong_link_side', detail);
  }
  const companyIds: [string, string] = [caller.companyId, company.id];

  return runInTransaction(context, async (context) => {
    await lockCompanies(context, companyIds);
    const link = await getLink(context, caller.companyId, linkId);
    if (link.status === transition.toStatus) return link;
    if (link.status !== transition.fromStatus) {
      const detail = `status must be ${transition.fromStatus} to ${action}; found ${link.status}`;
      throw new ApiError(409, 'link_changed', detail);
    }

    if (action === 'accept') {
      await assertCompanyReachable(context, caller.companyId, company.id);
      await activateLink(context, link, caller.userId);
    } else if (action === 'unlink') {
      await closeOpenLink(context, caller.companyId, company.id);
    } else {
      await applyTransition(context, companyIds, transition);
    }
    await emitCompanyChange(context, companyIds, ['links']);
    return getLink(context, caller.companyId, linkId);
  });
}
