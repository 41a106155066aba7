import type { ReactNode } from 'react';
import type { CompanySummary } from '@/api/types';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAccount } from '@/hooks/useAccount';
import { useRequestToJoin } from '@/hooks/useMemberships';

export function JoinRequestSheet({
  company,
  onClose,
}: {
  company: CompanySummary;
  onClose(): void;
}): ReactNode {
  const { user } = useAccount();
  const requestToJoin = useRequestToJoin();
  return (
    <ConfirmSheet
      title={`Join ${company.name}?`}
      message={`Its admins will see your name and ${user.email}, and decide on your request.`}
      confirmLabel="Request to join"
      isDestructive={false}
      isOpen
      isLoading={requestToJoin.isPending}
      onConfirm={() => requestToJoin.run(company.id, onClose)}
      onClose={onClose}
    />
  );
}
