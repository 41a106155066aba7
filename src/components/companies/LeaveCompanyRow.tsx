import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/RowGroup';
import { LeaveCompanySheet } from './LeaveCompanySheet';

/** A row of a `RowGroup`. */
export function LeaveCompanyRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={DoorOpen}
        label="Leave company"
        isDestructive
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LeaveCompanySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
