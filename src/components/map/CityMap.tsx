/** The app's own map of the 17 cities, for when there is no street map. */
import {memo, useEffect, useRef, useState} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Point} from '../../../domain/model/address';
import {useWords} from '../../hooks/useWords';
import type {MapProps} from '../../platform/types';
import {TARGET} from '../../theme';
import {useMapColours} from '../../theme/map';
import {IconButton} from '../Button';
import {
  aimAt,
  cameraOf,
  groundOf,
  METRES,
  moved,
  pointOf,
  toGround,
  toScreen,
  type Size,
} from './camera';
import {Credit, creditBox, FoldedCredit, foldedCreditBox} from './Credit';
import {overlap, pinBox} from './labels';
import {MapDrawing} from './MapDrawing';
import {useMapGestures} from './useMapGestures';

const INSET = 8;

/** One image to a screen reader, and one target to a finger, so that touches are measured from its corner. */
const Surface = ({children, ...rest}: ViewProps) => (
  <View accessible role="img" {...rest}>
    <View aria-hidden style={styles.drawing}>
      {children}
    </View>
  </View>
);

const StillMap = memo(function StillMap({
  lat,
  lng,
  label,
  ...size
}: Partial<Point> & Size & {label: string}) {
  const pin = lat === undefined || lng === undefined ? null : {lat, lng};
  const camera = cameraOf(aimAt(pin), size);
  return (
    <>
      <Surface aria-label={label}>
        <MapDrawing
          camera={camera}
          pin={pin && toScreen(camera, groundOf(pin))}
          covered={[foldedCreditBox(size)]}
        />
      </Surface>
      <FoldedCredit />
    </>
  );
});

function MovableMap({pin, onMove, label, size}: Omit<Required<MapProps>, 'dark'> & {size: Size}) {
  const {t} = useWords();
  const [aim, setAim] = useState(() => aimAt(pin));
  const dropped = useRef<Point>(null);
  const camera = cameraOf(aim, size);
  const pinSpot = pin && toScreen(camera, groundOf(pin));

  const {handlers, dragged} = useMapGestures({
    camera,
    pin: pinSpot,
    onAim: setAim,
    onDrop(spot) {
      dropped.current = pointOf(toGround(camera, spot));
      onMove(dropped.current);
    },
  });

  const {lat, lng} = pin ?? {};
  useEffect(() => {
    const ours = dropped.current?.lat === lat && dropped.current?.lng === lng;
    if (!ours && lat !== undefined && lng !== undefined) setAim(aimAt({lat, lng}));
  }, [lat, lng]);

  function zoom(times: number) {
    const middle = {x: size.width / 2, y: size.height / 2};
    const pinShows = pinSpot && overlap(pinBox(pinSpot), {...middle, ...size});
    setAim(moved(camera, times, pinShows ? pinSpot : middle, middle));
  }

  const side = TARGET + INSET;
  const buttons = {x: size.width - side / 2, y: side, width: side, height: side * 2};
  return (
    <>
      <Surface aria-label={label} style={styles.touchable} {...handlers}>
        <MapDrawing camera={camera} pin={dragged ?? pinSpot} covered={[buttons, creditBox(size)]} />
      </Surface>
      <View style={styles.buttons}>
        <IconButton
          icon="plus"
          label={t('address.map.zoomIn')}
          disabled={camera.metres <= METRES.closest}
          onPress={() => zoom(2)}
        />
        <IconButton
          icon="minus"
          label={t('address.map.zoomOut')}
          disabled={camera.metres >= METRES.farthest}
          onPress={() => zoom(0.5)}
        />
      </View>
      <Credit />
    </>
  );
}

export default function CityMap({pin, onMove, label}: MapProps) {
  const [size, setSize] = useState<Size>();
  const backgroundColor = useMapColours().province;
  return (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor}]}
      // A screen that is hidden under another measures nothing.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize({width: layout.width, height: layout.height})
      }
    >
      {size &&
        (onMove ? (
          <MovableMap {...{pin, onMove, label, size}} />
        ) : (
          <StillMap lat={pin?.lat} lng={pin?.lng} label={label} {...size} />
        ))}
    </View>
  );
}

/** A browser's way to be told not to scroll or select under a finger. Phones ignore it. */
const OWN_TOUCHES = {touchAction: 'none', userSelect: 'none'} as const;

const styles = StyleSheet.create({
  drawing: {pointerEvents: 'none'},
  touchable: {cursor: 'pointer', ...OWN_TOUCHES},
  buttons: {position: 'absolute', top: INSET, right: INSET, gap: INSET},
});
