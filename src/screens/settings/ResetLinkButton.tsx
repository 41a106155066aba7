import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import { useRequestPasswordReset } from '@/hooks/usePasswords';
import { showSnackbar } from '@/store/snackbar';

/** For a signed-in user who is asked for a password that they have forgotten. */
export function ResetLinkButton(): ReactNode {
  const { email } = useAccount().user;
  const requestReset = useRequestPasswordReset();
  return (
    <Button
      label="Forgot password?"
      variant="ghost"
      isLoading={requestReset.isPending}
      onPress={() =>
        requestReset.run({ email }, () => showSnackbar(`Look for a reset link at ${email}.`))
      }
    />
  );
}
