import type { ReactNode } from 'react';
import { ConfirmPrompt, type ConfirmPromptProps } from './ConfirmPrompt';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends Omit<ConfirmPromptProps, 'onCancel'> {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

/** Asks before an action that cannot be undone. The caller closes it when the action has succeeded. */
export function ConfirmSheet({
  title,
  isOpen,
  onClose,
  ...promptProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <ConfirmPrompt {...promptProps} onCancel={onClose} />
    </Sheet>
  );
}
