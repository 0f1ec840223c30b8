import sharp from 'sharp';

export function createImage({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}
