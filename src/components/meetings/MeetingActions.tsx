import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useAddToCalendar, useMeetingAnswer } from '@/hooks/useMeetings';
import { hasMeetingEnded } from '@/lib/meetingTime';
import { isMeetingActive, type Meeting } from './MeetingDetails';
import { MeetingProposalSheet } from './MeetingProposalSheet';

const CONFIRMATIONS = {
  decline: {
    buttonLabel: 'Decline',
    title: 'Decline this meeting?',
    confirmLabel: 'Decline meeting',
    cancelLabel: 'Not now',
  },
  cancel: {
    buttonLabel: 'Cancel',
    title: 'Cancel this meeting?',
    confirmLabel: 'Cancel meeting',
    cancelLabel: 'Keep meeting',
  },
};

function ConfirmedAnswerButton({
  meetingId,
  action,
}: {
  meetingId: string;
  action: keyof typeof CONFIRMATIONS;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const answer = useMeetingAnswer(meetingId, action);
  const { buttonLabel, ...confirmation } = CONFIRMATIONS[action];
  return (
    <>
      <Button
        label={buttonLabel}
        variant="ghost"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        {...confirmation}
        message="The other company is notified. Either of you can propose a new meeting."
        isOpen={isConfirming}
        isLoading={answer.isPending}
        onConfirm={() => answer.run(undefined, () => setIsConfirming(false))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

interface MeetingActionsProps {
  meeting: Meeting;
  /** Called when the proposal of another time is queued. */
  onReschedule?(): void;
}

/** The answers that the member's company can give. In a recycled list row, key it by meeting id. */
export function MeetingActions({ meeting, onReschedule }: MeetingActionsProps): ReactNode {
  const isInvited = useMember().company.id !== meeting.senderCompanyId;
  const acceptance = useMeetingAnswer(meeting.id, 'accept');
  const calendar = useAddToCalendar(meeting.id);
  const [isRescheduling, setIsRescheduling] = useState(false);

  const hasEnded = hasMeetingEnded(meeting.meetingAt);
  const needsAnswer = isInvited && meeting.meetingStatus === 'proposed';

  if (needsAnswer) {
    return (
      <Row gap="sm" wraps style={styles.row}>
        {!hasEnded && (
          <Button
            label="Accept"
            isLoading={acceptance.isPending}
            onPress={() => acceptance.run()}
            style={styles.button}
          />
        )}
        <Button
          label="Other time"
          variant="secondary"
          onPress={() => setIsRescheduling(true)}
          style={styles.button}
        />
        {!hasEnded && <ConfirmedAnswerButton meetingId={meeting.id} action="decline" />}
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
        isLoading={calendar.isPending}
        onPress={() => calendar.run()}
        style={styles.button}
      />
      <ConfirmedAnswerButton meetingId={meeting.id} action="cancel" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: 400 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
