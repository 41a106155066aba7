import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isOpen: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. The caller closes it when the action has succeeded. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isLoading,
  onConfirm,
  ...props
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...props}>
      <Text color="secondaryText">{message}</Text>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          size="large"
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          size="large"
          onPress={() => props.onClose()}
        />
      </Column>
    </Sheet>
  );
}
