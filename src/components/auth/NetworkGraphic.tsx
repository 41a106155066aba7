import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/useTheme';

interface GraphNode {
  x: number;
  y: number;
  size: number;
  isLinked?: boolean;
}

const CENTER: GraphNode = { x: 200, y: 72, size: 40, isLinked: true };

/** Each branch is a chain of companies that starts at `CENTER`. */
const BRANCHES: GraphNode[][] = [
  [
    { x: 128, y: 38, size: 26, isLinked: true },
    { x: 66, y: 22, size: 18 },
    { x: 16, y: 52, size: 13 },
  ],
  [
    { x: 112, y: 104, size: 22, isLinked: true },
    { x: 48, y: 98, size: 16 },
  ],
  [
    { x: 278, y: 44, size: 28, isLinked: true },
    { x: 344, y: 20, size: 16 },
  ],
  [
    { x: 266, y: 114, size: 20 },
    { x: 332, y: 92, size: 22 },
    { x: 386, y: 64, size: 13 },
  ],
  [{ x: 214, y: 14, size: 14 }],
  [{ x: 176, y: 128, size: 14 }],
];

/** A decorative graph of companies, as wide as its parent. */
export function NetworkGraphic(): ReactNode {
  const colors = useColors();
  const edges = BRANCHES.flatMap((branch) =>
    branch.map((node, index) => ({ from: branch[index - 1] ?? CENTER, to: node })),
  );

  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: 400 / 144 }}>
      <Svg width="100%" height="100%" viewBox="0 0 400 144">
        {edges.map(({ from, to }) => (
          <Line
            key={to.x}
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            stroke={to.isLinked ? colors.accentFill : colors.inputBorder}
            strokeOpacity={to.isLinked ? 0.9 : 0.5}
            strokeDasharray={to.isLinked ? undefined : '2 4'}
          />
        ))}
        {[CENTER, ...BRANCHES.flat()].map(({ x, y, size, isLinked }) => (
          <G key={x}>
            <Rect
              x={x - size / 2}
              y={y - size / 2}
              width={size}
              height={size}
              rx={size * 0.28}
              fill={isLinked ? colors.accentTint : colors.surfaceRaised}
              stroke={isLinked ? colors.accentFill : colors.border}
            />
            <Rect
              x={x - size * 0.17}
              y={y - size * 0.17}
              width={size * 0.34}
              height={size * 0.34}
              rx={size * 0.1}
              fill={isLinked ? colors.accentText : colors.inputBorder}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
