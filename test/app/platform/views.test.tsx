import {fireEvent, render, screen} from '@testing-library/react-native';
import MapView, {Marker} from 'react-native-maps';
import {Glyph} from '../../../src/platform/phone/Glyph';
import {StreetMap} from '../../../src/platform/phone/StreetMap';

const BGC = {lat: 14.5509, lng: 121.0503};
const coordinate = {latitude: BGC.lat, longitude: BGC.lng};

function showMap(pin) {
  const onMove = jest.fn();
  const withPin = point => <StreetMap pin={point} onMove={onMove} dark={false} label="Map" />;
  render(withPin(pin));
  const map = screen.getByLabelText('Map');
  fireEvent(map, 'mapReady');
  return {map, onMove, movePin: point => screen.rerender(withPin(point))};
}

test('a tap places the pin, and the map holds still', () => {
  const {map, onMove, movePin} = showMap(null);
  expect(screen.UNSAFE_queryByType(Marker)).toBeNull();
  fireEvent(map, 'press', {nativeEvent: {coordinate}});
  expect(onMove).toHaveBeenCalledWith(BGC);
  movePin(BGC);
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(coordinate);
  expect(MapView.prototype.animateToRegion).not.toHaveBeenCalled();
});

test('dragging moves the pin', () => {
  const {onMove} = showMap({lat: 14.6, lng: 121});
  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', {nativeEvent: {coordinate}});
  expect(onMove).toHaveBeenCalledWith(BGC);
});

test('the map follows a pin that came from elsewhere', () => {
  showMap(null).movePin(BGC);
  expect(MapView.prototype.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining(coordinate),
  );
});

test('a still map lets touches through to the page', () => {
  render(<StreetMap pin={BGC} dark label="Map" />);
  expect(screen.root).toHaveStyle({pointerEvents: 'none'});
  expect(screen.getByLabelText('Map')).toHaveProp('userInterfaceStyle', 'dark');
});

test('an icon is drawn from the icon font, and hidden from screen readers', () => {
  render(<Glyph name="check" size={20} color="red" />);
  expect(screen.toJSON().children.join('')).toBe('\u{F012C}');
  expect(screen.queryByText('\u{F012C}')).toBeNull();
});
