import * as z from 'zod';
import {daySchema, genderSchema} from '../model/basics';
import {CASE_KINDS} from '../model/caseKinds';
import {invitedRoleSchema} from '../model/invitation';

/** The staff actions that change something. */
const LOGGED_ACTIONS = [
  'assign',
  'cancelBooking',
  'completeBooking',
  'refund',
  'retryMoney',
  'settleByHand',
  'closeCase',
  'editPro',
  'verifyPro',
  'suspendPro',
  'invite',
  'withdrawInvitation',
  'removeStaff',
  'saveCategory',
  'setCommission',
  'markWeekPaid',
] as const;

const fact = <T extends z.ZodType>(schema: T) => schema.optional().catch(undefined);
const text = fact(z.string());
const figure = fact(z.number());

/** Reads a log entry. A newer server can log what this app doesn't know, and that is passed over. */
export const loggedSchema = z.object({
  action: z.enum([...LOGGED_ACTIONS, 'other']).catch('other'),
  details: z.object({
    ...{bookingId: text, code: text, providerId: text, userId: text, reason: text},
    ...{categoryId: text, categoryIds: text, revision: figure},
    ...{amount: figure, payout: figure, total: figure, from: figure, to: figure},
    week: fact(daySchema),
    role: fact(invitedRoleSchema),
    kind: fact(z.enum(CASE_KINDS)),
    gender: fact(genderSchema.nullable()),
    healthDate: fact(daySchema.nullable()),
  }),
});
export type Logged = z.infer<typeof loggedSchema>;
