import * as z from 'zod';
import {languageSchema} from '../language';
import {portraitSchema} from '../model/basics';
import {contactKindSchema, typedContactSchema, type Contact} from '../model/contact';
import {nameSchema, roleSchema, type Role} from '../model/user';
import {MAX_NAME_LENGTH} from '../policy';
import {CODE_DIGITS, codeDigits, passwordSchema} from '../signIn';
import {action} from './action';

export const ACCOUNT_REFUSALS = [
  'badPhone',
  'badEmail',
  'resendTooSoon',
  'notDelivered',
  'codeShort',
  'codeWrong',
  'codeExpired',
  'codeLocked',
  'contactTaken',
  'confirmEmailFirst',
  // Firebase Auth's own answers to a password.
  'passwordWrong',
  'passwordLength',
  'passwordPaused',
  'signUpRefused',
  // Profiles, invitations and deletion.
  'nameMissing',
  'alreadyInvited',
  'alreadyJoined',
  'inviteeHasBooked',
  'lastStaff',
  'bookingStillOpen',
  'jobStillOpen',
  'refundOwed',
  'paymentOwed',
  'payoutOwed',
] as const;

export interface SentCode {
  contact: Contact;
  resendAt: number;
}

const recipient = z.object({kind: contactKindSchema, value: typedContactSchema});
const proof = recipient
  .extend({
    code: z.string().overwrite(codeDigits).length(CODE_DIGITS),
    /** A code sent to an e-mail address can also set its password. */
    password: passwordSchema.nullable().default(null),
  })
  .refine(({kind, password}) => kind === 'email' || password === null, {path: ['password']});

export const accountActions = {
  /** Which outside services this server has. The app offers no way in that is not set up. */
  hello: action('anyone', z.object({})).returns<{sms: boolean; mail: boolean; payments: boolean}>(),
  /** Answers alike whether or not there is such an account. */
  sendSignInCode: action(
    'anyone',
    recipient.extend({language: languageSchema}),
  ).returns<SentCode>(),
  /** Gives a custom token, for a new account if need be. */
  signInWithCode: action('anyone', proof.safeExtend({language: languageSchema})).returns<{
    token: string;
  }>(),
  /** Made at each sign-in: creates the account and its role if they are missing. */
  enter: action('signedIn', z.object({language: languageSchema})).returns<{role: Role}>(),
  sendContactCode: action(roleSchema.options, recipient).returns<SentCode>(),
  /** Firebase ends a sign-in whose e-mail or password changes, so this gives a new token. */
  saveContact: action(roleSchema.options, proof).returns<{token: string}>(),
  /** A pro's name and photo go through the server, which keeps their public card in step. */
  saveProProfile: action(
    ['pro'],
    z.object({
      name: nameSchema,
      businessName: z.string().trim().max(MAX_NAME_LENGTH),
      photo: portraitSchema.nullable(),
    }),
  ),
  deleteAccount: action(roleSchema.options, z.object({})),
};
