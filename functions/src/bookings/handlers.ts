import type {bookingActions} from '../../../domain/api/bookings';
import type {Attempt, BookingEvent, Events, EventType} from '../../../domain/lifecycle/events';
import {paths} from '../../../domain/paths';
import {HELP_RATE} from '../../../domain/policy';
import {refuse} from '../../../domain/refusal';
import type {Handlers, UserContext} from '../core/context';
import {read} from '../core/store';
import {throttle} from '../core/throttle';
import {proTimes, takenSlots} from '../matching/times';
import {checkAttempts, gatewayOf, openCheckout} from '../payments/gateway';
import {submit} from './submit';
import {changeBooking, followUp} from './timers';

type Request<T extends EventType> = Events[T] & {bookingId: string};

const send = <T extends EventType>(context: UserContext, type: T, input: Request<T>) =>
  changeBooking(context, input.bookingId, context.user, {...input, type} as BookingEvent);

/** The handler of an action that is just its event. */
export const event =
  <T extends EventType>(type: T) =>
  async (context: UserContext, input: Request<T>): Promise<void> => {
    await send(context, type, input);
  };

const eventThenCheckout =
  <T extends 'pay' | 'choose' | 'approveQuote'>(type: T) =>
  async (context: UserContext, input: Request<T> & Attempt & {returnTo: 'web' | 'app'}) => {
    gatewayOf(context);
    return {checkoutUrl: await openCheckout(context, await send(context, type, input), input)};
  };

const requestToStaff =
  (type: 'askForHelp' | 'askToCancel') =>
  async (context: UserContext, input: Request<typeof type>) => {
    await throttle(context, 'help', context.user.id, HELP_RATE);
    await send(context, type, input);
  };

export const bookingHandlers: Handlers<typeof bookingActions> = {
  takenSlots,
  proTimes,
  submit,
  pay: eventThenCheckout('pay'),
  choose: eventThenCheckout('choose'),
  approveQuote: eventThenCheckout('approveQuote'),
  async checkPayment(context, {bookingId}) {
    const booking = await read(context, paths.booking(bookingId));
    if (booking?.customerId !== context.user.id) refuse('notFound');
    await followUp(context, await checkAttempts(context, booking));
  },
  reschedule: event('reschedule'),
  cancel: event('cancel'),
  askToCancel: requestToStaff('askToCancel'),
  askForHelp: requestToStaff('askForHelp'),
  rejectQuote: event('rejectQuote'),
  accept: event('accept'),
  decline: event('decline'),
  step: (context, input) => event(input.step)(context, input),
  quote: event('quote'),
  withdraw: event('withdraw'),
};
