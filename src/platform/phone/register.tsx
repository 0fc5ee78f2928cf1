import type {ReactNode} from 'react';
import {AppRegistry} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {name} from '../../../app.json';

/** Gives the native projects the root view that they start. */
export function register(content: ReactNode): void {
  const Root = () => <GestureHandlerRootView>{content}</GestureHandlerRootView>;
  AppRegistry.registerComponent(name, () => Root);
}
