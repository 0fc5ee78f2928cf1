import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Easing, Platform} from 'react-native';
import {create} from 'zustand';

const useReducedMotion = create<boolean>(() => false);
void AccessibilityInfo.isReduceMotionEnabled().then(useReducedMotion.setState);
AccessibilityInfo.addEventListener('reduceMotionChanged', useReducedMotion.setState);

interface Motion {
  from?: number;
  duration?: number;
  loop?: boolean;
}

/** A value, for opacity and transforms, that eases to `target`, or jumps if motion is reduced. */
export function useMotion(
  target: number,
  {from = target, duration = 220, loop = false}: Motion = {},
) {
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(reduced ? target : from));

  useEffect(() => {
    if (reduced) return value.setValue(target);
    const once = Animated.timing(value, {
      toValue: target,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    const animation = loop ? Animated.loop(once) : once;
    animation.start();
    return animation.stop;
  }, [value, target, duration, loop, reduced]);

  return value;
}

export const between = (value: Animated.Value, from: number, to: number) =>
  value.interpolate({inputRange: [0, 1], outputRange: [from, to]});
