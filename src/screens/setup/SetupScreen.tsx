import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { createStyles } from '@/hooks/useTheme';
import { AccountFooter } from './AccountFooter';
import { PendingApprovalScreen } from './PendingApprovalScreen';

function describeMembershipEnd({ endReason, company }: Schemas['OwnMembership']): string {
  switch (endReason) {
    case 'rejected':
      return `${company.name} declined your request to join.`;
    case 'withdrawn':
      return `You withdrew your request to join ${company.name}.`;
    case 'left':
      return `You left ${company.name}.`;
    default:
      return `An admin removed you from ${company.name}.`;
  }
}

interface ChoiceCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  href: string;
}

function ChoiceCard({ icon, title, description, href }: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  return (
    <TouchableCard href={href} aria-label={title}>
      <Row gap="md">
        <View style={styles.iconTile}>
          <Icon icon={icon} size={24} color="accentText" />
        </View>
        <Column isFlexible>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="mutedText">
            {description}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </TouchableCard>
  );
}

export function SetupScreen(): ReactNode {
  const { membership, endedMembership } = useAccount();
  if (membership) return <PendingApprovalScreen membership={membership} />;

  return (
    <AuthScreen
      title="Company Setup"
      subtitle="On Firmkin you act for your company, and its connections are shared by the whole team."
    >
      {endedMembership && <Notice message={describeMembershipEnd(endedMembership)} />}
      <Column gap="md">
        <ChoiceCard
          icon={Building}
          title="Create a company"
          description="You become its first admin."
          href="/setup/create"
        />
        <ChoiceCard
          icon={Users}
          title="Join a company"
          description="Ask its admins to let you in."
          href="/setup/join"
        />
        <Text variant="small" color="mutedText">
          Invited by a colleague? Open the link in their email.
        </Text>
      </Column>
      <AccountFooter />
    </AuthScreen>
  );
}

const useStyles = createStyles((colors) => ({
  iconTile: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.accentTint },
}));
