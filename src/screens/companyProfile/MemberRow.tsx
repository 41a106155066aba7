import MessageSquare from 'lucide-react-native/icons/message-square';
import Star from 'lucide-react-native/icons/star';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { UserAvatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useUserBlockAction } from '@/hooks/useBlocks';
import { getThreadHref } from '@/lib/conversationId';

export function MemberRow({
  member,
  companyId,
}: {
  member: Schemas['ProfileMember'];
  companyId: string;
}): ReactNode {
  const ownCompanyId = useMember().company.id;
  const unblockUser = useUserBlockAction('unblock');
  const unblockItem = {
    label: `Unblock ${member.displayName}`,
    icon: UserCheck,
    onPress: () => unblockUser.run(member),
  };
  return (
    <Row gap="md" style={styles.row}>
      <UserAvatar user={member} />
      <Column align="flex-start" isFlexible>
        <Text variant="strong" numberOfLines={2} style={styles.text}>
          {member.displayName}
        </Text>
        {member.title !== '' && (
          <Text variant="small" color="mutedText" numberOfLines={2} style={styles.text}>
            {member.title}
          </Text>
        )}
        {(member.isDecisionMaker || member.isBlocked) && (
          <Row gap="xs" wraps style={styles.badges}>
            {member.isDecisionMaker && <Chip icon={Star} label="Decision maker" tone="accent" />}
            {member.isBlocked && <Chip label="Blocked" tone="error" />}
          </Row>
        )}
      </Column>
      <Row style={styles.actions}>
        {companyId !== ownCompanyId && !member.isBlocked && (
          <IconButton
            icon={MessageSquare}
            label={`Message ${member.displayName}`}
            href={getThreadHref(ownCompanyId, companyId, member.id)}
          />
        )}
        <SafetyMenu
          label={`Options for ${member.displayName}`}
          subject={{ type: 'user', id: member.id }}
          user={member.isBlocked ? null : member}
          items={member.isBlocked ? [unblockItem] : []}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  text: { maxWidth: '100%' },
  badges: { maxWidth: '100%', marginTop: SPACING.xs },
  actions: { marginLeft: -SPACING.sm },
});
