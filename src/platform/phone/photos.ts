import {ImageManipulator, SaveFormat, type ImageRef} from 'expo-image-manipulator';
import {Platform as Device} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {permissions} from 'react-native-webrtc';
import {shrinkPhoto, type Size} from '../shrinkPhoto';
import type {Platform} from '../types';

/** Frees the pixels at once: a photo takes tens of megabytes that the collector can't see. */
async function withImage<T>(
  source: string | ImageRef,
  size: Size | null,
  work: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(source);
  if (size) context.resize(size);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
}

const encode = (original: ImageRef) => (size: Size, compress: number) =>
  withImage(original, size, async image => {
    const {base64} = await image.saveAsync({format: SaveFormat.JPEG, compress, base64: true});
    if (!base64) throw new Error('The photo was saved without its data.');
    return base64;
  });

/** Android's camera app needs no permission. On iOS the picker would open, black, without one. */
const mayUseCamera = async () => Device.OS !== 'ios' || permissions.request({name: 'camera'});

/** iOS's library answers while it is still sliding away, and until it has gone no sheet can close. */
const LIBRARY_CLOSING_MS = 600;

export const pickPhoto: Platform['pickPhoto'] = async (source, limits) => {
  if (source === 'camera' && !(await mayUseCamera())) return 'refused';
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const {didCancel, errorCode, assets} = await launch({mediaType: 'photo'});
  if (didCancel) return 'cancelled';
  if (errorCode === 'permission') return 'refused';
  const uri = assets?.[0]?.uri;
  if (!uri) return 'unreadable';
  if (source === 'library' && Device.OS === 'ios') {
    await new Promise<void>(closed => setTimeout(closed, LIBRARY_CLOSING_MS));
  }
  try {
    // Measured after loading, which turns the photo upright.
    return await withImage(uri, null, image => shrinkPhoto(image, limits, encode(image)));
  } catch {
    return 'unreadable';
  }
};
