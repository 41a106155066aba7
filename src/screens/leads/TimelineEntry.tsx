import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card, TouchableCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DELETED_USER_LABEL } from '@/constants/labels';
import { LEAD_STAGES } from '@/constants/leads';
import { MEETING_STATUS_LABELS } from '@/constants/messageLabels';
import { RADII, SPACING, TONE_COLORS, type Tone } from '@/constants/theme';
import { createStyles, useColors } from '@/hooks/useTheme';
import { formatAge, formatDate, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

type Entry = Schemas['LeadTimelineEntry'];

const ENTRY_TYPES: Record<Entry['type'], { title: string; icon: LucideIcon; tone: Tone }> = {
  saved: { title: 'Saved as a lead', icon: Bookmark, tone: 'neutral' },
  stage_changed: { title: 'Moved to', icon: ArrowRight, tone: 'neutral' },
  note: { title: 'Note', icon: StickyNote, tone: 'accent' },
  comment: { title: 'Commented on your article', icon: MessageCircle, tone: 'neutral' },
  meeting: { title: 'Meeting proposed', icon: CalendarDays, tone: 'warning' },
  link_requested: { title: 'Link requested', icon: Link2, tone: 'neutral' },
  link_accepted: { title: 'Linked', icon: Link2, tone: 'success' },
  link_declined: { title: 'Link request declined', icon: Link2Off, tone: 'neutral' },
  link_cancelled: { title: 'Link request cancelled', icon: Link2Off, tone: 'neutral' },
  link_ended: { title: 'Link ended', icon: Link2Off, tone: 'neutral' },
};

function getTitle({ type, stage }: Entry): string {
  const { title } = ENTRY_TYPES[type];
  return type === 'stage_changed' && stage ? `${title} ${LEAD_STAGES[stage].label}` : title;
}

/** Some link steps record no user; any other entry without one was made by a deleted user. */
function getActorName({ type, actor }: Entry): string | undefined {
  return actor?.displayName ?? (type.startsWith('link_') ? undefined : DELETED_USER_LABEL);
}

function EntryContent({ entry: { text, article, meeting } }: { entry: Entry }): ReactNode {
  const styles = useStyles();
  const body = text !== null && <Text color="secondaryText">{text}</Text>;
  if (meeting?.startsAt) {
    return (
      <TouchableCard href={`/messages/${meeting.conversationId}`} style={styles.card}>
        <Row gap="sm" justify="space-between" wraps>
          <Text variant="strong">
            {formatDate(meeting.startsAt)}, {formatTime(meeting.startsAt)}
          </Text>
          {meeting.status && <Chip {...MEETING_STATUS_LABELS[meeting.status]} />}
        </Row>
        {meeting.place !== null && (
          <Text variant="small" color="mutedText">
            {meeting.place}
          </Text>
        )}
        {body}
      </TouchableCard>
    );
  }
  if (article) {
    return (
      <TouchableCard href={`/articles/${article.id}`} style={styles.card}>
        <Text variant="label" color="accentText" numberOfLines={2}>
          {article.title}
        </Text>
        {body}
      </TouchableCard>
    );
  }
  return body && <Card style={styles.card}>{body}</Card>;
}

interface TimelineEntryProps {
  entry: Entry;
  isLast: boolean;
  onDelete?(): void;
}

export function TimelineEntry({ entry, isLast, onDelete }: TimelineEntryProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { icon, tone } = ENTRY_TYPES[entry.type];
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.marker, { backgroundColor: colors[TONE_COLORS[tone].fill] }]}>
          <Icon icon={icon} size={17} color={TONE_COLORS[tone].text} />
        </View>
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column gap="sm" isFlexible style={styles.content}>
        <Row align="flex-start">
          <Column isFlexible>
            <Text variant="label">{getTitle(entry)}</Text>
            <Text variant="caption" color="mutedText">
              {joinDetails(getActorName(entry), formatAge(entry.occurredAt))}
            </Text>
          </Column>
          {onDelete && (
            <IconButton
              icon={Trash}
              label="Delete note"
              color="mutedText"
              onPress={onDelete}
              style={styles.deleteButton}
            />
          )}
        </Row>
        <EntryContent entry={entry} />
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { paddingBottom: SPACING.xl },
  card: { gap: SPACING.xs, padding: SPACING.md },
  deleteButton: { marginVertical: -SPACING.xs },
}));
