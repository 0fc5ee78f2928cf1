import {canBeAsked} from '../../../../domain/matching';
import type {Booking, Service} from '../../../../domain/model/booking';
import {firstName} from '../../../../domain/names';
import {priceOf} from '../../../../domain/pricing';
import type {RebookTerms} from '../../../hooks/useRebookTerms';
import {useWords} from '../../../hooks/useWords';

/** A Book Again in a few words, for wherever it is offered. */
export function useRebookWords(source: Booking, terms: RebookTerms | undefined) {
  const {t, when, priceRange} = useWords();
  const name = source.providerName || t('status.yourPro');
  const first = firstName(source.providerName ?? '') || name;
  const offered = terms?.standing === 'retired' ? undefined : terms;
  const priceText = (service: Service) => {
    const {total} = priceOf(service, {sameDay: false});
    return service.pricingType === 'fixed'
      ? priceRange(total, total)
      : priceRange(service.priceMin, service.priceMax);
  };
  function availability() {
    if (!terms) return t('rebook.lastVisit', {day: when.day(source.day)});
    const {standing} = terms;
    return standing !== 'retired' && canBeAsked(standing)
      ? t('rebook.isFree', {name: first})
      : t(`rebook.cannot.${standing}`, {name: first});
  }

  return {
    name,
    first,
    priceText,
    price: priceText(offered?.service ?? source.service),
    availability: availability(),
    nextFree: offered?.suggested ? when.dayAndTime(offered.suggested, offered.now) : null,
  };
}
