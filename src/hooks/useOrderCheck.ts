import {useCallback, useMemo} from 'react';
import {blocksOf, genderOf, recordAnswers} from '../../domain/answers';
import {BOOKING_DAYS, MAX_NOTES_LENGTH} from '../../domain/policy';
import {attempt, Refusal} from '../../domain/refusal';
import {isServed} from '../../domain/serviceArea';
import {slotFault, slotsOn} from '../../domain/slots';
import {dayOf, type Day} from '../../domain/time';
import {useAnswer} from './useAction';
import {useChosenAddress} from './useAddresses';
import type {Order} from './useDraft';
import {useWords} from './useWords';

interface Fault {
  text: string;
  /** The screen on which it can be put right. */
  screen: 'Service' | 'BookingForm';
  /** Not wrong, only not filled in yet. */
  missing?: boolean;
}

/** Runs the server's own checks on a draft, to explain early, and asks which times pros have free. */
export function useOrderCheck({category, service, draft, stale, now}: Order) {
  const {t, say, explain} = useWords();
  const address = useChosenAddress().data;
  const served = useMemo(() => !address || isServed(address), [address]);
  const {variantId, addOnIds, answers, scheduledAt} = draft;
  const advice = useAnswer('bookings', 'takenSlots', {
    ...{categoryId: category.id, variantId, addOnIds},
    gender: genderOf(category, service, answers),
    firstDay: dayOf(now),
    days: BOOKING_DAYS + 1,
  }).data;
  const blockAt = useCallback(
    (start: number) => blocksOf(category, service, answers, start - now)[0]?.message,
    [category, service, answers, now],
  );
  const slotsOf = useMemo(() => {
    const known: Record<Day, number[]> = {};
    return (day: Day) =>
      (known[day] ??= slotsOn(category, service, day, now).filter(start => !blockAt(start)));
  }, [category, service, now, blockAt]);

  function findFault(): Fault | null {
    const onForm = (text: string, missing = false): Fault => ({
      text,
      screen: 'BookingForm',
      missing,
    });
    const answered = attempt(() => recordAnswers(category, service, answers, Infinity));
    if (stale) return {text: t(`booking.stale.${stale}`), screen: 'Service'};
    if (answered instanceof Refusal) return {text: explain(answered), screen: 'Service'};
    if (!address) return onForm(t('booking.address.missing'), true);
    if (!served) return onForm(t('refusals.outsideArea'));
    if (!scheduledAt) return onForm(t('booking.timeMissing'), true);

    const badSlot = slotFault(category, service, scheduledAt, now);
    const block = blockAt(scheduledAt);
    if (badSlot) return onForm(t(`refusals.${badSlot}`));
    if (block) return onForm(say(block));
    if (draft.notes.trim().length <= MAX_NOTES_LENGTH) return null;
    return onForm(explain(new Refusal('tooLong', {field: 'notes', max: MAX_NOTES_LENGTH})));
  }

  return {
    address,
    fault: findFault(),
    slotsOf,
    /** Why an answer rules out the first days. */
    leadLimit: blockAt(now),
    taken: advice?.taken,
    nobodyTakingOffers: advice?.anyoneTakingOffers === false,
  };
}

export type OrderCheck = ReturnType<typeof useOrderCheck>;
