import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton, type Confirmation } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useAddToCalendar, useMeetingAnswer } from '@/hooks/useMeetings';
import { hasMeetingEnded } from '@/lib/meetingTime';
import { isMeetingActive, type Meeting } from './MeetingDetails';
import { MeetingProposalSheet } from './MeetingProposalSheet';

const CONFIRMATION_MESSAGE =
  'The other company is notified. Either of you can propose a new meeting.';

const DECLINE_CONFIRMATION: Confirmation = {
  title: 'Decline this meeting?',
  message: CONFIRMATION_MESSAGE,
  confirmLabel: 'Decline meeting',
  cancelLabel: 'Not now',
};

const CANCEL_CONFIRMATION: Confirmation = {
  title: 'Cancel this meeting?',
  message: CONFIRMATION_MESSAGE,
  confirmLabel: 'Cancel meeting',
  cancelLabel: 'Keep meeting',
};

interface MeetingActionsProps {
  meeting: Meeting;
  /** Called when the proposal of another time is queued. */
  onReschedule?(): void;
}

/** The answers that the member's company can give. In a recycled list row, key it by meeting id. */
export function MeetingActions({ meeting, onReschedule }: MeetingActionsProps): ReactNode {
  const isInvited = useMember().company.id !== meeting.senderCompanyId;
  const acceptMeeting = useMeetingAnswer('accept');
  const declineMeeting = useMeetingAnswer('decline');
  const cancelMeeting = useMeetingAnswer('cancel');
  const addToCalendar = useAddToCalendar(meeting.id);
  const [isRescheduling, setIsRescheduling] = useState(false);

  const hasEnded = hasMeetingEnded(meeting.meetingAt);
  const needsAnswer = isInvited && meeting.meetingStatus === 'proposed';

  if (needsAnswer) {
    return (
      <Row gap="sm" wraps style={styles.row}>
        {!hasEnded && (
          <Button
            label="Accept"
            isLoading={acceptMeeting.isPending}
            onPress={() => acceptMeeting.run(meeting.id)}
            style={styles.button}
          />
        )}
        <Button
          label="Other time"
          variant="secondary"
          onPress={() => setIsRescheduling(true)}
          style={styles.button}
        />
        {!hasEnded && (
          <ConfirmButton
            label="Decline"
            variant="ghost"
            confirmation={DECLINE_CONFIRMATION}
            mutation={declineMeeting}
            subjectId={meeting.id}
            style={styles.button}
          />
        )}
        {isRescheduling && (
          <MeetingProposalSheet
            conversationId={meeting.conversationId}
            replacedMeeting={meeting}
            onQueued={onReschedule}
            onClose={() => setIsRescheduling(false)}
          />
        )}
      </Row>
    );
  }

  if (!isMeetingActive(meeting) || hasEnded) return null;
  return (
    <Row gap="sm" wraps style={styles.row}>
      <Button
        label="Add to calendar"
        icon={CalendarPlus}
        variant="secondary"
        isLoading={addToCalendar.isPending}
        onPress={() => addToCalendar.run()}
        style={styles.button}
      />
      <ConfirmButton
        label="Cancel"
        variant="ghost"
        confirmation={CANCEL_CONFIRMATION}
        mutation={cancelMeeting}
        subjectId={meeting.id}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: 400 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
