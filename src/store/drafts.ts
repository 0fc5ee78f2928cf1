import * as z from 'zod';
import {idSchema} from '../../domain/model/basics';
import {paymentMethodSchema} from '../../domain/model/payment';
import {savedStore} from './savedStore';

// Texts have no limit here: one that is too long must survive until the customer shortens it.
const draftSchema = z.object({
  requestId: idSchema,
  variantId: idSchema,
  addOnIds: z.array(idSchema),
  sameDay: z.boolean(),
  answers: z.record(z.string(), z.union([z.string(), z.array(idSchema)])),
  day: z.string().nullable(),
  scheduledAt: z.number().nullable(),
  notes: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

/** A booking in the making, for each category. */
export const drafts = savedStore('drafts', z.record(idSchema, draftSchema.optional()), {});

/** Apart from the drafts, so that typing a note doesn't save the photos again. */
export const draftPhotos = savedStore(
  'draftPhotos',
  z.record(idSchema, z.array(z.string()).optional()),
  {},
);

export const lastMethod = savedStore('lastMethod', paymentMethodSchema, 'gcash');
