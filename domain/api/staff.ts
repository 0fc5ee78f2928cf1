/** What staff do, apart from changes to a booking, which are in `dispatch.ts`. */
import * as z from 'zod';
import {daySchema, genderSchema, idSchema} from '../model/basics';
import {categorySchema} from '../model/catalogue';
import {typedContactSchema} from '../model/contact';
import {invitedRoleSchema} from '../model/invitation';
import {businessSettingsSchema} from '../model/operations';
import {MAX_HELP_LENGTH} from '../policy';
import type {Day} from '../time';
import {action} from './action';
import {reasonSchema} from './bookings';

/** What can be wrong with one field of a category. */
const CATEGORY_FAULTS = [
  'bothLanguages',
  'linesDiffer',
  'priceOutOfBounds',
  'rangeReversed',
  'hoursReversed',
  'longerThanHours',
  'returnNotFaster',
  'defaultRetired',
  'addOnUnplaced',
  'numberTooLow',
  'numberTooHigh',
  'tooMany',
] as const;

export const STAFF_REFUSALS = [
  ...CATEGORY_FAULTS,
  'categoryChanged',
  'partDeleted',
  'caseClosed',
  'stillOwed',
  'searchUnreadable',
  'proHasNoPhoto',
  'dateUnreadable',
  'dateIncomplete',
  'dateAmbiguous',
  'dateTooFar',
  'weekNotOver',
  'weekAlreadyPaid',
  'weekTotalChanged',
] as const;

export const MAX_REFERENCE_LENGTH = 80;
export const MAX_CATEGORIES = 60;
/** As JSON. A character can take three bytes, and a document holds 1 MiB. */
export const MAX_CATEGORY_LENGTH = 200_000;
/** The most records that one Firestore query can name. */
export const MAX_IDS = 30;

/** Questions are not part of an edit. `revision` is the one that was edited, or 0 for a new one. */
export const editedCategorySchema = categorySchema
  .omit({questions: true})
  .extend({sortOrder: z.int().min(1).max(999)});
export type EditedCategory = z.infer<typeof editedCategorySchema>;

/** The field by which a search's bookings can be followed live. */
export interface BookingMatch {
  field: 'code' | 'customerId' | 'providerId';
  value: string;
}

export interface Overview {
  /** Oldest first. Each is a day, or a week from its Monday. */
  periods: {first: Day; bookings: number; takings: number}[];
  /** Searches that ended with a pro accepting, and with none. */
  matched: number;
  unmatched: number;
  completed: number;
  /** Completed by a pro whom that customer had had before. */
  repeated: number;
}

const pro = z.object({providerId: idSchema});
const week = z.object({week: daySchema});
const search = z.object({text: typedContactSchema});
const work = z.object({
  categoryIds: z.array(idSchema).max(MAX_CATEGORIES),
  gender: genderSchema.nullable(),
});

export const staffActions = {
  /** Whoever raised the case reads `answer`. On one of the server's own it is a note for staff. */
  closeCase: action(
    ['staff'],
    z.object({caseId: idSchema, answer: z.string().trim().min(1).max(MAX_HELP_LENGTH)}),
  ),
  /** How many messages and erasures keep failing. */
  failingWork: action(['staff'], z.object({})).returns<number>(),
  /** Null when nobody has that phone or e-mail. */
  findBookings: action(['staff'], search).returns<BookingMatch | null>(),
  /** The ids of pros with that phone or e-mail, or whose name or business starts so. */
  findPros: action(['staff'], search).returns<string[]>(),

  /** Changes only what is given. `healthDate` is a date as it was typed; an empty one clears it. */
  editPro: action(
    ['staff'],
    pro.extend(work.extend({healthDate: z.string().trim().max(60)}).partial().shape),
  ),
  /** Also ends a suspension. */
  verifyPro: action(['staff'], pro),
  suspendPro: action(['staff'], pro.extend({reason: reasonSchema})),

  invite: action(
    ['staff'],
    work.partial().extend({contact: typedContactSchema, role: invitedRoleSchema}),
  ),
  withdrawInvitation: action(['staff'], z.object({invitationId: idSchema})),
  removeStaff: action(['staff'], z.object({userId: idSchema})),

  saveCategory: action(['staff'], editedCategorySchema),
  setCommission: action(['staff'], businessSettingsSchema),

  weekTotals: action(['staff'], week).returns<{total: number; unpaid: number}>(),
  payoutsCsv: action(['staff'], week).returns<string>(),
  /** `total` is the amount that staff saw, and so the amount that they sent. */
  markWeekPaid: action(
    ['staff'],
    pro.extend({
      ...week.shape,
      total: z.int(),
      reference: z.string().trim().min(1).max(MAX_REFERENCE_LENGTH),
    }),
  ),
  overview: action(['staff'], z.object({by: z.enum(['day', 'week'])})).returns<Overview>(),
};
