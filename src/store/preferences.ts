import * as z from 'zod';
import {create} from 'zustand';
import {languageSchema} from '../../domain/language';
import {platform} from '../platform/current';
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

export async function loadPreferences(): Promise<void> {
  const {data} = preferencesSchema.safeParse(await readSaved(DEVICE, 'preferences'));
  if (data) usePreferences.setState(data);
}

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  save(DEVICE, 'preferences', usePreferences.getState()).catch(platform().reportCrash);
}
