import {useSyncExternalStore} from 'react';
import type {Input} from '../../domain/api';
import {Refusal} from '../../domain/refusal';
import {SECOND} from '../../domain/time';
import {call} from '../services/api';
import {serverNow} from '../services/clock';
import {useOfferDesk} from '../store/pro';
import {useAction} from './useAction';
import {mapLoading} from './useLive';
import {useOwnProvider} from './usePro';
import {useWords} from './useWords';

function eachSecond(check: () => void) {
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
}
const never = () => () => {};

/** Open offers, the most urgent first. One that runs out goes at once, ahead of the server's timer. */
export function useOffers() {
  const offers = mapLoading(useOwnProvider(), pro => pro.offers);
  const expired = useSyncExternalStore(
    offers.data?.length ? eachSecond : never,
    () => offers.data?.filter(({expiresAt}) => expiresAt <= serverNow()).length,
  );
  return mapLoading(offers, all => all.slice(expired));
}

/** A refusal goes to the offer desk, since the offer's own card may no longer be there to show it. */
export function useAccept(onWon: () => void) {
  const {t, explain} = useWords();
  return useAction((offer: Input<'bookings', 'accept'>) =>
    call('bookings', 'accept', offer).then(onWon, (error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      // The usual words for this one are addressed to staff.
      const lostBecause =
        error.code === 'proIneligible' ? t('pro.offer.ineligible') : explain(error);
      useOfferDesk.setState({lostBecause});
    }),
  );
}
