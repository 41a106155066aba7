import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { formatTime } from '@/lib/dates';
import { formatDayLabel } from '@/lib/dayLabel';
import { hasTimePassed } from '@/lib/meetingTime';

const SELECTABLE_DAY_COUNT = 365;
const START_MINUTES = [0, 15, 30, 45];
const LAST_START_MINUTE = Math.max(...START_MINUTES);
const HOUR_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
  [12, 13, 14, 15, 16, 17],
  [18, 19, 20, 21, 22, 23],
];

interface StartProps {
  value: Date;
  onChange(value: Date): void;
}

/** Each option's value is its number of days from today. */
function listDayOptions(): { value: string; label: string }[] {
  return Array.from({ length: SELECTABLE_DAY_COUNT }, (_, dayOffset) => ({
    value: String(dayOffset),
    label: formatDayLabel(addDays(new Date(), dayOffset)),
  }));
}

function DayPicker({ value, onChange }: StartProps): ReactNode {
  const styles = useStyles();
  const [options] = useState(listDayOptions);
  const dayOffset = differenceInCalendarDays(value, new Date());
  return (
    <Row gap="sm" align="flex-end">
      <Column isFlexible>
        <SelectField
          label="Day"
          options={options}
          value={String(dayOffset)}
          onChange={(newOffset) => onChange(addDays(value, Number(newOffset) - dayOffset))}
        />
      </Column>
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        variant="secondary"
        disabled={dayOffset <= 0}
        onPress={() => onChange(addDays(value, -1))}
        style={styles.dayButton}
      />
      <IconButton
        icon={ChevronRight}
        label="Next day"
        variant="secondary"
        disabled={dayOffset >= SELECTABLE_DAY_COUNT - 1}
        onPress={() => onChange(addDays(value, 1))}
        style={styles.dayButton}
      />
    </Row>
  );
}

function HourGrid({ value, onChange }: StartProps): ReactNode {
  const styles = useStyles();
  const hasHourPassed = (hour: number): boolean =>
    hasTimePassed(setMinutes(setHours(value, hour), LAST_START_MINUTE));

  function renderHour(hour: number): ReactNode {
    const label = String(hour).padStart(2, '0');
    const isSelected = hour === value.getHours();
    const isDisabled = hasHourPassed(hour);
    return (
      <Touchable
        key={hour}
        role="radio"
        aria-label={`Hour ${label}`}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(setHours(value, hour))}
        style={[styles.hour, isSelected && styles.selectedHour, isDisabled && styles.disabledHour]}
        activeStyle={!isSelected && styles.activeHour}
      >
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : 'primaryText'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" aria-label="Hour" style={styles.grid}>
      {HOUR_ROWS.filter((hours) => !hours.every(hasHourPassed)).map((hours) => (
        <Row key={hours[0]}>{hours.map(renderHour)}</Row>
      ))}
    </Column>
  );
}

/** Picks a day, an hour and a quarter of that hour in the device's time zone, by taps alone. */
export function MeetingStartPicker({
  error,
  ...props
}: StartProps & { error: string | undefined }): ReactNode {
  const { value, onChange } = props;
  return (
    <>
      <DayPicker {...props} />
      <Field label="Time" error={error}>
        <HourGrid {...props} />
        <SegmentedControl
          label="Start time"
          options={START_MINUTES.map((minute) => ({
            value: minute,
            label: formatTime(setMinutes(value, minute)),
          }))}
          value={value.getMinutes()}
          onChange={(minute) => onChange(setMinutes(value, minute))}
        />
      </Field>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  dayButton: { height: 48 },
  grid: { padding: 2, borderRadius: RADII.control + 2, borderWidth: 1, borderColor: colors.border },
  hour: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - 1,
  },
  selectedHour: { backgroundColor: colors.accentFill },
  activeHour: { backgroundColor: colors.surfaceRaised },
  disabledHour: { opacity: 0.35 },
}));
