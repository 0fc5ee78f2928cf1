import * as z from 'zod';
import type {Booking} from '../../domain/model/booking';
import {verdictSchema, type Verdict} from '../../domain/model/rating';
import {call} from '../services/api';
import {ratingFeed, setFavourite} from '../services/customer';
import {savedStore} from '../store/savedStore';
import {useAction} from './useAction';
import {useLive} from './useLive';
import {useUser} from './useUser';

const draftSchema = verdictSchema.extend({stars: z.int(), comment: z.string()});
const drafts = savedStore('ratingDrafts', z.record(z.string(), draftSchema.optional()), {});

/** A rating that isn't sent yet, which outlasts the screen and a restart. */
export function useRatingDraft(bookingId: string, earlier: Verdict | null) {
  const saved = drafts.useStore(({value}) => value[bookingId]);
  const draft: Verdict = saved ?? earlier ?? {stars: 0, tags: [], comment: ''};
  const change = (more: Partial<Verdict>) =>
    drafts.update(all => ({...all, [bookingId]: {...draft, ...more}}));
  return [draft, change] as const;
}

export function useRating({id: bookingId, providerId, ratedAt}: Booking) {
  const {id} = useUser();
  const earlier = useLive(ratedAt ? ratingFeed(bookingId) : null);
  const send = useAction(async (verdict: Verdict, favourite: boolean) => {
    await Promise.all([
      call('rewards', 'rate', {bookingId, ...verdict}),
      providerId && setFavourite(id, providerId, favourite),
    ]);
    drafts.update(all => ({...all, [bookingId]: undefined}));
  });
  return {earlier: ratedAt ? earlier : {...earlier, data: null}, send};
}
