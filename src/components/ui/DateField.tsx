import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';

const LOCALE = 'en-GB';

registerTranslation(LOCALE, enGB);

/** The calendar asks for icons by their name in the Material font, which the app does not ship. */
const ICONS_BY_NAME: Record<string, LucideIcon> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
};

const PAPER_SETTINGS = {
  icon: ({ name }: { name: string }) => <Icon icon={ICONS_BY_NAME[name] ?? ChevronDown} />,
};

interface DateFieldProps extends FieldProps {
  value: Date | undefined;
  minDate?: Date;
  /** Receives a time on the chosen day, in the device's time zone. */
  onChange(date: Date): void;
}

/** An inline month calendar. It opens no modal, so it can be used inside a sheet. */
export function DateField({ value, minDate, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const theme = useTheme();
  return (
    <Field {...fieldProps}>
      <View style={styles.calendar}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <Calendar
            mode="single"
            locale={LOCALE}
            startWeekOnMonday
            startYear={(minDate ?? new Date()).getFullYear() - 1}
            date={value}
            validRange={{ startDate: minDate }}
            onChange={({ date }) => date && onChange(date)}
          />
        </PaperProvider>
      </View>
    </Field>
  );
}

// The calendar fills its parent, which fits its header and a month of six weeks.
const styles = StyleSheet.create({ calendar: { height: 420 } });
