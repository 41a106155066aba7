import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'mutedText',
  isFilled,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.9}
      />
    </View>
  );
}
