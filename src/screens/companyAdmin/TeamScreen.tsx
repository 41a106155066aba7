import { useState, type ReactNode } from 'react';
import { LeaveCompanySheet } from '@/components/companies/LeaveCompanySheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useAccount';
import { useCompanyMembers } from '@/hooks/useCompanyMembers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { MemberIdentity } from './MemberIdentity';
import { MemberSearchField, NoMatchingMembersState } from './MemberSearch';

/** What a member without the admin role sees in place of Company Admin. */
export function TeamScreen(): ReactNode {
  const { company } = useMember();
  const [searchText, setSearchText] = useState('');
  const members = useCompanyMembers(company.id, useDebouncedValue(searchText.trim()));
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Screen
      title="Team"
      backHref="/menu"
      isInSidebar
      actions={<Button label="Leave company" variant="ghost" onPress={() => setIsLeaving(true)} />}
    >
      <PagedList
        list={members}
        header={
          <>
            <MemberSearchField value={searchText} onChangeText={setSearchText} />
            <Text variant="small" color="mutedText">
              Admins invite colleagues and set roles.
            </Text>
          </>
        }
        keyExtractor={({ id }) => id}
        renderItem={(member) => (
          <Card>
            <Row>
              <MemberIdentity {...member} user={member} />
            </Row>
          </Card>
        )}
        emptyState={<NoMatchingMembersState onClear={() => setSearchText('')} />}
      />
      {isLeaving && <LeaveCompanySheet onClose={() => setIsLeaving(false)} />}
    </Screen>
  );
}
