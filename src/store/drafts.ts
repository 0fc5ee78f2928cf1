import * as z from 'zod';
import {idSchema} from '../../domain/model/basics';
import {paymentMethodSchema} from '../../domain/model/payment';
import {savedStore, type SavedStore} from './savedStore';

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

const photoStores = new Map<string, SavedStore<string[]>>();

/**
 * A record for each category: typing a note mustn't save photos again, and Android can't read
 * back a record of over 2 MB.
 */
export function draftPhotos(categoryId: string): SavedStore<string[]> {
  const store =
    photoStores.get(categoryId) ?? savedStore(`draftPhotos/${categoryId}`, z.array(z.string()), []);
  photoStores.set(categoryId, store);
  return store;
}

export const lastMethod = savedStore('lastMethod', paymentMethodSchema, 'gcash');
