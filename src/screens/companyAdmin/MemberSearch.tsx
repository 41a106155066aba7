import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactNode } from 'react';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';

export function MemberSearchField(
  props: Omit<ComponentProps<typeof SearchField>, 'label'>,
): ReactNode {
  return (
    <SearchField
      label="Search members"
      maxLength={FIELD_LIMITS.SignUpRequest.displayName.maxLength}
      {...props}
    />
  );
}

/** The only empty state of a member list, since it always holds the user who is looking at it. */
export function NoMatchingMembersState({ onClear }: { onClear(): void }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No members found"
      message="Check the spelling, or try a job title."
      action={{ label: 'Show everyone', variant: 'secondary', onPress: () => onClear() }}
    />
  );
}
