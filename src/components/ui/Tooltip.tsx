import type { ReactNode } from 'react';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Text } from './Text';

/** The label of what is hovered or focused. The caller positions it. */
export function Tooltip({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="background" style={useStyles().tooltip}>
      {text}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  tooltip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 6,
    backgroundColor: colors.primaryText,
  },
}));
