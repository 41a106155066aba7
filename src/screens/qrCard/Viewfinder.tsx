import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EmptyState } from '@/components/ui/EmptyState';
import { DARK_COLORS, RADII } from '@/constants/theme';
import { useCardScanner } from '@/hooks/useCardScanner';
import { createStyles, useColors } from '@/hooks/useTheme';
import { getPlatform } from '@/platform/services';

const CORNER_MARKS_PATH =
  'M18 32V24a6 6 0 0 1 6-6h8M68 18h8a6 6 0 0 1 6 6v8M82 68v8a6 6 0 0 1-6 6h-8M32 82h-8a6 6 0 0 1-6-6v-8';

function CardScanner({ webUrl, onError }: { webUrl: string; onError(): void }): ReactNode {
  const { camera } = getPlatform();
  return <camera.Scanner onScan={useCardScanner(webUrl)} onError={onError} />;
}

/** The camera's preview. The camera runs only while the screen is the topmost one. */
export function Viewfinder({ webUrl }: { webUrl: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera didn’t start"
        message="Close other apps that use it."
        action={{ label: 'Try again', variant: 'secondary', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View accessible role="img" aria-label="Camera preview" style={styles.preview}>
      {isFocused && <CardScanner webUrl={webUrl} onError={() => setHasFailed(true)} />}
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d={CORNER_MARKS_PATH}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(() => ({
  // Dark in both themes, so that the white marks show before the first frame.
  preview: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: DARK_COLORS.surfaceRaised,
  },
}));
