import * as z from 'zod';
import {wordingSchema} from '../language';
import {centavosSchema, genderSchema, idSchema} from './basics';

export const ARTS = [
  'cleaning',
  'laundry',
  'nails',
  'hair',
  'massage',
  'waxing',
  'aircon',
] as const;
export const artSchema = z.enum(ARTS);
export type Art = z.infer<typeof artSchema>;

const MAX_VARIANTS = 100;

/** Left out, it means every variant of the category. */
const variantIds = z.array(idSchema).max(MAX_VARIANTS).optional();

export const variantSchema = z.object({
  id: idSchema,
  /** Its chip in the first row. */
  groupId: idSchema,
  /** Its chip in the second row, which is hidden when this is null. */
  option: wordingSchema.nullable(),
  /** Stands alone on a booking: "Regular cleaning, 1 bedroom". */
  name: wordingSchema,
  hint: wordingSchema.optional(),
  pricingType: z.enum(['fixed', 'estimate']),
  priceMin: centavosSchema,
  priceMax: centavosSchema,
  durationMin: z.int().min(5).max(720),
  noticeHours: z.int().min(1).max(168),
  sameDayAllowed: z.boolean(),
  sameDaySurcharge: centavosSchema,
  active: z.boolean(),
});
export type Variant = z.infer<typeof variantSchema>;

export const addOnSchema = z.object({
  id: idSchema,
  name: wordingSchema,
  covers: wordingSchema,
  price: centavosSchema,
  minutes: z.int().min(0).max(240),
  variantIds,
  active: z.boolean(),
});
export type AddOn = z.infer<typeof addOnSchema>;

/** Applies when its answer is chosen and every condition that it names holds. */
const effectSchema = z.object({
  kind: z.enum(['block', 'warn']),
  message: wordingSchema,
  variantIds,
  withAddOnId: idSchema.optional(),
  withoutAddOnId: idSchema.optional(),
  /** Only for a start that is fewer hours away than this. */
  underHours: z.int().optional(),
});
export type Effect = z.infer<typeof effectSchema>;

const optionSchema = z.object({
  id: idSchema,
  label: wordingSchema,
  /** "None": it clears the other choices. */
  exclusive: z.boolean().optional(),
  /** Narrows matching to pros of this gender. */
  gender: genderSchema.optional(),
  /** What an offer says of it: "Has a cat". */
  onOffer: wordingSchema.optional(),
  effects: z.array(effectSchema).optional(),
});
export type Option = z.infer<typeof optionSchema>;

const questionSchema = z.object({
  id: idSchema,
  type: z.enum(['one', 'many', 'text', 'photo']),
  prompt: wordingSchema,
  /** A word or two that heads the answer in a summary: "Pets". */
  label: wordingSchema,
  hint: wordingSchema.optional(),
  options: z.array(optionSchema),
  /** A choice with no default is required. */
  defaultOptionId: idSchema.optional(),
  /** Read by the customer and the assigned pro alone, and asked afresh by Book Again. */
  health: z.boolean().optional(),
  variantIds,
});
export type Question = z.infer<typeof questionSchema>;

const lines = z.array(wordingSchema).max(30);
const minuteOfDay = z.int().min(0).max(1440);
const turnaround = z.int().min(1).max(720);

export const categorySchema = z.object({
  id: idSchema,
  art: artSchema,
  name: wordingSchema,
  /** Fits a tile on Home: "Nails". */
  shortName: wordingSchema,
  headline: wordingSchema,
  blurb: wordingSchema,
  /** The timeline's step for the work itself: "Cleaning". */
  workLabel: wordingSchema,
  sortOrder: z.int(),
  active: z.boolean(),
  /** Rises with each edit, so that an editor holding an older copy is stopped. */
  revision: z.int(),
  firstStart: minuteOfDay,
  latestEnd: minuteOfDay,
  /**
   * Set where things are collected and brought back. Same-day then buys the faster return;
   * anywhere else it means a visit today.
   */
  returnHours: z.object({standard: turnaround, sameDay: turnaround}).nullable(),
  groupLabel: wordingSchema,
  optionLabel: wordingSchema,
  groups: z
    .array(z.object({id: idSchema, name: wordingSchema, hint: wordingSchema.optional()}))
    .max(12),
  defaultVariantId: idSchema,
  variants: z.array(variantSchema).max(MAX_VARIANTS),
  addOns: z.array(addOnSchema).max(40),
  questions: z.array(questionSchema),
  included: lines,
  notIncluded: lines,
  prepare: lines,
  proBrings: lines,
  goodToKnow: lines,
  checklist: lines,
});
export type Category = z.infer<typeof categorySchema>;
