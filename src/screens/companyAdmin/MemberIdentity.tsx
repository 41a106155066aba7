import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import type { ComponentProps, ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { PersonIdentity } from './PersonIdentity';

interface MemberIdentityProps extends Pick<ComponentProps<typeof PersonIdentity>, 'user'> {
  role: Schemas['MembershipRole'] | null;
  isDecisionMaker: boolean;
}

/** A `PersonIdentity` that marks an admin and a decision maker. */
export function MemberIdentity({ user, role, isDecisionMaker }: MemberIdentityProps): ReactNode {
  const isAdmin = role === 'admin';
  const chips = (isAdmin || isDecisionMaker) && (
    <>
      {isAdmin && <Chip icon={Shield} label="Admin" />}
      {isDecisionMaker && <Chip icon={Star} tone="accent" label="Decision maker" />}
    </>
  );
  return <PersonIdentity user={user} chips={chips} />;
}
