import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Keeps it looking pressed, while what it opens is being drawn. */
  held?: boolean;
  onPress: () => unknown;
}

/** Anything that can be tapped. It is a button unless `role` says otherwise. */
export const Touchable = ({style, held, onPress, ...rest}: TouchableProps) => (
  <Pressable
    role="button"
    {...rest}
    onPress={() => onPress()}
    style={({pressed}) => [style, (pressed || held) && styles.pressed]}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.7}});
