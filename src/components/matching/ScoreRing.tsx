import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useTheme';

const MAX_SCORE = 100;
const MIN_STRONG_SCORE = 60;
const STROKE_WIDTH = 4;

export function ScoreRing({ score, size = 48 }: { score: number; size?: number }): ReactNode {
  const colors = useColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Match score ${score} of ${MAX_SCORE}`}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          <Circle
            {...circleProps}
            stroke={score >= MIN_STRONG_SCORE ? colors.success : colors.accentText}
            strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text variant="heading" allowFontScaling={false} style={{ fontSize: size / 3 }}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // The rotation starts the arc at the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
