import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { NAVIGATION } from '@/constants/navigation';
import { useMember } from '@/hooks/useAccount';
import { useMeetings } from '@/hooks/useMeetings';

/** Counts the proposals to answer. Loading them also stores Meetings for use offline. */
export function MeetingsButton(): ReactNode {
  const ownCompanyId = useMember().company.id;
  const unansweredCount = useMeetings().items.filter(
    ({ message }) =>
      message.meetingStatus === 'proposed' && message.senderCompanyId !== ownCompanyId,
  ).length;
  const { icon, label, href } = NAVIGATION.meetings;
  return <IconButton icon={icon} label={label} href={href} badgeCount={unansweredCount} />;
}
