import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { useMemberships, type Membership } from '@/hooks/useMemberships';
import { MemberSheet } from './MemberSheet';
import { PersonIdentity } from './PersonIdentity';

const TITLE = 'Members';

function MemberCard({
  membership,
  onPress,
}: {
  membership: Membership;
  onPress(): void;
}): ReactNode {
  const isAdmin = membership.role === 'admin';
  const chips = (isAdmin || membership.isDecisionMaker) && (
    <>
      {isAdmin && <Chip icon={Shield} label="Admin" />}
      {membership.isDecisionMaker && <Chip icon={Star} tone="accent" label="Decision maker" />}
    </>
  );
  return (
    <TouchableCard onPress={onPress}>
      <Row gap="sm">
        <PersonIdentity user={membership.user} chips={chips} />
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </TouchableCard>
  );
}

function MemberList(): ReactNode {
  const members = useMemberships('active');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMembership = members.items.find(({ id }) => id === selectedId);

  return (
    <>
      <PagedList
        list={members}
        keyExtractor={({ id }) => id}
        renderItem={(membership) => (
          <MemberCard membership={membership} onPress={() => setSelectedId(membership.id)} />
        )}
        // The list always holds the admin who is looking at it.
        emptyState={null}
      />
      {selectedMembership && (
        <MemberSheet membership={selectedMembership} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

export function MembersScreen(): ReactNode {
  return (
    <FeatureGate title={TITLE} isAdminOnly>
      <Screen
        title={TITLE}
        backHref="/company-admin"
        actions={<Button label="Invite" variant="ghost" href="/company-admin/invitations" />}
      >
        <MemberList />
      </Screen>
    </FeatureGate>
  );
}
