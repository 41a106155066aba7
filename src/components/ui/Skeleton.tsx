import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useColors } from '@/hooks/useTheme';
import { Card } from './Card';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;

export function SkeletonBlock(
  style: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>,
): ReactNode {
  return <View style={[{ borderRadius: 6, backgroundColor: useColors().surfaceRaised }, style]} />;
}

/** Pulses its blocks together, and is announced as one progress indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const steps = [0.55, 1].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={{ opacity, gap: SPACING.md }}
    >
      {children}
    </Animated.View>
  );
}

export function RowSkeletons({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={48} height={48} borderRadius={12} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
