import {useState} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** It brings up a whole screen. The press is painted first, and stays until that is drawn. */
  heavy?: boolean;
  onPress: () => unknown;
}

const afterPaint = (work: () => void) => requestAnimationFrame(() => setTimeout(work));

/** Anything that can be tapped. It is a button unless `role` says otherwise. */
export function Touchable({style, heavy, onPress, ...rest}: TouchableProps) {
  const [held, setHeld] = useState(false);

  function hold() {
    if (held) return;
    setHeld(true);
    afterPaint(() => {
      setHeld(false);
      onPress();
    });
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={heavy ? hold : () => onPress()}
      style={({pressed}) => [style, (pressed || held) && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.7}});
