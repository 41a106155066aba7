import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Returns `label` with the count, for the control that shows a `CountBadge`. */
export function getLabelWithCount(label: string, count = 0): string {
  return count > 0 ? `${label}, ${count} new` : label;
}

export function CountBadge({
  count = 0,
  style,
}: {
  count?: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="captionStrong"
        color="onAccent"
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
  count: { fontSize: 11 },
}));
