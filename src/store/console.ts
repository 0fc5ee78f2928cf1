import * as z from 'zod';
import {
  ALL_BOOKINGS,
  bookingFilterSchema,
  proFilterSchema,
  type ProFilter,
} from '../../domain/console/filters';
import {savedStore} from './savedStore';

export const bookingFilter = savedStore('bookingFilter', bookingFilterSchema, ALL_BOOKINGS);

export const proFilter = savedStore<ProFilter>('proFilter', proFilterSchema, {
  text: '',
  standing: 'current',
});

const formSchema = z.record(z.string(), z.string());

const categoryDraftSchema = z.object({
  /** The revision that the editor last knew of. */
  revision: z.int(),
  edits: formSchema,
  /** What each edited field held in that revision. */
  before: formSchema,
});
export type CategoryDraft = z.infer<typeof categoryDraftSchema>;

/** Unsaved changes, by category. */
export const categoryDrafts = savedStore(
  'categoryDrafts',
  z.record(z.string(), categoryDraftSchema.optional()),
  {},
);
