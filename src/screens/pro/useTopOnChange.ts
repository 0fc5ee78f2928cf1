import {useEffect, useRef} from 'react';
import type {ScrollView} from 'react-native';

/** A screen's `scrollRef`, which returns to the top whenever there is something new to see there. */
export function useTopOnChange(subject: string | undefined) {
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (subject) scroll.current?.scrollTo({y: 0, animated: false});
  }, [subject]);
  return scroll;
}
