import {nearestToHabit} from '../../domain/habit';
import type {Point} from '../../domain/model/address';
import type {Booking} from '../../domain/model/booking';
import {liveVariant, serviceFrom} from '../../domain/pricing';
import {isSameDay, slotFault} from '../../domain/slots';
import {useAnswer} from './useAction';
import {useCategory} from './useCatalogue';
import {useRegular} from './useCustomer';
import {fitTo} from './useDraft';
import {mapLoading, together} from './useLive';
import {useNow} from './useNow';

interface Changes {
  addOnIds?: string[];
  point?: Point;
}

/** What booking a completed job again would be: its locked prices, and when its pro is free. */
export function useRebookTerms(source: Booking, {addOnIds, point}: Changes = {}) {
  const now = useNow();
  const catalogue = useCategory(source.service.categoryId);
  const regular = useRegular(source.providerId ?? source.id);
  const category = catalogue.data;
  const variant = category && liveVariant(category, source.service.variantId);
  const wanted = {addOnIds: addOnIds ?? source.service.addOns.map(({id}) => id), answers: {}};
  const choice = variant && fitTo(category, variant, wanted);
  const times = useAnswer(
    'bookings',
    'proTimes',
    choice ? {bookingId: source.id, addOnIds: choice.addOnIds, point} : null,
  );

  if (!choice) return mapLoading(catalogue, () => ({standing: 'retired' as const}));
  return mapLoading(together(times, regular), ([{standing, free: all}, history]) => {
    const service = serviceFrom(category, choice, source.service);
    const free = all.filter(start => !slotFault(category, service, start, now));
    // A time that adds the same-day surcharge is never the one preselected.
    const samePrice = free.filter(
      scheduledAt => !isSameDay(category, service, {scheduledAt, sameDay: false}, now),
    );
    return {
      ...{standing, category, variant, service, free, now},
      addOnIds: choice.addOnIds,
      /** The same choice at the catalogue's current prices. */
      today: serviceFrom(category, choice),
      suggested: nearestToHabit(
        samePrice.length > 0 ? samePrice : free,
        history?.recentStarts ?? [],
      ),
      visits: history?.visits ?? 0,
    };
  });
}

export type RebookTerms = NonNullable<ReturnType<typeof useRebookTerms>['data']>;
export type OfferedTerms = Exclude<RebookTerms, {standing: 'retired'}>;
