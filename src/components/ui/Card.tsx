import type { ComponentProps, ReactNode } from 'react';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Column } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

type CardProps = ComponentProps<typeof Column> & { isPadded?: boolean };

export function Card({ isPadded = true, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <Column {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

/** A card that is one link or button. It must not contain another control. */
export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.card, styles.padded, style]} activeStyle={styles.active} />
  );
}

export function Divider(): ReactNode {
  return <Column style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg },
  active: { backgroundColor: colors.surfaceRaised },
  divider: { height: 1, backgroundColor: colors.border },
}));
