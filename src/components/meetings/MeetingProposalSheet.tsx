import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { Button } from '@/components/ui/Button';
import { ChipButton } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { getDefaultStart, getDeviceTimeZone, hasTimePassed } from '@/lib/meetingTime';
import { setLastMeetingPlace, useMessageDraftStore } from '@/store/messageDrafts';
import { enqueueMessage, type MessageRecipient } from '@/store/sendQueue';
import type { Meeting } from './MeetingDetails';
import { MeetingStartPicker } from './MeetingStartPicker';

const START_CHOICES = [
  { label: 'Now', delayMinutes: 0 },
  { label: 'In 15 minutes', delayMinutes: 15 },
  { label: 'Later', delayMinutes: null },
];

interface ProposalValues {
  /** Null when `pickedStart` is the start. */
  delayMinutes: number | null;
  pickedStart: Date;
  place: string;
}

function getStart({ delayMinutes, pickedStart }: ProposalValues): Date {
  return delayMinutes === null ? pickedStart : startOfMinute(addMinutes(new Date(), delayMinutes));
}

function validateStart(_pickedStart: Date, values: ProposalValues): string | undefined {
  return hasTimePassed(getStart(values)) ? 'This time has passed.' : undefined;
}

function getDefaultValues(replacedMeeting: Meeting | undefined): ProposalValues {
  return {
    delayMinutes: replacedMeeting ? null : 15,
    pickedStart: getDefaultStart(replacedMeeting?.meetingAt),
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

  function closeSheet(): void {
    const place = form.getValues('place').trim();
    if (place !== replacedMeeting?.meetingPlace) setLastMeetingPlace(place);
    onClose();
  }

  const { submit } = useFormSubmit(form, async (values) => {
    enqueueMessage(
      {
        conversationId,
        text: '',
        meetingAt: getStart(values).toISOString(),
        meetingPlace: values.place.trim(),
        meetingTimeZone: getDeviceTimeZone(),
        replacedMeetingId: replacedMeeting?.id,
      },
      recipient,
    );
    closeSheet();
    onQueued?.();
  });

  return (
    <Sheet
      title={replacedMeeting ? 'Propose another time' : 'Propose meeting'}
      isOpen
      onClose={closeSheet}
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
      {delayMinutes === null && (
        <Controller
          control={control}
          name="pickedStart"
          rules={{ validate: validateStart }}
          render={({ field, fieldState }) => (
            <MeetingStartPicker
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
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
