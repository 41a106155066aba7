import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING, TONE_COLORS, type Tone } from '@/constants/theme';
import { createStyles, useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  size?: 'small' | 'regular';
}

/** A label that cannot be pressed: a tag, a reason or a status. */
export function Chip({ label, tone = 'neutral', icon, size = 'small' }: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.chip, size === 'regular' && styles.regular, { backgroundColor: colors[fill] }]}
    >
      {icon && <Icon icon={icon} size={size === 'small' ? 13 : 15} color={text} />}
      <Text
        variant={size === 'small' ? 'captionStrong' : 'small'}
        color={text}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

interface ChipButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** A filter or quick choice. Its touch target is taller than the chip that is drawn. */
export function ChipButton({
  label,
  isSelected,
  icon,
  trailingIcon,
  ...props
}: ChipButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'secondaryText';
  const selectionProps =
    isSelected !== undefined && ({ role: 'checkbox', 'aria-checked': isSelected } as const);
  return (
    <Touchable aria-label={label} {...selectionProps} {...props} style={styles.target}>
      <View style={[styles.button, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 8,
  },
  regular: { paddingHorizontal: 10, paddingVertical: 5 },
  label: { flexShrink: 1 },
  target: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentTint },
}));
