import {shrinkPhoto, type Size} from '../shrinkPhoto';
import type {PhotoSource, Platform} from '../types';

function chooseFile(source: PhotoSource): Promise<File | undefined> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept: 'image/*', hidden: true});
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari sends no events from an input that is outside the page.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

function encode(image: ImageBitmap, size: Size, quality: number): string {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg', quality).replace('data:image/jpeg;base64,', '');
}

export const pickPhoto: Platform['pickPhoto'] = async (source, limits) => {
  const file = await chooseFile(source);
  if (!file) return 'cancelled';
  try {
    const image = await createImageBitmap(file);
    return await shrinkPhoto(image, limits, (size, quality) =>
      encode(image, size, quality),
    ).finally(() => image.close());
  } catch {
    return 'unreadable';
  }
};
