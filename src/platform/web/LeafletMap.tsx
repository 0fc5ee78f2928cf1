import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {useEffect, useEffectEvent, useRef} from 'react';
import paths from 'virtual:icon-paths';
import {mapView} from '../mapView';
import type {MapProps} from '../types';
import './LeafletMap.css';

const icon = Leaflet.divIcon({
  className: 'street-map-pin',
  html: `<svg aria-hidden="true" viewBox="0 0 24 24"><path d="${paths['map-marker']}"/></svg>`,
  iconSize: [44, 44],
  iconAnchor: [22, 40],
});

interface Props extends MapProps {
  tileUrl: string;
  tileCredit?: string;
}

export default function LeafletMap({pin, onMove, dark, label, tileUrl, tileCredit}: Props) {
  const element = useRef<HTMLDivElement>(null);
  const drawn = useRef<{map: Leaflet.Map; marker: Leaflet.Marker}>(null);
  const movable = Boolean(onMove);

  const move = useEffectEvent((place: Leaflet.LatLng) => {
    const {lat, lng} = place.wrap();
    onMove?.({lat, lng});
  });

  const showPin = useEffectEvent(() => {
    if (!drawn.current) return;
    const {map, marker} = drawn.current;
    const inSight = pin && map.hasLayer(marker) && map.getBounds().contains(pin);
    const {centre, zoom} = mapView(pin);
    if (!inSight) map.setView(centre, zoom, {animate: false});
    if (pin) marker.setLatLng(pin).addTo(map);
    else marker.remove();
  });

  useEffect(() => {
    if (!element.current) return;
    const map = Leaflet.map(element.current, {
      zoomControl: movable,
      dragging: movable,
      touchZoom: movable,
      keyboard: movable,
      boxZoom: false,
      doubleClickZoom: false,
      scrollWheelZoom: false,
    });
    map.attributionControl.setPrefix(false);
    Leaflet.tileLayer(tileUrl, {attribution: tileCredit}).addTo(map);
    const marker = Leaflet.marker([0, 0], {icon, draggable: movable, keyboard: false});
    marker.on('dragend', () => move(marker.getLatLng()));
    map.on('click', ({latlng}) => move(latlng));
    // With a keyboard, the arrows move the map and Enter drops the pin in its middle.
    map.on('keydown', ({originalEvent: {key, target}}) => {
      if (key === 'Enter' && target === map.getContainer()) move(map.getCenter());
    });
    drawn.current = {map, marker};
    showPin();
    const resizes = new ResizeObserver(() => map.invalidateSize());
    resizes.observe(element.current);
    return () => {
      resizes.disconnect();
      map.remove();
    };
  }, [movable, tileUrl, tileCredit]);

  useEffect(() => showPin(), [pin?.lat, pin?.lng]);

  return (
    <div className="street-map" data-dark={dark}>
      <div ref={element} role={movable ? 'application' : 'group'} aria-label={label} />
    </div>
  );
}
