import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { startOfMinute } from 'date-fns/startOfMinute';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { Button } from '@/components/ui/Button';
import { ChipButton } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { formatDayLabel } from '@/lib/dayLabel';
import { getDeviceTimeZone, hasMeetingEnded, parseLocalTime } from '@/lib/meetingTime';
import { useMessageDraftStore } from '@/store/messageDrafts';
import { enqueueMessage, type MessageRecipient } from '@/store/sendQueue';
import type { Meeting } from './MeetingDetails';

const SELECTABLE_DAY_COUNT = 365;
const DAY_FORMAT = 'yyyy-MM-dd';

const START_CHOICES = [
  { label: 'Now', delayMinutes: 0 },
  { label: 'In 15 minutes', delayMinutes: 15 },
  { label: 'Later', delayMinutes: null },
];

interface ProposalValues {
  /** Null when `day` and `time` give the start. */
  delayMinutes: number | null;
  day: string;
  time: string;
  place: string;
}

function listDayOptions(): { value: string; label: string }[] {
  return Array.from({ length: SELECTABLE_DAY_COUNT }, (_, index) => {
    const date = addDays(new Date(), index);
    return { value: format(date, DAY_FORMAT), label: formatDayLabel(date) };
  });
}

function getStart({ delayMinutes, day, time }: ProposalValues): Date | null {
  if (delayMinutes === null) return parseLocalTime(day, time);
  return startOfMinute(addMinutes(new Date(), delayMinutes));
}

function validateStart(_time: string, values: ProposalValues): string | undefined {
  const start = getStart(values);
  if (!start) return 'Enter a time like 14:30.';
  return start < startOfMinute(new Date()) ? 'This time has passed.' : undefined;
}

function DayAndTimeFields({ control }: { control: Control<ProposalValues> }): ReactNode {
  const [dayOptions] = useState(listDayOptions);
  return (
    <Row gap="md" align="flex-start">
      <Column style={{ flex: 3 }}>
        <Controller
          control={control}
          name="day"
          rules={{ deps: 'time' }}
          render={({ field }) => (
            <SelectField
              label="Day"
              options={dayOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Column>
      <Column style={{ flex: 2 }}>
        <Controller
          control={control}
          name="time"
          rules={{ validate: validateStart }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Time"
              placeholder="hh:mm"
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Column>
    </Row>
  );
}

function getDefaultValues(replacedMeeting: Meeting | undefined): ProposalValues {
  const isUpcoming = replacedMeeting !== undefined && !hasMeetingEnded(replacedMeeting.meetingAt);
  return {
    delayMinutes: replacedMeeting ? null : 15,
    day: format(isUpcoming ? replacedMeeting.meetingAt : new Date(), DAY_FORMAT),
    time: '',
    place: replacedMeeting?.meetingPlace ?? useMessageDraftStore.getState().lastMeetingPlace,
  };
}

interface MeetingProposalSheetProps {
  conversationId: string;
  recipient?: MessageRecipient;
  /** The proposal that this one answers with another time. */
  replacedMeeting?: Meeting;
  onQueued?(): void;
  onClose(): void;
}

/** Queues a proposal like any other message, so it works offline. */
export function MeetingProposalSheet({
  conversationId,
  recipient,
  replacedMeeting,
  onQueued,
  onClose,
}: MeetingProposalSheetProps): ReactNode {
  const form = useForm({ defaultValues: getDefaultValues(replacedMeeting) });
  const { control } = form;
  const delayMinutes = useWatch({ control, name: 'delayMinutes' });

  const { submit } = useFormSubmit(form, async (values) => {
    const meetingPlace = values.place.trim();
    enqueueMessage(
      {
        conversationId,
        text: '',
        meetingAt: getStart(values)?.toISOString(),
        meetingPlace,
        meetingTimeZone: getDeviceTimeZone(),
        replacedMeetingId: replacedMeeting?.id,
      },
      recipient,
    );
    useMessageDraftStore.setState({ lastMeetingPlace: meetingPlace });
    onClose();
    onQueued?.();
  });

  return (
    <Sheet
      title={replacedMeeting ? 'Propose another time' : 'Propose meeting'}
      isOpen
      onClose={onClose}
    >
      <Field label="When">
        <Row role="radiogroup" aria-label="When" gap="sm" wraps style={{ rowGap: 0 }}>
          {START_CHOICES.map((choice) => (
            <ChipButton
              key={choice.label}
              role="radio"
              label={choice.label}
              isSelected={choice.delayMinutes === delayMinutes}
              onPress={() => form.setValue('delayMinutes', choice.delayMinutes)}
            />
          ))}
        </Row>
      </Field>
      {delayMinutes === null && <DayAndTimeFields control={control} />}
      <FormTextField
        control={control}
        name="place"
        label="Place"
        placeholder="Hall 3, stand B12"
        icon={MapPin}
        limits={FIELD_LIMITS.MessageRequest.meetingPlace}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button label="Send proposal" size="large" onPress={submit} />
    </Sheet>
  );
}
