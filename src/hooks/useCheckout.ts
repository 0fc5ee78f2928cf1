import {CommonActions, StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {Input} from '../../domain/api';
import type {Booking} from '../../domain/model/booking';
import {platform} from '../platform/current';
import {call} from '../services/api';
import {lastMethod} from '../store/drafts';
import {useCall, useRequestId, type Action} from './useAction';

type Order = Omit<Input<'bookings', 'submit'>, 'returnTo'>;

/** Submits a booking, shows it, and opens its payment page. */
export function useSubmit(onBooked: () => void): Action<[Order]> {
  const navigation = useNavigation();
  const submit = useCall('bookings', 'submit', async ({bookingId, checkoutUrl}) => {
    navigation.dispatch(StackActions.push('Booking', {bookingId}));
    onBooked();
    if (checkoutUrl) await platform().openCheckout(checkoutUrl);
    // Back from the booking leads to the tabs, and not through the forms that made it.
    (navigation.getParent() ?? navigation).dispatch(state => {
      const routes = state.routes.filter((_, index) => index === 0 || index === state.index);
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  });
  return {
    ...submit,
    run(order) {
      lastMethod.update(() => order.method);
      return submit.run({...order, returnTo: platform().returnTo});
    },
  };
}

type Paying = 'pay' | 'choose' | 'approveQuote';
type Requests = {[A in Paying]: Omit<Input<'bookings', A>, 'requestId' | 'returnTo'>};

/** An action on a booking that can end on the payment page. */
export function usePaying<A extends Paying>(action: A): Action<[Requests[A]]> {
  const [requestId, renew] = useRequestId();
  const paying = useCall<'bookings', Paying>('bookings', action, async ({checkoutUrl}) => {
    renew();
    if (checkoutUrl) await platform().openCheckout(checkoutUrl);
  });
  return {
    ...paying,
    run(request: Requests[Paying]) {
      // Another method is another attempt, even after a try that got no answer.
      const ids = {requestId: `${requestId}-${request.method}`, returnTo: platform().returnTo};
      return paying.run({...request, ...ids});
    },
  };
}

/** Coming back from the payment page proves nothing, so the server is asked to ask the gateway. */
export function usePaymentCheck({id: bookingId, due}: Booking): void {
  const waiting = due !== null;
  useEffect(() => {
    if (!waiting) return;
    // If this fails, the webhook or the sweep still finds the payment.
    const check = () => void call('bookings', 'checkPayment', {bookingId}).catch(() => {});
    check();
    const foreground = AppState.addEventListener('change', state => state === 'active' && check());
    return () => foreground.remove();
  }, [bookingId, waiting]);
}
