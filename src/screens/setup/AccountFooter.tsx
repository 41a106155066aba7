import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useSession';

/** Gives a user who has no Menu yet the way to Settings and out of the account. */
export function AccountFooter(): ReactNode {
  const { user } = useAccount();
  const signOut = useSignOut();
  return (
    <Column align="stretch">
      <Divider />
      <Text variant="small" color="mutedText" isCentered style={{ paddingTop: SPACING.lg }}>
        Signed in as {user.email}
      </Text>
      <Row justify="center" wraps>
        <Button label="Settings" variant="ghost" href="/settings" />
        <Button
          label="Sign out"
          variant="ghost"
          isLoading={signOut.isPending}
          onPress={() => signOut.run()}
        />
      </Row>
    </Column>
  );
}
