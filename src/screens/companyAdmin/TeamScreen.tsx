import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { LeaveCompanyRow } from '@/components/companies/LeaveCompanyRow';
import { Chip } from '@/components/ui/Chip';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useCompanyProfile } from '@/hooks/useCompanyProfile';
import { PersonIdentity } from './PersonIdentity';

/** What a member without the admin role sees in place of Company Admin. */
export function TeamScreen(): ReactNode {
  const { company } = useMember();
  const profile = useCompanyProfile(company.id);
  return (
    <Screen title="Team" backHref="/menu" isInSidebar>
      <ScreenScroll>
        <QueryView query={profile}>
          {({ members }) => (
            <RowGroup title="Members" footer="Admins invite colleagues and set roles.">
              {members.map((member) => (
                <Row key={member.id} style={{ padding: SPACING.lg }}>
                  <PersonIdentity
                    user={member}
                    chips={
                      member.isDecisionMaker && (
                        <Chip icon={Star} tone="accent" label="Decision maker" />
                      )
                    }
                  />
                </Row>
              ))}
            </RowGroup>
          )}
        </QueryView>
        <RowGroup>
          <LeaveCompanyRow />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
