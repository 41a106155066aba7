import { callApi } from '@/api/client';
import type { ErrorMessages } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { showSnackbar } from '@/store/snackbar';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, type ApiList } from './useApiQuery';
import { LINK_ERROR_MESSAGES, type RequestDirection } from './useLinks';

export type Introduction = Schemas['Introduction'];

const ERROR_MESSAGES: ErrorMessages = {
  ...LINK_ERROR_MESSAGES,
  already_linked: 'You’re already linked with this company.',
  not_shared_connection: 'That company is no longer linked with both of you.',
  introduction_changed: 'Someone has already answered or withdrawn this introduction.',
  introduction_unavailable: 'This introduction can’t be made right now.',
};

const OUTCOME_MESSAGES: Record<Introduction['status'], (introduction: Introduction) => string> = {
  pending: ({ introducer }) => `You’ve asked ${introducer.name} for an introduction.`,
  accepted: ({ requester, target }) => `You’ve introduced ${requester.name} to ${target.name}.`,
  declined: () => 'Introduction declined.',
  cancelled: () => 'Introduction withdrawn.',
};

function useIntroductionMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Introduction>,
): ApiMutation<Variables, Introduction> {
  return useApiMutation({
    mutationFn,
    changes: ['introductions'],
    errorMessages: ERROR_MESSAGES,
    onSuccess: (introduction) => showSnackbar(OUTCOME_MESSAGES[introduction.status](introduction)),
  });
}

export function useIntroductions(direction: RequestDirection): ApiList<Introduction> {
  return useApiList('/introductions', {
    params: { query: { direction } },
    dependsOn: ['introductions'],
    isPersisted: true,
  });
}

/** Returns the companies that have yet to answer a request for an introduction to `targetCompanyId`. */
export function usePendingIntroducers(targetCompanyId: string): Introduction['introducer'][] {
  const { items } = useApiList('/introductions', {
    params: { query: { direction: 'outgoing', targetCompanyId } },
    dependsOn: ['introductions'],
    isPersisted: true,
  });
  return items.filter(({ status }) => status === 'pending').map(({ introducer }) => introducer);
}

export function useRequestIntroduction(): ApiMutation<Schemas['CreateIntroductionRequest']> {
  return useIntroductionMutation((body) => callApi('post', '/introductions', { body }));
}

export function useAcceptIntroduction(introductionId: string): ApiMutation<{ note: string }> {
  return useIntroductionMutation((body) =>
    callApi('post', '/introductions/{introductionId}/accept', {
      params: { path: { introductionId } },
      body,
    }),
  );
}

/** The mutation takes the introduction's id. */
export function useCloseIntroduction(action: 'decline' | 'cancel'): ApiMutation<string> {
  return useIntroductionMutation((introductionId) =>
    callApi('post', `/introductions/{introductionId}/${action}`, {
      params: { path: { introductionId } },
    }),
  );
}
