import { useState, type ComponentProps, type ReactNode } from 'react';
import type { ApiMutation } from '@/hooks/useApiMutation';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

export type Confirmation = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'message' | 'confirmLabel' | 'cancelLabel'
>;

interface ConfirmButtonProps extends ButtonProps {
  confirmation: Confirmation;
  /** Runs with `subjectId` once the user confirms. */
  mutation: ApiMutation<string>;
  subjectId: string;
}

/** A button that asks before it runs a mutation that cannot be undone. */
export function ConfirmButton({
  confirmation,
  mutation,
  subjectId,
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  // The id, not a flag, because a list reuses this component for other subjects.
  const [openSubjectId, setOpenSubjectId] = useState<string | null>(null);

  function closeSheet(): void {
    setOpenSubjectId(null);
  }

  return (
    <>
      <Button variant="secondary" {...buttonProps} onPress={() => setOpenSubjectId(subjectId)} />
      <ConfirmSheet
        {...confirmation}
        isOpen={openSubjectId === subjectId}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.run(subjectId, closeSheet)}
        onClose={closeSheet}
      />
    </>
  );
}
