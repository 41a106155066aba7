import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';
import { Row } from './Stack';
import { Text } from './Text';

/** Two interlocking rounded squares. Each is open where it passes under the other. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={17} fill={colors.accentFill} />
        <Path
          d="M19.5 38.98A7 7 0 0 1 13 32V20a7 7 0 0 1 7-7h12a7 7 0 0 1 7 7v12a7 7 0 0 1-7 7h-1.5M44.5 25.02A7 7 0 0 1 51 32v12a7 7 0 0 1-7 7H32a7 7 0 0 1-7-7V32a7 7 0 0 1 7-7h1.5"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export function Wordmark({ size = 32 }: { size?: number }): ReactNode {
  return (
    <Row style={{ gap: size * 0.3 }}>
      <BrandMark size={size} />
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size * 0.72, lineHeight: size }}
      >
        Firmkin
      </Text>
    </Row>
  );
}
