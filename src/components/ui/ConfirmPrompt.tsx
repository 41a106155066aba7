import type { ReactNode } from 'react';
import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

export interface ConfirmPromptProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A confirmation as the content of a `Sheet`. iOS cannot close two nested sheets at once. */
export function ConfirmPrompt({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmPromptProps): ReactNode {
  return (
    <>
      <Text color="secondaryText">{message}</Text>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          size="large"
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel} variant="secondary" size="large" onPress={() => onCancel()} />
      </Column>
    </>
  );
}
