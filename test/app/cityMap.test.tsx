import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import CityMap from '../../src/components/map/CityMap';
import {ScrollLock} from '../../src/components/map/scrollLock';
import {providePlatform} from '../../src/platform/current';
import {Glyph} from '../../src/platform/phone/Glyph';

const BGC = {lat: 14.5507, lng: 121.051};

/** As a phone reports it, on a map whose corner is at 20, 200. A lifted finger is not in `touches`. */
function touch(name, x, y) {
  const finger = {locationX: x, locationY: y, pageX: x + 20, pageY: y + 200};
  const touches = name === 'responderRelease' ? [] : [finger];
  fireEvent(screen.getByLabelText('Map'), name, {nativeEvent: {...finger, touches}});
}

test('on an iPhone the page holds still while the pin is dragged, which is reported once', () => {
  providePlatform({Glyph});
  const [onMove, lock] = [jest.fn(), jest.fn()];
  render(
    <ScrollLock value={lock}>
      <CityMap pin={BGC} onMove={onMove} dark={false} label="Map" />
    </ScrollLock>,
  );
  fireEvent(screen.UNSAFE_getByType(View), 'layout', {
    nativeEvent: {layout: {width: 300, height: 300}},
  });

  touch('responderGrant', 150, 130);
  touch('responderMove', 150, 180);
  expect(lock).toHaveBeenLastCalledWith(true);
  touch('responderRelease', 150, 180);
  expect(lock).toHaveBeenLastCalledWith(false);
  expect(onMove.mock.calls).toEqual([
    [{lat: expect.closeTo(14.5399, 4), lng: expect.closeTo(BGC.lng, 4)}],
  ]);
});
