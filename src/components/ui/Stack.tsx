import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent, and lets long text inside it truncate or wrap. */
  isFlexible?: boolean;
}

const FLEXIBLE_STYLE: ViewStyle = { flex: 1, minWidth: 0 };

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && FLEXIBLE_STYLE,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
