import { callApi } from '@/api/client';
import { FIELD_LIMITS } from '@/api/generated/constants';
import type { CompanySummary, Schemas } from '@/api/types';
import { validateLength } from '@/lib/fieldValidation';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useDebouncedValue } from './useDebouncedValue';
import { MEMBERSHIP_EXISTS_MESSAGE } from './useMemberships';

const TAG_SUGGESTION_COUNT = 8;

export function useCreateCompany(): ApiMutation<Schemas['CreateCompanyRequest']> {
  return useApiMutation({
    mutationFn: (body) => callApi('post', '/companies', { body }),
    changes: ['account'],
    errorMessages: { membership_exists: MEMBERSHIP_EXISTS_MESSAGE },
  });
}

export function useUpdateCompany(companyId: string): ApiMutation<Schemas['UpdateCompanyRequest']> {
  return useApiMutation({
    mutationFn: (body) =>
      callApi('patch', '/companies/{companyId}', { params: { path: { companyId } }, body }),
    changes: ['companies'],
  });
}

/** Returns the existing companies of `country` that have the name being typed. */
export function useSameNameCompanies(typedName: string, country: string): CompanySummary[] {
  const name = useDebouncedValue(typedName.trim());
  const { data } = useApiQuery('/same-name-companies', {
    params: { query: { name, country, limit: 3 } },
    dependsOn: ['companies'],
    enabled: country !== '' && !validateLength(name, FIELD_LIMITS.CreateCompanyRequest.name),
  });
  return data?.items ?? [];
}

/** Returns the tags in use that contain the text being typed. */
export function useTagSuggestions(typedText: string): string[] {
  const query = useDebouncedValue(typedText.trim());
  const { data } = useApiQuery('/tags', {
    params: { query: { query, limit: TAG_SUGGESTION_COUNT } },
    dependsOn: [],
    enabled: query !== '',
    keepsPreviousData: query !== '',
  });
  return typedText.trim() === '' ? [] : (data?.items.map(({ label }) => label) ?? []);
}
