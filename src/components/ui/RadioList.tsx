import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { ListRow, RowGroup, type ListRowProps } from './RowGroup';

interface RadioListProps<Value> extends FieldProps {
  options: (Pick<ListRowProps, 'label' | 'leading'> & { value: Value })[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A field that shows all of its few options at once. */
export function RadioList<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: RadioListProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        <RowGroup>
          {options.map(({ value: optionValue, ...rowProps }) => {
            const isSelected = optionValue === value;
            return (
              <ListRow
                key={optionValue}
                {...rowProps}
                role="radio"
                aria-label={rowProps.label}
                aria-checked={isSelected}
                onPress={() => onChange(optionValue)}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    color={isSelected ? 'accentText' : 'inputBorder'}
                  />
                }
              />
            );
          })}
        </RowGroup>
      </View>
    </Field>
  );
}
