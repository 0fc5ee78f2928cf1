import {useEffect, useEffectEvent, useRef} from 'react';
import {Keyboard, type LayoutChangeEvent, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Scrolls the picture away when the keyboard, or an error under a field, needs its room. */
export function useFormInView(refused: boolean) {
  const scroll = useRef<ScrollView>(null);
  const formAt = useRef(0);
  const {top} = useSafeAreaInsets();
  const show = useEffectEvent(() =>
    scroll.current?.scrollTo({y: formAt.current - top, animated: false}),
  );

  useEffect(() => {
    if (refused) show();
    const keyboard = Keyboard.addListener('keyboardDidShow', () => show());
    return () => keyboard.remove();
  }, [refused]);

  const onFormLayout = ({nativeEvent}: LayoutChangeEvent) =>
    void (formAt.current = nativeEvent.layout.y);
  return {scroll, onFormLayout};
}
