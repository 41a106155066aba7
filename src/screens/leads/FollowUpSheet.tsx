import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { ChipButton } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';

const PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
  { label: 'In 4 weeks', dayCount: 28 },
];

interface FollowUpSheetProps {
  lead: Schemas['Lead'];
  /** Receives null when the user clears the follow-up. */
  onPick(date: Date | null): void;
  onClose(): void;
}

export function FollowUpSheet({ lead, onPick, onClose }: FollowUpSheetProps): ReactNode {
  const today = startOfToday();

  return (
    <Sheet title="Follow-up" isOpen onClose={onClose}>
      <Row wraps style={{ columnGap: 6 }}>
        {PRESETS.map(({ label, dayCount }) => (
          <ChipButton key={label} label={label} onPress={() => onPick(addDays(today, dayCount))} />
        ))}
        {lead.followUpOn !== null && (
          <ChipButton label="Clear follow-up" icon={X} onPress={() => onPick(null)} />
        )}
      </Row>
      <DateField
        label="Follow-up date"
        isLabelHidden
        hint={`${lead.owner?.displayName ?? 'Each admin'} gets a reminder at 09:00 that day.`}
        value={lead.followUpOn ? parseISO(lead.followUpOn) : undefined}
        minDate={today}
        onChange={onPick}
      />
    </Sheet>
  );
}
