import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { UserAvatar } from '@/components/ui/Avatar';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/RowGroup';

interface SuccessorFieldProps {
  successors: Schemas['DeletionPreview']['successors'];
  /** A membership id. */
  value: string | undefined;
  error?: string;
  onChange(membershipId: string): void;
}

export function SuccessorField({
  successors,
  value,
  error,
  onChange,
}: SuccessorFieldProps): ReactNode {
  return (
    <Field label="New admin" error={error}>
      <View role="radiogroup" aria-label="New admin">
        <RowGroup>
          {successors.map(({ membershipId, user }) => {
            const isSelected = membershipId === value;
            return (
              <ListRow
                key={membershipId}
                role="radio"
                aria-label={user.displayName}
                aria-checked={isSelected}
                leading={<UserAvatar user={user} size={36} />}
                label={user.displayName}
                description={user.title}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    size={22}
                    color={isSelected ? 'accentText' : 'mutedText'}
                  />
                }
                onPress={() => onChange(membershipId)}
              />
            );
          })}
        </RowGroup>
      </View>
    </Field>
  );
}
