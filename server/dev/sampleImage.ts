import sharp from 'sharp';

export function createPng(width = 400, height = 400): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#1f6feb' } })
    .png()
    .toBuffer();
}
