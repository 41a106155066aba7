import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { UNASSIGNED_LABEL } from '@/constants/leads';
import { describeFollowUp } from '@/lib/followUps';
import { formatCount } from '@/lib/text';

/** The follow-up date, note count and owner on a lead's card, after `children`. */
export function LeadDetails({
  lead,
  children,
}: PropsWithChildren<{ lead: Schemas['Lead'] }>): ReactNode {
  const { followUpOn, noteCount, owner } = lead;
  return (
    <Row wraps style={{ gap: 6 }}>
      {children}
      <Chip
        icon={UserRound}
        label={owner?.displayName ?? UNASSIGNED_LABEL}
        tone={owner ? 'neutral' : 'warning'}
      />
      {followUpOn !== null && <Chip icon={CalendarClock} {...describeFollowUp(followUpOn)} />}
      {noteCount > 0 && <Chip icon={StickyNote} label={formatCount(noteCount, 'note')} />}
    </Row>
  );
}
