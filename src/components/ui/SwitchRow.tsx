import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { useColors } from '@/hooks/useTheme';
import { ListRow, type ListRowProps } from './RowGroup';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'aria-label'
> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  'aria-label': accessibleName,
  ...props
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          aria-label={accessibleName ?? props.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          color={colors.accentFill}
          hitSlop={12}
        />
      }
    />
  );
}
