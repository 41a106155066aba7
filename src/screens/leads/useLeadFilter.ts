import { useState } from 'react';
import { UNASSIGNED_LABEL } from '@/constants/leads';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { LeadFilter } from '@/hooks/useLeads';
import { useTabParam } from '@/hooks/useTabParam';

export const OWNER_OPTIONS = [
  { value: 'anyone', label: 'Everyone' },
  { value: 'me', label: 'Mine' },
  { value: 'nobody', label: UNASSIGNED_LABEL },
] as const;

export interface LeadFilterState extends LeadFilter {
  /** As typed. `query` follows it after a delay. */
  searchText: string;
  setSearchText(text: string): void;
  setOwner(owner: LeadFilter['owner']): void;
}

export function useLeadFilter(): LeadFilterState {
  const [owner, setOwner] = useTabParam('owner', OWNER_OPTIONS);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  return { owner, query, searchText, setSearchText, setOwner };
}
