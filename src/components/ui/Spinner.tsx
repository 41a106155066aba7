import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export function Spinner({ color = 'accentText' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useColors()[color]} />;
}
