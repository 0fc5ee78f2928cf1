import {Platform} from 'react-native';

/** Tests run as iOS unless they say otherwise. */
export function runOn(system) {
  Platform.OS = system;
}

afterEach(() => runOn('ios'));
