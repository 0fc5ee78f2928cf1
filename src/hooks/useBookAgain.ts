import {useState} from 'react';
import {answersFrom, type Answers} from '../../domain/answers';
import type {Booking} from '../../domain/model/booking';
import type {PaymentMethod} from '../../domain/model/payment';
import {nextDiscount, priceOf} from '../../domain/pricing';
import {isSameDay} from '../../domain/slots';
import {useRequestId} from './useAction';
import {useAddresses} from './useAddresses';
import {useVisit} from './useBookings';
import {useSubmit} from './useCheckout';
import {useDiscounts} from './useCustomer';
import {fitTo} from './useDraft';
import {mapLoading, together, type Loading} from './useLive';
import {useRebookTerms, type OfferedTerms, type RebookTerms} from './useRebookTerms';

/** What the customer has changed in the sheet. All else is copied from the source. */
interface Changes {
  addOnIds?: string[];
  addressId?: string;
  scheduledAt?: number;
  sameDay?: boolean;
  notes?: string;
  answers?: Answers;
  method?: PaymentMethod;
}

/** Held outside the sheet, so that a stray tap beside it loses nothing. */
export const useRebookChanges = () => useState<Changes>({});
export type RebookChanges = ReturnType<typeof useRebookChanges>;

export function useBookAgain(
  source: Booking,
  [changes, setChanges]: RebookChanges,
  onBooked: () => void,
) {
  const [requestId, renew] = useRequestId();
  const submit = useSubmit(() => {
    setChanges({});
    onBooked();
  });
  const [visit, addresses, discounts] = [useVisit(source), useAddresses(), useDiscounts()];

  // A deleted address is never replaced by another unasked.
  const earlier = visit.data?.address;
  const address = addresses.data?.find(({id}) => id === (changes.addressId ?? earlier?.id)) ?? null;
  const moved = address && (address.lat !== earlier?.lat || address.lng !== earlier.lng);
  const terms: Loading<RebookTerms> = useRebookTerms(source, {
    addOnIds: changes.addOnIds,
    point: moved ? {lat: address.lat, lng: address.lng} : undefined,
  });

  // Health answers are not part of the visit, so they are never copied.
  const answers = changes.answers ?? answersFrom(visit.data?.answers ?? []);
  const notes = changes.notes ?? visit.data?.notes ?? '';
  const method = changes.method ?? source.method;
  const appliedDiscount = nextDiscount(discounts.data ?? []);

  function orderOn({category, service, free, suggested, now}: OfferedTerms) {
    // A picked time that has since gone is left unpicked, for the customer to choose again.
    const scheduledAt = changes.scheduledAt
      ? (free.find(start => start === changes.scheduledAt) ?? null)
      : suggested;
    const sameDay =
      !!scheduledAt && isSameDay(category, service, {scheduledAt, sameDay: !!changes.sameDay}, now);
    return {scheduledAt, sameDay, price: priceOf(service, {sameDay, discount: appliedDiscount})};
  }

  async function pay(offered: OfferedTerms, allAnswers = answers) {
    const {category, variant, addOnIds} = offered;
    const {scheduledAt, sameDay, price} = orderOn(offered);
    if (!address || !scheduledAt) return false;
    setChanges(before => ({...before, scheduledAt}));
    return submit.run({
      ...fitTo(category, variant, {addOnIds, answers: allAnswers}),
      ...{requestId, scheduledAt, sameDay, address, notes, method},
      categoryId: category.id,
      rebookOf: source.id,
      total: price.total,
      photos: [],
    });
  }

  return {
    ...{source, address, answers, notes, method, appliedDiscount, submit, orderOn, pay},
    addOnIds: changes.addOnIds ?? source.service.addOns.map(({id}) => id),
    terms: mapLoading(together(terms, visit, addresses, discounts), ([loaded]) => loaded),
    change(more: Changes) {
      setChanges(before => ({...before, ...more}));
      submit.clear();
      renew();
    },
  };
}

export type BookAgain = ReturnType<typeof useBookAgain>;
