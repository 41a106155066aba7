import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'tinted' | 'ghost' | 'danger';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Variant;
  /** `large` is for the main action of a form. */
  size?: 'regular' | 'large';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onAccent',
  secondary: 'primaryText',
  tinted: 'accentText',
  ghost: 'accentText',
  danger: 'error',
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        size === 'large' && styles.large,
        disabled && styles.disabled,
        style,
      ]}
      activeStyle={variant === 'ghost' ? styles.tinted : styles.active}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={size === 'large' ? 'strong' : 'label'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  large: { minHeight: 50 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentTint },
  ghost: { paddingHorizontal: SPACING.md },
  danger: { backgroundColor: colors.errorTint },
  active: { opacity: 0.94 },
  disabled: { opacity: 0.5 },
}));
