import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { CountBadge, getLabelWithCount } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string | number> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange(value: Value): void;
  /** `tabs` switches the content below it; `segments` chooses a value. */
  variant?: 'segments' | 'tabs';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'segments',
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabs = variant === 'tabs';
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={isTabs ? styles.tabs : styles.segments}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const stateProps = isTabs
          ? ({ role: 'tab', 'aria-selected': isSelected } as const)
          : ({ role: 'radio', 'aria-checked': isSelected } as const);
        return (
          <Touchable
            key={option.value}
            {...stateProps}
            aria-label={getLabelWithCount(option.label, option.badgeCount)}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isTabs ? styles.tab : styles.segment,
              isSelected && (isTabs ? styles.selectedTab : styles.selectedSegment),
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? (isTabs ? 'primaryText' : 'accentText') : 'mutedText'}
              isCentered
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </Text>
            <CountBadge count={option.badgeCount} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  segments: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.control + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
  },
  segment: { flexBasis: 0, borderRadius: RADII.control - 1 },
  selectedSegment: { backgroundColor: colors.accentTint },
  tab: { marginBottom: -1, borderBottomWidth: 2, borderColor: 'transparent' },
  selectedTab: { borderColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
