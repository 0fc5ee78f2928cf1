/** What the app keeps on the device. Each record belongs to one user, or to the device itself. */
import AsyncStorage from '@react-native-async-storage/async-storage';

/** A release that changes a saved record's shape raises this, and migrates the older keys. */
const FORMAT = 1;

export const DEVICE = 'device';

const prefixOf = (owner: string) => `ginhawa/${FORMAT}/${owner}/`;

/** Undefined when the record is missing or unreadable; its reader checks it against a schema. */
export const readSaved = (owner: string, key: string): Promise<unknown> =>
  AsyncStorage.getItem(prefixOf(owner) + key)
    .then(text => (text === null ? undefined : JSON.parse(text)))
    .catch(() => undefined);

export const save = (owner: string, key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(prefixOf(owner) + key, JSON.stringify(value));

export const forget = (owner: string, key: string): Promise<void> =>
  AsyncStorage.removeItem(prefixOf(owner) + key);

export async function savedKeys(owner: string): Promise<string[]> {
  const prefix = prefixOf(owner);
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}

export async function dropSaved(owner: string, which: (key: string) => boolean = () => true) {
  const keys = (await savedKeys(owner)).filter(which);
  await AsyncStorage.multiRemove(keys.map(key => prefixOf(owner) + key));
}
