import {use, useRef, useState} from 'react';
import {Platform, type GestureResponderEvent, type GestureResponderHandlers} from 'react-native';
import {apart, carried, moved, within, type Aim, type Camera, type Spot} from './camera';
import {overlap, pinBox} from './labels';
import {ScrollLock} from './scrollLock';

/** A finger that strays less than this is tapping. */
const SLOP = 6;
const FINGERTIP = {width: 20, height: 12};

interface Fingers {
  middle: Spot;
  /** Zero with one finger. */
  spread: number;
}

/** How things stood when a finger last came or went. */
interface Grip extends Fingers {
  camera: Camera;
  /** The pin, if that is what is held. */
  pin: Spot | null;
  tapping: boolean;
}

interface Options {
  camera: Camera;
  pin: Spot | null;
  onAim: (aim: Aim) => void;
  onDrop: (pin: Spot) => void;
}

/** Tap to place the pin, drag it, pan and pinch. Every spot here is on the screen. */
export function useMapGestures({camera, pin, onAim, onDrop}: Options) {
  const lockScroll = use(ScrollLock);
  const corner = useRef<Spot>({x: 0, y: 0});
  const grip = useRef<Grip>(null);
  const [dragged, setDragged] = useState<Spot | null>(null);

  function fingersOf({nativeEvent}: GestureResponderEvent): Fingers {
    const [first = nativeEvent, second = first] = nativeEvent.touches;
    return {
      middle: {
        x: (first.pageX + second.pageX) / 2 - corner.current.x,
        y: (first.pageY + second.pageY) / 2 - corner.current.y,
      },
      spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    };
  }

  function regrip(event: GestureResponderEvent) {
    grip.current = {...fingersOf(event), camera, pin: null, tapping: false};
    setDragged(null);
  }

  function letGo() {
    grip.current = null;
    setDragged(null);
    lockScroll?.(false);
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const {pageX, pageY, locationX, locationY} = event.nativeEvent;
      corner.current = {x: pageX - locationX, y: pageY - locationY};
      const fingers = fingersOf(event);
      const onPin = pin && overlap(pinBox(pin), {...fingers.middle, ...FINGERTIP});
      grip.current = {...fingers, camera, pin: onPin ? pin : null, tapping: true};
      lockScroll?.(Platform.OS === 'ios');
      // On Android this keeps a ScrollView from taking the touch.
      return true;
    },
    onResponderStart: event => event.nativeEvent.touches.length > 1 && regrip(event),
    onResponderEnd: event => event.nativeEvent.touches.length > 0 && regrip(event),
    onResponderMove(event) {
      const from = grip.current;
      const {middle, spread} = fingersOf(event);
      if (!from || (from.tapping && apart(from.middle, middle) < SLOP)) return;
      from.tapping = false;
      if (from.pin) setDragged(within(camera, carried(from.pin, from.middle, middle)));
      else
        onAim(
          moved(from.camera, from.spread && spread ? spread / from.spread : 1, from.middle, middle),
        );
    },
    onResponderRelease(event) {
      const from = grip.current;
      const {middle} = fingersOf(event);
      if (from?.tapping && !from.pin) onDrop(middle);
      if (from?.pin && !from.tapping)
        onDrop(within(camera, carried(from.pin, from.middle, middle)));
      letGo();
    },
    onResponderTerminate: letGo,
  };

  return {handlers, dragged};
}
