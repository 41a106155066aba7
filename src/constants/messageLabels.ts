import type { Schemas } from '@/api/types';
import type { Tone } from './theme';

export const HIDDEN_MESSAGE_LABELS = {
  removed: 'Removed by Firmkin',
  sender_blocked: 'Message from a person you blocked',
} as const;

export const MEETING_STATUS_LABELS: Record<
  Schemas['MeetingStatus'],
  { label: string; tone: Tone }
> = {
  proposed: { label: 'Proposed', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'error' },
  rescheduled: { label: 'Rescheduled', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};
