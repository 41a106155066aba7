import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { RADII, SIZES, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { CountBadge, getLabelWithCount } from './CountBadge';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'secondary' | 'primary';
  color?: ColorName;
  isFilled?: boolean;
  isLoading?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  isFilled,
  isLoading,
  badgeCount,
  disabled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const iconColor = color ?? (variant === 'primary' ? 'onAccent' : 'secondaryText');
  return (
    <Touchable
      aria-label={getLabelWithCount(label, badgeCount)}
      {...props}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        disabled && styles.disabled,
        style,
      ]}
      activeStyle={variant === 'plain' && styles.active}
    >
      {isLoading ? (
        <Spinner color={iconColor} />
      ) : (
        <Icon
          icon={icon}
          size={variant === 'plain' ? 22 : 20}
          color={iconColor}
          isFilled={isFilled}
        />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  active: { backgroundColor: colors.surfaceRaised },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: 3, left: 22 },
}));
