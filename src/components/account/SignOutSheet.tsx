import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSignOut } from '@/hooks/useSession';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Unsent messages and unsaved drafts on this device will be deleted."
      confirmLabel="Sign out"
      isOpen
      isLoading={signOut.isPending}
      onConfirm={() => signOut.run()}
      onClose={onClose}
    />
  );
}
