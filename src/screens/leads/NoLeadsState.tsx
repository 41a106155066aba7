import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';

const TITLES: Record<Schemas['LeadOwnerFilter'], string> = {
  anyone: 'No leads yet',
  me: 'You have no leads yet',
  nobody: 'No unassigned leads',
};

export function NoLeadsState({ owner }: { owner: Schemas['LeadOwnerFilter'] }): ReactNode {
  if (owner === 'nobody') {
    const message = 'When a colleague leaves, their leads wait here for a new owner.';
    return <EmptyState icon={Target} title={TITLES[owner]} message={message} />;
  }
  return (
    <EmptyState
      icon={Target}
      title={TITLES[owner]}
      message="Save the companies you want to win. Only your company sees its leads."
      action={{ label: 'See suggestions', href: '/network?tab=suggestions', variant: 'tinted' }}
    />
  );
}
