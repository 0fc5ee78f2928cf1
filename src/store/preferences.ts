import * as z from 'zod';
import {create} from 'zustand';
import {languageSchema} from '../../domain/language';
import i18n from '../i18n';
import {DEVICE, readSaved, save} from '../services/storage';

const preferencesSchema = z.object({
  language: languageSchema.catch('en'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  /** The chime and vibration of a new offer. */
  muted: z.boolean().catch(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** The device's own settings, which outlast a sign-out. */
export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

usePreferences.subscribe(({language}) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export async function loadPreferences(): Promise<void> {
  const {data} = preferencesSchema.safeParse(await readSaved(DEVICE, 'preferences'));
  if (data) usePreferences.setState(data);
}

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  void save(DEVICE, 'preferences', usePreferences.getState());
}
