/** Calls to the payment gateway. Each answer goes into the lifecycle as an event. */
import {SERVER, type Attempt, type Events} from '../../../domain/lifecycle/events';
import {bookingOfPayment, nextCall, paymentIdOf} from '../../../domain/lifecycle/gateway';
import {APP_SCHEME, bookingPath} from '../../../domain/links';
import type {Booking} from '../../../domain/model/booking';
import type {GatewayReport, Payment} from '../../../domain/model/payment';
import {paths} from '../../../domain/paths';
import {PAYMENT_LIFE} from '../../../domain/policy';
import {refuse} from '../../../domain/refusal';
import {commitEvent} from '../bookings/lifecycle';
import type {Context} from '../core/context';
import {logFailure} from '../core/log';
import {GatewayRefusal, type PaymentService} from '../core/ports';
import {read, readAll} from '../core/store';

type Answer = Events['gatewayAnswered'];

export const gatewayOf = ({ports}: Context): PaymentService => ports.payments ?? refuse('notSetUp');

export const recordAnswer = (context: Context, answer: Answer): Promise<Booking> =>
  commitEvent(
    context,
    bookingOfPayment(answer.paymentId),
    SERVER,
    {type: 'gatewayAnswered', ...answer},
    [paths.payment(answer.paymentId)],
  );

/** The page for a request's attempt, or null unless that attempt can pay what is now due. */
export async function openCheckout(
  context: Context,
  booking: Booking,
  request: Attempt & {returnTo: 'web' | 'app'},
  justMade?: Payment,
): Promise<string | null> {
  const paymentId = paymentIdOf(booking.id, request.requestId);
  // A repeated request can name an attempt that is over, and whose page nothing would watch.
  const payment = booking.due && (justMade ?? (await read(context, paths.payment(paymentId))));
  if (payment?.status !== 'pending' || payment.dueId !== booking.due?.id) return null;
  if (payment.method !== request.method) return null;
  const home = (request.returnTo === 'web' && context.ports.webUrl) || APP_SCHEME;
  try {
    const {url} = await gatewayOf(context).createCheckout({
      paymentId,
      amount: payment.amount,
      method: payment.method,
      description: `${booking.code} · ${booking.service.name.en}`,
      returnUrl: home + bookingPath(booking.id),
    });
    return url;
  } catch (error) {
    logFailure('A payment page could not be opened', {booking: booking.code}, error);
    return refuse('gatewayDown');
  }
}

async function lookUp(context: Context, payment: Payment): Promise<GatewayReport | null> {
  const {id: paymentId, amount, createdAt} = payment;
  const report = await gatewayOf(context).lookUp(paymentId);
  // A page that still doesn't exist was never made, and so can never be paid.
  if (report || context.now < createdAt + PAYMENT_LIFE) return report;
  return {paymentId, amount, providerRef: '', state: 'declined', paidAt: null, refunds: {}};
}

/** Makes the call that a payment is waiting on. Throws if the outcome is unknown. */
export async function askGateway(context: Context, payment: Payment): Promise<Answer> {
  const paymentId = payment.id;
  const call = nextCall(payment);
  if (!call || call.type === 'lookUp') return {paymentId, report: await lookUp(context, payment)};
  const {type, key, amount} = call;
  try {
    return {paymentId, report: await gatewayOf(context)[type]({paymentId, key, amount})};
  } catch (error) {
    if (!(error instanceof GatewayRefusal)) throw error;
    return {paymentId, report: await lookUp(context, payment), refusedKey: key};
  }
}

/** Asks about each attempt that is still open, and returns the booking as that leaves it. */
export async function lookUpAttempts(context: Context, booking: Booking): Promise<Booking> {
  const all = booking.paymentIds.map(paths.payment);
  const records = await readAll(context, ...all);
  let latest = booking;
  for (const payment of all.map(path => records.get(path))) {
    if (payment.status !== 'pending') continue;
    const answer = await askGateway(context, payment);
    if (answer.report && answer.report.state !== 'open')
      latest = await recordAnswer(context, answer);
  }
  return latest;
}

/** For the customer who has come back from a payment page. */
export async function checkAttempts(context: Context, booking: Booking): Promise<Booking> {
  gatewayOf(context);
  return lookUpAttempts(context, booking).catch(error => {
    logFailure('A payment could not be checked', {booking: booking.code}, error);
    return refuse('gatewayDown');
  });
}
