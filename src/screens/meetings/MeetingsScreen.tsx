import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { MeetingActions } from '@/components/meetings/MeetingActions';
import { isMeeting, MeetingDetails } from '@/components/meetings/MeetingDetails';
import { Card, Divider } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { SectionTitle } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { DELETED_USER_LABEL } from '@/constants/labels';
import { useMember } from '@/hooks/useAccount';
import { useMeetings } from '@/hooks/useMeetings';
import { formatDayLabel } from '@/lib/dayLabel';

type UpcomingMeeting = Schemas['UpcomingMeeting'];

interface MeetingRowProps {
  item: UpcomingMeeting;
  previousItem: UpcomingMeeting | undefined;
}

function MeetingRow({ item, previousItem }: MeetingRowProps): ReactNode {
  const { user } = useMember();
  const { message, company, hasOverlap } = item;
  if (!isMeeting(message)) return null;

  const previousStart = previousItem?.message.meetingAt;
  const startsDay = !previousStart || !isSameDay(previousStart, message.meetingAt);
  const threadHref = `/messages/${message.conversationId}`;
  const proposerName = message.senderUserId === user.id ? 'you' : message.senderName;

  return (
    <Column gap="sm">
      {startsDay && <SectionTitle>{formatDayLabel(message.meetingAt)}</SectionTitle>}
      <Card gap="md">
        <Row gap="sm">
          <CompanyLink
            company={company}
            logoSize={40}
            subtitle={`Proposed by ${proposerName ?? DELETED_USER_LABEL}`}
          />
          <IconButton icon={MessageSquare} label={`Message ${company.name}`} href={threadHref} />
        </Row>
        <Divider />
        <MeetingDetails meeting={message} isDayHidden />
        {hasOverlap && (
          <Row>
            <Chip label="Overlaps another meeting" tone="warning" icon={TriangleAlert} />
          </Row>
        )}
        <MeetingActions
          key={message.id}
          meeting={message}
          onReschedule={() => router.push(threadHref)}
        />
      </Card>
    </Column>
  );
}

export function MeetingsScreen(): ReactNode {
  const meetings = useMeetings();
  return (
    <Screen title="Meetings" backHref="/menu" isInSidebar>
      <PagedList
        list={meetings}
        keyExtractor={({ message }) => message.id}
        renderItem={(item, index) => (
          <MeetingRow item={item} previousItem={meetings.items[index - 1]} />
        )}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title="No upcoming meetings"
            message="Propose a time and a place in any conversation."
            action={{ label: 'Open Messages', href: '/messages' }}
          />
        }
      />
    </Screen>
  );
}
