import { useEffect, useId, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { createStyles, useColors } from '@/hooks/useTheme';
import { RADII_KM, type RadiusKm } from '@/store/presence';

/** The drawn radius for each search radius. The rings are symbolic and not to scale. */
const RING_RADII: Record<RadiusKm, number> = { 1: 46, 5: 72, 25: 98 };
const GLOW_RADIUS = 220;
const PULSE_DURATION_MS = 2800;

function Pulse({ radius }: { radius: number }): ReactNode {
  const styles = useStyles();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: Platform.OS !== 'web',
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.6, 0] });
  const size = { width: 2 * radius, height: 2 * radius, borderRadius: radius };
  return (
    <Animated.View style={[styles.pulse, size, { opacity, transform: [{ scale: progress }] }]} />
  );
}

interface RangeRingsProps {
  radiusKm: RadiusKm;
  isPulsing?: boolean;
  /** Drawn at the center. */
  children: ReactNode;
}

/** Concentric rings, filled up to `radiusKm`. They overflow `children` and take no space. */
export function RangeRings({ radiusKm, isPulsing, children }: RangeRingsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const glowId = useId();
  const isMotionReduced = useReducedMotion();
  const center = { cx: GLOW_RADIUS, cy: GLOW_RADIUS };

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.rings}>
        <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.32} />
              <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle {...center} r={GLOW_RADIUS} fill={`url(#${glowId})`} />
          {RADII_KM.map((ringKm) => (
            <Circle
              key={ringKm}
              {...center}
              r={RING_RADII[ringKm]}
              fill={colors.accentFill}
              fillOpacity={ringKm <= radiusKm ? 0.2 : 0}
              stroke={colors.accentText}
              strokeOpacity={ringKm === radiusKm ? 0.9 : 0.35}
              strokeWidth={ringKm === radiusKm ? 1.5 : 1}
              strokeDasharray={ringKm > radiusKm ? '2 5' : undefined}
            />
          ))}
        </Svg>
      </View>
      {isPulsing && !isMotionReduced && <Pulse radius={RING_RADII[radiusKm]} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  rings: { position: 'absolute' },
  pulse: { position: 'absolute', backgroundColor: colors.accentText },
}));
