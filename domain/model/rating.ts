import * as z from 'zod';
import {wordingSchema} from '../language';
import {MAX_COMMENT_LENGTH} from '../policy';
import {idSchema, instantSchema} from './basics';

export const PRAISE_TAGS = ['onTime', 'thorough', 'friendly', 'careful', 'cleanTools'] as const;
export const COMPLAINT_TAGS = ['late', 'rushed', 'unfriendly', 'careless', 'dirtyTools'] as const;

export const verdictSchema = z.object({
  stars: z.int().min(1).max(5),
  tags: z
    .array(z.enum([...PRAISE_TAGS, ...COMPLAINT_TAGS]))
    .max(PRAISE_TAGS.length)
    .overwrite(tags => [...new Set(tags)]),
  comment: z.string().trim().max(MAX_COMMENT_LENGTH),
});
export type Verdict = z.infer<typeof verdictSchema>;

/** Stored under the booking's id, and read by its customer and staff. */
export const ratingSchema = verdictSchema.extend({
  id: idSchema,
  customerId: idSchema,
  providerId: idSchema,
  reviewId: idSchema,
  createdAt: instantSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

/** A rating's public copy. It has no name, no booking and no day, only the week. */
export const reviewSchema = verdictSchema.extend({
  id: idSchema,
  categoryName: wordingSchema,
  week: z.iso.date(),
});
export type Review = z.infer<typeof reviewSchema>;
