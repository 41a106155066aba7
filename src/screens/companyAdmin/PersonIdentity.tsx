import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { UserAvatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';

interface PersonIdentityProps {
  user: Schemas['UserSummary'] & { email?: string };
  chips?: ReactNode;
}

/** A colleague's or applicant's avatar, name, title and address. Place it in a `Row`. */
export function PersonIdentity({ user, chips }: PersonIdentityProps): ReactNode {
  const isOwn = useMember().user.id === user.id;
  const lineCount = [user.displayName, user.title, user.email, chips].filter(Boolean).length;
  return (
    <Row gap="md" align={lineCount > 2 ? 'flex-start' : 'center'} isFlexible>
      <UserAvatar user={user} size={44} />
      <Column isFlexible>
        <Text variant="strong" numberOfLines={2}>
          {isOwn ? `${user.displayName} (you)` : user.displayName}
        </Text>
        {user.title !== '' && (
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {user.title}
          </Text>
        )}
        {user.email !== undefined && (
          <Text variant="small" color="mutedText">
            {user.email}
          </Text>
        )}
        {Boolean(chips) && (
          <Row gap="xs" wraps style={{ paddingTop: SPACING.sm }}>
            {chips}
          </Row>
        )}
      </Column>
    </Row>
  );
}
