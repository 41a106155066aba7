import sharp, { type Sharp } from 'sharp';
import { ApiError } from './errors.ts';

export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
const MAX_PIXEL_COUNT = 64 * 1024 * 1024;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

export const MAX_VARIANT_WIDTH = 1536;
const MAX_VARIANT_HEIGHT = 4096;
const REDUCED_VARIANT_WIDTHS = [96, 192, 384, 768];
const WEBP_OPTIONS = { quality: 82, smartSubsample: true };

/** Artwork with a mean brightness (0 to 255) above this is illegible on white. */
const MAX_BRIGHTNESS_ON_WHITE = 215;
const BRIGHTNESS_SAMPLE_SIZE = 64;
const LIGHT_BACKGROUND = '#ffffff';
const DARK_BACKGROUND = '#0f172a';

interface EncodedImage {
  width: number;
  height: number;
  variants: { width: number; content: Buffer }[];
}

function createUnsupportedImageError(received: string): ApiError {
  const detail = `file must be a JPEG, PNG or WebP image; received ${received}`;
  return new ApiError(415, 'unsupported_image', detail);
}

async function assertImageAccepted(content: Buffer): Promise<void> {
  if (content.length === 0) throw createUnsupportedImageError('an empty file');
  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw createUnsupportedImageError('unrecognized content');
    });
  if (!ACCEPTED_FORMATS.includes(format)) throw createUnsupportedImageError(format);
  if (width * height > MAX_PIXEL_COUNT) {
    const detail = `file must be a JPEG, PNG or WebP image of at most 64 megapixels; received ${width}x${height}`;
    throw new ApiError(413, 'image_too_large', detail);
  }
}

/** Decodes to upright sRGB pixels without metadata, at the size of the largest variant. */
async function decodeImage(content: Buffer): Promise<Sharp> {
  const { data, info } = await sharp(content, { failOn: 'error' })
    .autoOrient()
    .resize(MAX_VARIANT_WIDTH, MAX_VARIANT_HEIGHT, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw createUnsupportedImageError('a truncated or corrupt file');
    });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** Returns the color that contrasts with the visible pixels, to replace the transparent ones. */
async function chooseBackground(image: Sharp): Promise<string> {
  const pixels = await image
    .clone()
    .resize(BRIGHTNESS_SAMPLE_SIZE, BRIGHTNESS_SAMPLE_SIZE, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();

  let brightnessSum = 0;
  let alphaSum = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.subarray(offset, offset + 4);
    brightnessSum += (alpha * (red + green + blue)) / 3;
    alphaSum += alpha;
  }
  return brightnessSum > MAX_BRIGHTNESS_ON_WHITE * alphaSum ? DARK_BACKGROUND : LIGHT_BACKGROUND;
}

/**
 * Encodes `content` as opaque WebP variants, so that an image looks the same in both themes. It
 * never crops or enlarges. Throws a 413 or 415 for content that is not an accepted image.
 */
export async function encodeImage(content: Buffer): Promise<EncodedImage> {
  await assertImageAccepted(content);
  const image = await decodeImage(content);
  const { width, height } = await image.metadata();
  const background = await chooseBackground(image);

  const variantWidths = [...REDUCED_VARIANT_WIDTHS.filter((reduced) => reduced < width), width];
  const variants = await Promise.all(
    variantWidths.map(async (width) => ({
      width,
      content: await image
        .clone()
        .flatten({ background })
        .resize(width)
        .webp(WEBP_OPTIONS)
        .toBuffer(),
    })),
  );
  return { width, height, variants };
}
