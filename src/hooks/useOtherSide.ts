import type {Booking} from '../../domain/model/booking';
import {HOUR, SECOND} from '../../domain/time';
import {ringingFeed} from '../services/calls';
import {serverNow} from '../services/clock';
import {placeCall, useCalls, type OtherSide} from '../store/call';
import {useLive} from './useLive';
import {useNow} from './useNow';
import {useUser} from './useUser';
import {useWords} from './useWords';

/** The other side of a booking, and the way to ring them. */
export function useOtherSide(booking: Booking): OtherSide & {ring: () => void} {
  const {t} = useWords();
  const uid = useUser().id;
  const isCustomer = uid === booking.customerId;
  const other = {
    bookingId: booking.id,
    name: isCustomer
      ? booking.providerName || t('common.formerUser')
      : booking.customerName || t('chat.pastCustomer'),
    proId: isCustomer ? booking.providerId : null,
  };
  return {...other, ring: () => placeCall(uid, other)};
}

export interface Ring {
  callId: string;
  other: OtherSide;
}

/** Who is ringing this user. It stops on time even if the caller's app has died. */
export function useRing(): Ring | null {
  const [call] = useLive(ringingFeed(useUser().id)).data ?? [];
  const silencedId = useCalls(calls => calls.silencedId);
  useNow(call ? SECOND : HOUR);
  if (!call || call.id === silencedId || serverNow() >= call.dueAt) return null;
  const {id: callId, bookingId, callerId, callerName: name, providerId} = call;
  return {callId, other: {bookingId, name, proId: callerId === providerId ? providerId : null}};
}
