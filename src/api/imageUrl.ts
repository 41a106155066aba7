import { PixelRatio } from 'react-native';
import { getPlatform } from '@/platform/services';

/** The widths in which the server stores each image. */
const VARIANT_WIDTHS = [96, 192, 384, 768, 1536] as const;

/** Returns the address of the smallest variant of `imagePath` that fills `displayWidth` points. */
export function getImageUrl(imagePath: string, displayWidth: number): string {
  const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(displayWidth);
  const width =
    VARIANT_WIDTHS.find((variantWidth) => variantWidth >= pixelWidth) ??
    Math.max(...VARIANT_WIDTHS);
  return `${getPlatform().apiUrl}${imagePath}?width=${width}`;
}
