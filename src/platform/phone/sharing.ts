import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';
import type {Platform} from '../types';

export const share: Platform['share'] = async message => {
  const {action} = await Share.share({message});
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
};

/** The built-in Share can't carry a file on Android. */
export const saveCsv: Platform['saveCsv'] = async (name, text) => {
  const file = new File(Paths.cache, name);
  file.create({overwrite: true});
  file.write(text);
  await shareAsync(file.uri, {mimeType: 'text/csv', UTI: 'public.comma-separated-values-text'});
};
