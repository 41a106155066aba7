import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { UserAvatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { joinDetails } from '@/lib/text';

interface RecipientSheetProps {
  recipients: Schemas['Recipient'][];
  selectedUserId: string | undefined;
  onSelect(userId: string): void;
  onClose(): void;
}

export function RecipientSheet({
  recipients,
  selectedUserId,
  onSelect,
  onClose,
}: RecipientSheetProps): ReactNode {
  return (
    <Sheet title="Who is it for?" isOpen layout="list" onClose={onClose}>
      <Text variant="small" color="mutedText">
        That person is notified. Everyone at both companies can still read the message.
      </Text>
      <View style={{ flex: 1, marginHorizontal: -SPACING.lg }}>
        <FlashList
          data={recipients}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <ListRow
              label={item.displayName}
              description={joinDetails(item.title, item.isDecisionMaker && 'Decision maker')}
              leading={<UserAvatar user={item} />}
              trailing={item.id === selectedUserId && <Icon icon={Check} color="accentText" />}
              onPress={() => {
                onSelect(item.id);
                onClose();
              }}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
