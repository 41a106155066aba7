import { callApi } from '@/api/client';
import type { ErrorMessages } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { formatMoment } from '@/lib/dates';
import { showSnackbar } from '@/store/snackbar';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, useApiQuery, type ApiList } from './useApiQuery';

export type Link = Schemas['Link'];
export type LinkState = Schemas['LinkState'];
export type RequestDirection = Schemas['RequestDirection'];
export type LinkAction = 'accept' | 'decline' | 'cancel' | 'unlink';

function formatRetryMoment(retryAt: string | undefined): string {
  return retryAt ? formatMoment(retryAt) : 'later';
}

export const LINK_ERROR_MESSAGES: ErrorMessages = {
  link_cooldown: ({ retryAt }) =>
    `Your last request was declined. You can send another ${formatRetryMoment(retryAt)}.`,
  link_limit_reached: ({ retryAt }) =>
    `Your company has sent 100 requests today. You can send another ${formatRetryMoment(retryAt)}.`,
  link_changed: 'Someone has already answered or withdrawn this request.',
};

const OUTCOME_MESSAGES: Record<Link['status'], (companyName: string) => string> = {
  pending: (companyName) => `Request sent to ${companyName}.`,
  accepted: (companyName) => `You’re now linked with ${companyName}.`,
  declined: (companyName) => `Request from ${companyName} declined.`,
  cancelled: (companyName) => `Request to ${companyName} cancelled.`,
  unlinked: (companyName) => `Unlinked from ${companyName}.`,
};

function announceOutcome(link: Link): void {
  showSnackbar(OUTCOME_MESSAGES[link.status](link.company.name));
}

export function useLinkRequests(direction: RequestDirection): ApiList<Link> {
  return useApiList('/links', {
    params: { query: { direction } },
    dependsOn: ['links'],
    isPersisted: true,
  });
}

/** Returns undefined while the link loads, and when `linkId` is null. */
export function useLink(linkId: string | null): Link | undefined {
  return useApiQuery('/links/{linkId}', {
    params: { path: { linkId: linkId ?? '' } },
    dependsOn: ['links'],
    isPersisted: true,
    enabled: linkId !== null,
  }).data;
}

export function useRequestLink(): ApiMutation<Schemas['CreateLinkRequest'], Link> {
  return useApiMutation({
    mutationFn: (body: Schemas['CreateLinkRequest']) => callApi('post', '/links', { body }),
    changes: ['links'],
    errorMessages: LINK_ERROR_MESSAGES,
    onSuccess: announceOutcome,
  });
}

/** The mutation takes the link's id. */
export function useLinkAction(action: LinkAction): ApiMutation<string, Link> {
  return useApiMutation({
    mutationFn: (linkId: string) =>
      callApi('post', `/links/{linkId}/${action}`, { params: { path: { linkId } } }),
    changes: ['links'],
    errorMessages: LINK_ERROR_MESSAGES,
    onSuccess: announceOutcome,
  });
}
