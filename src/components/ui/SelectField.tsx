import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { SelectSheet, type SelectOption } from './SelectSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: SelectOption<Value>[];
  /** The empty string while nothing is chosen. */
  value: Value | '';
  onChange(value: Value): void;
}

/** A field that opens its options in a sheet. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        onPress={openSheet}
        style={[styles.box, Boolean(error) && styles.invalid]}
        activeStyle={styles.active}
      >
        <Text color={selectedLabel ? 'primaryText' : 'mutedText'} style={styles.value}>
          {selectedLabel ?? 'Choose'}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <SelectSheet
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  active: { backgroundColor: colors.surfaceRaised },
  value: { flex: 1 },
}));
