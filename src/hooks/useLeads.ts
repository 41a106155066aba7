import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { callApi, type ApiResult } from '@/api/client';
import type { Schemas } from '@/api/types';
import { containsEveryWord } from '@/lib/searchText';
import { getPlatform } from '@/platform/services';
import { useMember } from './useAccount';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, useApiQuery, type ApiList } from './useApiQuery';
import { useOfflineFilter } from './useOfflineFilter';

export type LeadList = ApiList<Schemas['Lead'], ApiResult<'get', '/leads'>>;

export interface LeadFilter {
  owner: Schemas['LeadOwnerFilter'];
  /** The search text. Empty for all leads. */
  query: string;
}

export function useLeads({ owner, query }: LeadFilter, stage?: Schemas['LeadStage']): LeadList {
  return useApiList('/leads', {
    params: { query: { owner, query, stage } },
    dependsOn: ['leads', 'memberships'],
    isPersisted: query === '',
    keepsPreviousData: query !== '',
  });
}

/** Like `useLeads`, but offline it filters the leads that are stored on the device. */
export function useLeadsWithOfflineFilter(
  filter: LeadFilter,
  stage?: Schemas['LeadStage'],
): LeadList {
  const { owner, query } = filter;
  const userId = useMember().user.id;
  const isMatch = useCallback(
    (lead: Schemas['Lead']) =>
      (owner === 'anyone' || lead.owner?.id === (owner === 'me' ? userId : undefined)) &&
      (stage === undefined || lead.stage === stage) &&
      containsEveryWord([lead.companyName, lead.company?.city], query),
    [owner, query, stage, userId],
  );
  return useOfflineFilter(
    useLeads(filter, stage),
    useLeads({ owner: 'anyone', query: '' }),
    isMatch,
  );
}

/** Returns the number of leads in `stage`, or in all stages. Undefined until `list` has loaded. */
export function countLeads(list: LeadList, stage?: Schemas['LeadStage']): number | undefined {
  return list.query.data?.pages[0]?.stageCounts
    .filter((stageCount) => !stage || stageCount.stage === stage)
    .reduce((total, { leadCount }) => total + leadCount, 0);
}

export function useLead(leadId: string): UseQueryResult<Schemas['Lead']> {
  return useApiQuery('/leads/{leadId}', {
    params: { path: { leadId } },
    dependsOn: ['leads', 'memberships'],
    isPersisted: true,
  });
}

export function useLeadTimeline(leadId: string): ApiList<Schemas['LeadTimelineEntry']> {
  return useApiList('/leads/{leadId}/timeline', {
    params: { path: { leadId } },
    dependsOn: ['leads', 'links', 'meetings', 'articles', 'blocks'],
    isPersisted: true,
  });
}

export function useInterestedCompanies(): ApiList<Schemas['InterestedCompany']> {
  return useApiList('/interested-companies', {
    dependsOn: ['leads', 'articles', 'conversations', 'blocks'],
    isPersisted: true,
  });
}

type LeadUpdate = Schemas['UpdateLeadRequest'] & { leadId: string };

export function useUpdateLead(): ApiMutation<LeadUpdate> {
  return useApiMutation({
    mutationFn: ({ leadId, ...body }: LeadUpdate) =>
      callApi('patch', '/leads/{leadId}', { params: { path: { leadId } }, body }),
    changes: ['leads'],
    // Updates run one at a time, so that a slow request cannot overwrite a later one.
    scope: { id: 'leadUpdate' },
    errorMessages: {
      owner_not_member: 'This person is no longer a member of your company.',
      lead_exists: 'You already have a lead for this company.',
    },
  });
}

/** `onDeleted` runs before the refetch, in which the lead's own queries fail with `not_found`. */
export function useDeleteLead(leadId: string, onDeleted: () => void): ApiMutation {
  return useApiMutation({
    mutationFn: () => callApi('delete', '/leads/{leadId}', { params: { path: { leadId } } }),
    changes: ['leads'],
    onSuccess: onDeleted,
  });
}

export function useCreateLeadNote(leadId: string): ApiMutation<Schemas['CreateLeadNoteRequest']> {
  return useApiMutation({
    mutationFn: (body: Schemas['CreateLeadNoteRequest']) =>
      callApi('post', '/leads/{leadId}/notes', { params: { path: { leadId } }, body }),
    changes: ['leads'],
  });
}

export function useDeleteLeadNote(leadId: string): ApiMutation<string> {
  return useApiMutation({
    mutationFn: (noteId: string) =>
      callApi('delete', '/leads/{leadId}/notes/{noteId}', { params: { path: { leadId, noteId } } }),
    changes: ['leads'],
  });
}

export function useExportLeads(): ApiMutation {
  return useApiMutation({
    async mutationFn() {
      // Decoding the response as text would drop the byte order mark that Excel needs.
      const content = await callApi('get', '/leads/export', { parseAs: 'arrayBuffer' });
      await getPlatform().fileSharing.share({
        name: 'firmkin-leads.csv',
        mimeType: 'text/csv',
        content,
      });
    },
    changes: [],
  });
}
