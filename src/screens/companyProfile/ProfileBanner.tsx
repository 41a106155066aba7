import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import { getIdentityColor } from '@/lib/identityColor';

export const BANNER_HEIGHT = 104;

const PATTERN_WIDTH = 300;
const PATTERN_SQUARES = [
  { x: 34, y: 52, size: 76, opacity: 0.1 },
  { x: 86, y: -14, size: 92, opacity: 0.16 },
  { x: 148, y: 40, size: 100, opacity: 0.24 },
  { x: 216, y: -32, size: 104, opacity: 0.18 },
];
const CORNER_RATIO = 0.28;

/** A gradient from the company's color, with a chain of interlocking squares. */
export function ProfileBanner({ companyId }: { companyId: string }): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.banner, { backgroundColor: getIdentityColor(companyId) }]}>
      <Svg width="100%" height={BANNER_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.accentFill} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.accentFill} stopOpacity={0.7} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg width={PATTERN_WIDTH} height={BANNER_HEIGHT} style={styles.pattern}>
        <G fill="none" stroke={colors.onAccent} strokeWidth={7}>
          {PATTERN_SQUARES.map(({ size, ...props }) => (
            <Rect key={props.x} {...props} width={size} height={size} rx={size * CORNER_RATIO} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: BANNER_HEIGHT },
  pattern: { position: 'absolute', top: 0, right: 0 },
});
