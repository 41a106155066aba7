import sharp from 'sharp';

export function createSolidImage(width, height, background = '#4f51dd') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A 900x100 transparent PNG with one square of `color` at its left edge. */
export async function createTransparentLogo(color) {
  const square = await createSolidImage(100, 100, color).png().toBuffer();
  return createSolidImage(900, 100, '#00000000')
    .composite([{ input: square, left: 0, top: 0 }])
    .png()
    .toBuffer();
}

/** Returns the gray level, from 0 to 255, of one pixel. */
export async function getBrightness(content, left, top) {
  const pixel = await sharp(content)
    .extract({ left, top, width: 1, height: 1 })
    .grayscale()
    .raw()
    .toBuffer();
  return pixel[0];
}
