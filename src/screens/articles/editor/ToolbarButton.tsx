import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

const TOOLTIP_WIDTH = 120;

/** An icon button that shows its label in a tooltip while it is hovered or focused. */
export function ToolbarButton(props: ComponentProps<typeof IconButton>): ReactNode {
  const styles = useStyles();
  const [isTooltipVisible, setIsTooltipVisible] = useState(false);
  const showTooltip = (): void => setIsTooltipVisible(true);
  const hideTooltip = (): void => setIsTooltipVisible(false);

  return (
    <View>
      <IconButton
        {...props}
        onHoverIn={showTooltip}
        onHoverOut={hideTooltip}
        onFocus={showTooltip}
        onBlur={hideTooltip}
      />
      {isTooltipVisible && (
        <View aria-hidden style={styles.anchor}>
          <Text variant="caption" style={styles.tooltip}>
            {props.label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: {
    position: 'absolute',
    bottom: SIZES.touchTarget + SPACING.xs,
    left: 0,
    width: TOOLTIP_WIDTH,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  tooltip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 6,
    color: colors.background,
    backgroundColor: colors.primaryText,
  },
}));
