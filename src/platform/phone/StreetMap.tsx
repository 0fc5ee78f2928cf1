import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Marker, type LatLng, type Region} from 'react-native-maps';
import type {Point} from '../../../domain/model/address';
import {mapView} from '../mapView';
import type {MapProps} from '../types';

const toLatLng = ({lat, lng}: Point): LatLng => ({latitude: lat, longitude: lng});

function regionFor(pin: Point | null): Region {
  const {centre, zoom} = mapView(pin);
  const span = 360 / 2 ** zoom;
  return {...toLatLng(centre), latitudeDelta: span, longitudeDelta: span};
}

export function StreetMap({pin, onMove, dark, label}: MapProps) {
  const map = useRef<MapView>(null);
  const placedHere = useRef<Point>(null);
  const [ready, setReady] = useState(false);
  const {lat, lng} = pin ?? {};

  // The map follows a pin from a search or the GPS, and holds still under a finger.
  useEffect(() => {
    if (!ready || lat === undefined || lng === undefined) return;
    if (lat === placedHere.current?.lat && lng === placedHere.current.lng) return;
    map.current?.animateToRegion(regionFor({lat, lng}));
  }, [ready, lat, lng]);

  function place({nativeEvent: {coordinate}}: {nativeEvent: {coordinate: LatLng}}) {
    placedHere.current = {lat: coordinate.latitude, lng: coordinate.longitude};
    onMove?.(placedHere.current);
  }

  return (
    <View style={[StyleSheet.absoluteFill, !onMove && styles.still]}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={label}
        initialRegion={regionFor(pin)}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onPress={place}
        // Google Maps reports a tap on a named building apart from other taps.
        onPoiClick={place}
      >
        {pin && <Marker coordinate={toLatLng(pin)} draggable onDragEnd={place} />}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({still: {pointerEvents: 'none'}});
