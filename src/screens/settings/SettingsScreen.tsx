import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { use, useState, type ReactNode } from 'react';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import { SupportLinkRows } from '@/components/account/SupportLinks';
import { VerificationNotice } from '@/components/account/VerificationNotice';
import { LeaveCompanyRow } from '@/components/companies/LeaveCompanyRow';
import { CompanyLogo, UserAvatar } from '@/components/ui/Avatar';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup, SectionTitle } from '@/components/ui/RowGroup';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MemberContext, useAccount, type CurrentMember } from '@/hooks/useAccount';
import { usePreferencesStore } from '@/store/preferences';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function ProfileCard(): ReactNode {
  const { user } = useAccount();
  return (
    <TouchableCard href="/settings/profile" aria-label={`${user.displayName}: edit name and title`}>
      <Row gap="md">
        <UserAvatar user={user} size={56} />
        <Column isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="small" color={user.title ? 'mutedText' : 'accentText'} numberOfLines={2}>
            {user.title || 'Add your job title'}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </TouchableCard>
  );
}

function CompanyRows({ member }: { member: CurrentMember }): ReactNode {
  const { company, membership, isAdmin } = member;
  return (
    <RowGroup title="Company">
      <ListRow
        leading={<CompanyLogo company={company} size={20} />}
        label={company.name}
        description={isAdmin ? 'Admin' : 'Member'}
        href="/company-admin"
      />
      <ListRow
        icon={Star}
        label="Decision maker"
        description="Set by an admin"
        value={membership.isDecisionMaker ? 'Yes' : 'No'}
        href={isAdmin ? '/company-admin/members' : undefined}
      />
      <LeaveCompanyRow />
    </RowGroup>
  );
}

function ThemeSection(): ReactNode {
  const theme = usePreferencesStore((state) => state.theme);
  return (
    <Column gap="sm">
      <SectionTitle>Theme</SectionTitle>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => usePreferencesStore.setState({ theme: value })}
      />
    </Column>
  );
}

function SignOutRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} label="Sign out" onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { user } = useAccount();
  const member = use(MemberContext);

  return (
    <Screen title="Settings" backHref={member ? '/menu' : '/setup'} isInSidebar={member !== null}>
      <ScreenScroll>
        <Column gap="md">
          <ProfileCard />
          <VerificationNotice />
        </Column>
        <RowGroup title="Account">
          <ListRow
            icon={user.isEmailVerified ? MailCheck : Mail}
            label={user.isEmailVerified ? 'Verified email' : 'Email'}
            description={user.email}
            href={user.isEmailVerified ? undefined : '/settings/email'}
          />
          <ListRow icon={KeyRound} label="Change password" href="/settings/password" />
          <ListRow icon={Bell} label="Notification preferences" href="/settings/notifications" />
          {member && (
            <ListRow icon={UserX} label="Blocked people" href="/settings/blocked-people" />
          )}
        </RowGroup>
        {member && <CompanyRows member={member} />}
        <ThemeSection />
        <SupportLinkRows />
        <RowGroup>
          <SignOutRow />
          <ListRow
            icon={Trash}
            label="Delete account"
            isDestructive
            href="/settings/delete-account"
          />
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
