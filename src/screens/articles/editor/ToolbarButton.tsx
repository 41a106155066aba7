import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Tooltip } from '@/components/ui/Tooltip';
import { SIZES, SPACING } from '@/constants/theme';

const TOOLTIP_WIDTH = 120;

/** An icon button that shows its label in a tooltip while it is hovered or focused. */
export function ToolbarButton(props: ComponentProps<typeof IconButton>): ReactNode {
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
          <Tooltip text={props.label} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    bottom: SIZES.touchTarget + SPACING.xs,
    left: 0,
    width: TOOLTIP_WIDTH,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
