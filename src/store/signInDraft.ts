import * as z from 'zod';
import {create} from 'zustand';
import {contactSchema} from '../../domain/model/contact';
import {CODE_LIFE, RESEND_WAIT} from '../../domain/signIn';
import {platform} from '../platform/current';
import {serverNow} from '../services/clock';
import {DEVICE, readSaved, save} from '../services/storage';

const draftSchema = z.object({
  referralCode: z.string(),
  /** The code that is on its way, and whether it is to reset the password. */
  sent: z.object({contact: contactSchema, resendAt: z.number(), reset: z.boolean()}).nullable(),
});
type Draft = z.infer<typeof draftSchema>;

/** A sign-in under way. It is saved, since a phone may close the app while its owner reads the code. */
export const useSignInDraft = create<Draft>(() => ({referralCode: '', sent: null}));

export async function loadSignInDraft(): Promise<void> {
  const {data} = draftSchema.safeParse(await readSaved(DEVICE, 'signIn'));
  if (data) useSignInDraft.setState(data);
}

export function setSignInDraft(change: Partial<Draft>): void {
  useSignInDraft.setState(change);
  save(DEVICE, 'signIn', useSignInDraft.getState()).catch(platform().reportCrash);
}

export function awaitsCode(): boolean {
  const {sent} = useSignInDraft.getState();
  return !!sent && serverNow() < sent.resendAt - RESEND_WAIT + CODE_LIFE;
}

export function takeReferralCode(): string {
  const {referralCode} = useSignInDraft.getState();
  if (referralCode) setSignInDraft({referralCode: ''});
  return referralCode;
}
