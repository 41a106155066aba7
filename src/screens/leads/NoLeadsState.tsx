import SearchX from 'lucide-react-native/icons/search-x';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LeadFilterState } from './useLeadFilter';

/** Says why no lead of any stage passes `filter`. */
export function NoLeadsState({ filter }: { filter: LeadFilterState }): ReactNode {
  const { owner, query, setOwner } = filter;
  if (query !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title="No leads found"
        message={`No name or city matches “${query}”.`}
        action={
          owner === 'anyone'
            ? {
                label: 'Search all companies',
                variant: 'tinted',
                href: `/search?query=${encodeURIComponent(query)}`,
              }
            : {
                label: 'Search everyone’s leads',
                variant: 'tinted',
                onPress: () => setOwner('anyone'),
              }
        }
      />
    );
  }
  if (owner === 'nobody') {
    return (
      <EmptyState
        icon={Target}
        title="No unassigned leads"
        message="When a colleague leaves, their leads wait here for a new owner."
        action={{
          label: 'Show everyone’s leads',
          variant: 'tinted',
          onPress: () => setOwner('anyone'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={Target}
      title={owner === 'me' ? 'You have no leads yet' : 'No leads yet'}
      message="Save the companies you want to win. Only your company sees its leads."
      action={{ label: 'See suggestions', href: '/network?tab=suggestions', variant: 'tinted' }}
    />
  );
}
