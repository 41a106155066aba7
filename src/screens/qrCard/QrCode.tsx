import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { RADII } from '@/constants/theme';
import { createStyles, useColors } from '@/hooks/useTheme';

/** The margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

function createPath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** A square as wide as its parent. It is dark on white in both themes, as scanners expect. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { size, data } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE }), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={createPath(data)} fill={colors.qrForeground} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADII.card,
    backgroundColor: colors.logoBackground,
  },
}));
