import DoorOpen from 'lucide-react-native/icons/door-open';
import { use, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/RowGroup';
import { MemberContext } from '@/hooks/useAccount';
import { useEndMembership } from '@/hooks/useMemberships';

/** A row of a `RowGroup`. It renders nothing for a user without a company. */
export function LeaveCompanyRow(): ReactNode {
  const member = use(MemberContext);
  const [isConfirming, setIsConfirming] = useState(false);
  const endMembership = useEndMembership();
  if (!member) return null;

  return (
    <>
      <ListRow
        icon={DoorOpen}
        label="Leave company"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={`Leave ${member.company.name}?`}
        message="You lose access to its conversations and leads at once. They stay with the company, as do its links and articles."
        confirmLabel="Leave"
        isOpen={isConfirming}
        isLoading={endMembership.isPending}
        onConfirm={() => endMembership.run(member.membership.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
