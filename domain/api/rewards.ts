import * as z from 'zod';
import {idSchema} from '../model/basics';
import {verdictSchema} from '../model/rating';
import {action} from './action';

export const REWARD_REFUSALS = [
  'notCompleted',
  'ratingClosed',
  'codeOwn',
  'codeSecond',
  'codeUnknown',
  'codeTooLate',
  'tooManyBlocked',
] as const;

export const rewardActions = {
  rate: action(['customer'], verdictSchema.extend({bookingId: idSchema})),
  claimReferral: action(['customer'], z.object({code: z.string().max(40)})),
  blockPro: action(['customer'], z.object({providerId: idSchema, blocked: z.boolean()})),
};
