import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { getImageUrl } from '@/api/imageUrl';
import { SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export const COVER_ASPECT_RATIO = 16 / 9;

/** The greatest width at which an image in the content column is shown. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, SIZES.contentColumn);
}

interface ArticleCoverProps {
  coverUrl: string;
  /** Makes it a thumbnail. By default it fills the content column. */
  width?: number;
  style?: ImageStyle;
}

export function ArticleCover({ coverUrl, width, style }: ArticleCoverProps): ReactNode {
  const colors = useColors();
  const columnWidth = useColumnWidth();
  return (
    <Image
      source={getImageUrl(coverUrl, width ?? columnWidth)}
      recyclingKey={coverUrl}
      accessibilityLabel=""
      style={[
        {
          width: width ?? '100%',
          aspectRatio: COVER_ASPECT_RATIO,
          backgroundColor: colors.surfaceRaised,
        },
        style,
      ]}
    />
  );
}
