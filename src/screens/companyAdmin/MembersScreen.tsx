import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMemberships } from '@/hooks/useMemberships';
import { MemberIdentity } from './MemberIdentity';
import { MemberSearchField, NoMatchingMembersState } from './MemberSearch';
import { MemberSheet } from './MemberSheet';

const TITLE = 'Members';

function MemberList(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const members = useMemberships('active', useDebouncedValue(searchText.trim()));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMembership = members.items.find(({ id }) => id === selectedId);

  return (
    <>
      <PagedList
        list={members}
        header={<MemberSearchField value={searchText} onChangeText={setSearchText} />}
        keyExtractor={({ id }) => id}
        renderItem={(membership) => (
          <TouchableCard onPress={() => setSelectedId(membership.id)}>
            <Row gap="sm">
              <MemberIdentity {...membership} />
              <Icon icon={ChevronRight} size={18} />
            </Row>
          </TouchableCard>
        )}
        emptyState={<NoMatchingMembersState onClear={() => setSearchText('')} />}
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
