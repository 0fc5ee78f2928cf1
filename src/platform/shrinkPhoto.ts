import type {PhotoLimits} from '../../domain/model/basics';
import type {Photo} from './types';

export interface Size {
  width: number;
  height: number;
}

/** Quality is given up first, since it shows less than lost pixels do. */
const ATTEMPTS = [
  {scale: 1, quality: 0.8},
  {scale: 1, quality: 0.6},
  {scale: 0.75, quality: 0.6},
  {scale: 0.5, quality: 0.5},
  {scale: 0.25, quality: 0.5},
];

/** The best JPEG within the limits. `encode` gives base64; a photo is never enlarged. */
export async function shrinkPhoto(
  original: Size,
  limits: PhotoLimits,
  encode: (size: Size, quality: number) => string | Promise<string>,
): Promise<Photo | 'unreadable'> {
  const fit = Math.min(1, limits.side / Math.max(original.width, original.height));
  for (const {scale, quality} of ATTEMPTS) {
    const shrink = (length: number) => Math.max(1, Math.round(length * fit * scale));
    const size = {width: shrink(original.width), height: shrink(original.height)};
    const data = await encode(size, quality);
    if ((data.length / 4) * 3 <= limits.bytes) return {data, ...size};
  }
  return 'unreadable';
}
