import { useState, type ReactNode } from 'react';
import { LeaveCompanyRow } from '@/components/companies/LeaveCompanyRow';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useCompanyMembers } from '@/hooks/useCompanyMembers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { MemberIdentity } from './MemberIdentity';
import { MemberSearchField, NoMatchingMembersState } from './MemberSearch';

function TeamFooter(): ReactNode {
  return (
    <Column gap="xl" style={{ paddingTop: SPACING.md }}>
      <Text variant="small" color="mutedText">
        Admins invite colleagues and set roles.
      </Text>
      <RowGroup>
        <LeaveCompanyRow />
      </RowGroup>
    </Column>
  );
}

/** What a member without the admin role sees in place of Company Admin. */
export function TeamScreen(): ReactNode {
  const { company } = useMember();
  const [searchText, setSearchText] = useState('');
  const members = useCompanyMembers(company.id, useDebouncedValue(searchText.trim()));
  const isWholeTeamListed = searchText === '' && !members.query.hasNextPage;

  return (
    <Screen title="Team" backHref="/menu" isInSidebar>
      <PagedList
        list={members}
        header={<MemberSearchField value={searchText} onChangeText={setSearchText} />}
        keyExtractor={({ id }) => id}
        renderItem={(member) => (
          <Card>
            <Row>
              <MemberIdentity {...member} user={member} />
            </Row>
          </Card>
        )}
        emptyState={<NoMatchingMembersState onClear={() => setSearchText('')} />}
        {...(isWholeTeamListed && { ListFooterComponent: TeamFooter })}
      />
    </Screen>
  );
}
