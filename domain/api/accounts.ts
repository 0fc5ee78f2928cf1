import * as z from 'zod';
import {languageSchema} from '../language';
import {portraitSchema} from '../model/basics';
import {nameSchema, type Role} from '../model/user';
import {MAX_NAME_LENGTH} from '../policy';
import {action} from './action';

export const ACCOUNT_REFUSALS = [
  'badPhone',
  'badEmail',
  'alreadyInvited',
  'alreadyJoined',
  'inviteeHasBooked',
  'lastStaff',
] as const;

export const accountActions = {
  /** Which outside services this server has. The app offers no way in that is not set up. */
  hello: action('anyone', z.object({})).returns<{sms: boolean; mail: boolean; payments: boolean}>(),
  /** Made at each sign-in: creates the account and its role if they are missing. */
  enter: action('signedIn', z.object({language: languageSchema})).returns<{role: Role}>(),
  /** A pro's name and photo go through the server, which keeps their public card in step. */
  saveProProfile: action(
    ['pro'],
    z.object({
      name: nameSchema,
      businessName: z.string().trim().max(MAX_NAME_LENGTH),
      photo: portraitSchema.nullable(),
    }),
  ),
};
