import {ImageManipulator} from 'expo-image-manipulator';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {permissions} from 'react-native-webrtc';
import {
  PHOTO_LIMITS,
  photoSchema,
  PORTRAIT_LIMITS,
  portraitSchema,
} from '../../../domain/model/basics';
import {pickPhoto} from '../../../src/platform/phone/photos';
import {shrinkPhoto} from '../../../src/platform/shrinkPhoto';
import {runOn} from '../device';

describe('picking a photo', () => {
  test.each([
    ['chat photo', PHOTO_LIMITS, photoSchema, {width: 960, height: 1280}],
    ['portrait', PORTRAIT_LIMITS, portraitSchema, {width: 192, height: 256}],
  ])(
    'shrinks a %s to what the server accepts, keeping its shape',
    async (_, limits, schema, size) => {
      const photo = await pickPhoto('library', limits);
      expect(photo).toMatchObject(size);
      expect(schema.safeParse(photo.data).success).toBe(true);
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  test('frees every image that it made', async () => {
    await pickPhoto('camera', PHOTO_LIMITS);
    const contexts = ImageManipulator.manipulate.mock.results.map(({value}) => value);
    expect(contexts.length).toBeGreaterThan(1);
    for (const context of contexts) {
      expect(context.release).toHaveBeenCalledTimes(1);
      expect((await context.renderAsync()).release).toHaveBeenCalledTimes(1);
    }
  });

  test('never opens a refused camera on iOS', async () => {
    permissions.request.mockResolvedValueOnce(false);
    expect(await pickPhoto('camera', PHOTO_LIMITS)).toBe('refused');
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test("opens Android's camera app without asking for a permission", async () => {
    runOn('android');
    await pickPhoto('camera', PHOTO_LIMITS);
    expect(launchCamera).toHaveBeenCalled();
    expect(permissions.request).not.toHaveBeenCalled();
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'refused'],
    [{errorCode: 'others'}, 'unreadable'],
  ])("takes the picker's %j as %s", async (reply, result) => {
    launchImageLibrary.mockResolvedValueOnce(reply);
    expect(await pickPhoto('library', PHOTO_LIMITS)).toBe(result);
  });

  test('calls a damaged file unreadable', async () => {
    ImageManipulator.manipulate.mockReturnValueOnce({
      renderAsync: () => Promise.reject(new Error('Could not load the image')),
      release() {},
    });
    expect(await pickPhoto('library', PHOTO_LIMITS)).toBe('unreadable');
  });
});

describe('shrinking a photo', () => {
  const tooBig = 'A'.repeat(400_004);

  test.each([
    ['never enlarges a small one', {width: 200, height: 100}, {width: 200, height: 100}],
    ['leaves a thin one at least a pixel', {width: 9000, height: 2}, {width: 1280, height: 1}],
  ])('%s', async (_, original, size) => {
    expect(await shrinkPhoto(original, PHOTO_LIMITS, () => 'AAAA')).toMatchObject(size);
  });

  test('gives up pixels when lower quality is not enough', async () => {
    const encode = ({width}) => (width > 700 ? tooBig : 'AAAA');
    const photo = await shrinkPhoto({width: 4000, height: 3000}, PHOTO_LIMITS, encode);
    expect(photo).toEqual({data: 'AAAA', width: 640, height: 480});
  });

  test('never hands over one that is past the limit', async () => {
    expect(await shrinkPhoto({width: 10, height: 10}, PHOTO_LIMITS, () => tooBig)).toBe(
      'unreadable',
    );
  });
});
