import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ChipButton } from './Chip';
import { SelectSheet, type SelectOption } from './SelectSheet';

interface FilterChipProps<Value extends string> {
  label: string;
  /** The first option filters nothing. While it is chosen, the chip shows `label`. */
  options: readonly [SelectOption<Value>, ...SelectOption<Value>[]];
  value: Value;
  onChange(value: Value): void;
}

/** A chip that opens a sheet of options. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];
  const isFiltering = selectedOption !== options[0];

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ChipButton
        role="button"
        aria-checked={undefined}
        aria-label={`${label}: ${selectedOption.label}`}
        label={isFiltering ? selectedOption.label : label}
        trailingIcon={ChevronDown}
        isSelected={isFiltering}
        onPress={openSheet}
      />
      <SelectSheet
        title={label}
        options={[...options]}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
