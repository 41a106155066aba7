import Ban from 'lucide-react-native/icons/ban';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { LeaveCompanyRow } from '@/components/companies/LeaveCompanyRow';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { JoinRequests } from './JoinRequests';
import { TeamScreen } from './TeamScreen';
import { VerifiedDomainRow } from './VerifiedDomainRow';

export function CompanyAdminScreen(): ReactNode {
  const { company, isAdmin } = useMember();
  if (!isAdmin) return <TeamScreen />;

  return (
    <Screen title="Company Admin" backHref="/menu" isInSidebar>
      <ScreenScroll>
        <RowGroup>
          <Row style={{ padding: SPACING.lg }}>
            <CompanyLink company={company} logoSize={56} />
          </Row>
          <ListRow
            icon={Pencil}
            label="Edit profile"
            description="Logo, details, what you offer and need"
            href="/company-admin/profile"
          />
          <VerifiedDomainRow />
        </RowGroup>
        <JoinRequests />
        <RowGroup title="Team">
          <ListRow
            icon={Users}
            label="Members"
            description="Roles and decision makers"
            href="/company-admin/members"
          />
          <ListRow
            icon={MailPlus}
            label="Invitations"
            description="Invite a colleague by email"
            href="/company-admin/invitations"
          />
        </RowGroup>
        <RowGroup title="Safety">
          <ListRow icon={Ban} label="Blocked companies" href="/company-admin/blocked-companies" />
        </RowGroup>
        <RowGroup>
          <LeaveCompanyRow />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
