import {Platform as Device, Vibration} from 'react-native';
import Sound from 'react-native-sound';

export function chime(): void {
  Vibration.vibrate();
  const file = Device.OS === 'android' ? 'asset:/sounds/chime.wav' : 'chime.wav';
  const sound: Sound = new Sound(file, Sound.MAIN_BUNDLE, error => {
    if (!error) sound.play(() => sound.release());
  });
}
