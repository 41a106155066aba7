import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MEETING_STATUS_LABELS } from '@/constants/messageLabels';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { formatDayLabel } from '@/lib/dayLabel';
import {
  describeProposerTime,
  formatMeetingHours,
  getDeviceTimeZone,
  hasMeetingEnded,
} from '@/lib/meetingTime';

export type Meeting = Schemas['Message'] & {
  meetingAt: string;
  meetingStatus: Schemas['MeetingStatus'];
};

export function isMeeting(message: Schemas['Message']): message is Meeting {
  return message.meetingAt !== null && message.meetingStatus !== null;
}

export function isMeetingActive({ meetingStatus }: Meeting): boolean {
  return meetingStatus === 'proposed' || meetingStatus === 'accepted';
}

function DateTile({ date, isActive }: { date: string; isActive: boolean }): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'accentText' : 'mutedText';
  return (
    <View aria-hidden style={[styles.tile, isActive && styles.activeTile]}>
      <Text variant="overline" color={color} allowFontScaling={false}>
        {format(date, 'MMM')}
      </Text>
      <Text variant="title" color={color} allowFontScaling={false}>
        {format(date, 'd')}
      </Text>
    </View>
  );
}

function DetailLine({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" align="flex-start">
      <View style={styles.detailIcon}>
        <Icon icon={icon} size={16} />
      </View>
      <Text variant="small" color="secondaryText" selectable style={styles.detailText}>
        {text}
      </Text>
    </Row>
  );
}

interface MeetingDetailsProps {
  meeting: Meeting;
  /** For a list that is already grouped by day. */
  isDayHidden?: boolean;
}

/** The date tile, local time, status and place of a meeting, and the proposer's time if it differs. */
export function MeetingDetails({ meeting, isDayHidden }: MeetingDetailsProps): ReactNode {
  const styles = useStyles();
  const { meetingAt, meetingPlace, meetingStatus, meetingTimeZone } = meeting;
  const isActive = isMeetingActive(meeting);
  const isExpired = meetingStatus === 'proposed' && hasMeetingEnded(meetingAt);
  const proposerTime =
    meetingTimeZone && describeProposerTime(meetingAt, meetingTimeZone, getDeviceTimeZone());

  return (
    <Column gap="md">
      <Row gap="md">
        <DateTile date={meetingAt} isActive={isActive && !isExpired} />
        <Row gap="xs" align="flex-start" justify="space-between" wraps isFlexible>
          <Column style={styles.time}>
            <Text
              variant="heading"
              color={isActive ? 'primaryText' : 'mutedText'}
              style={!isActive && styles.struckOut}
            >
              {formatMeetingHours(meetingAt)}
            </Text>
            {!isDayHidden && (
              <Text variant="small" color="mutedText">
                {formatDayLabel(meetingAt)}
              </Text>
            )}
          </Column>
          {isExpired ? (
            <Chip label="Expired" />
          ) : (
            <Chip {...MEETING_STATUS_LABELS[meetingStatus]} />
          )}
        </Row>
      </Row>
      {Boolean(meetingPlace ?? proposerTime) && (
        <Column gap="xs">
          {meetingPlace !== null && <DetailLine icon={MapPin} text={meetingPlace} />}
          {proposerTime ? <DetailLine icon={Globe} text={proposerTime} /> : null}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 52,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  activeTile: { backgroundColor: colors.accentTint },
  time: { flexShrink: 1 },
  struckOut: { textDecorationLine: 'line-through' },
  detailIcon: { paddingTop: 2 },
  detailText: { flex: 1 },
}));
