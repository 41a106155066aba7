import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { UserAvatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBlockedUsers, useUserBlockAction } from '@/hooks/useBlocks';
import { BlockRow } from './BlockRow';

function BlockedPersonRow({ user, createdAt }: Schemas['UserBlock']): ReactNode {
  const unblockUser = useUserBlockAction('unblock');
  return (
    <BlockRow
      name={user.displayName}
      avatar={<UserAvatar user={user} size={44} />}
      createdAt={createdAt}
      isLoading={unblockUser.isPending}
      onUnblock={() => unblockUser.run(user)}
    />
  );
}

export function BlockedPeopleScreen(): ReactNode {
  const blocks = useBlockedUsers();
  return (
    <Screen title="Blocked people" backHref="/settings">
      <PagedList
        list={blocks}
        header={
          blocks.items.length > 0 && (
            <Text variant="small" color="mutedText">
              You don’t see their comments or messages, and you don’t see each other in Nearby
              People.
            </Text>
          )
        }
        keyExtractor={({ user }) => user.id}
        renderItem={(block) => <BlockedPersonRow key={block.user.id} {...block} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title="No blocked people"
            message="To block someone, open the options beside their name, comment or message."
          />
        }
      />
    </Screen>
  );
}
