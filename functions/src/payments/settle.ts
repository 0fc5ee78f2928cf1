import {bookingOfPayment, nextCall} from '../../../domain/lifecycle/gateway';
import {idSchema} from '../../../domain/model/basics';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import {followUp} from '../bookings/timers';
import type {Context, TaskHandler} from '../core/context';
import {logFailure} from '../core/log';
import type {WebhookHeaders} from '../core/ports';
import {read} from '../core/store';
import {askGateway, gatewayOf, recordAnswer} from './gateway';

/** The task that stands for as long as a payment is waiting on the gateway. */
export const settlePayment: TaskHandler<'gateway'> = async (context, {paymentId}) => {
  const payment = await read(context, paths.payment(paymentId));
  if (!payment) return;
  if (nextCall(payment)) {
    const answer = await askGateway(context, payment).catch(error => {
      logFailure('The gateway did not answer', {booking: payment.bookingCode}, error);
      // Silence is recorded too: enough of it puts the payment before staff.
      return {paymentId, report: null};
    });
    await followUp(context, await recordAnswer(context, answer));
  }
  return 'standing';
};

export async function takeWebhook(context: Context, body: Buffer, headers: WebhookHeaders) {
  const report = (await gatewayOf(context).readWebhook(body, headers)) ?? refuse('notAllowed');
  const {paymentId} = report;
  if (!idSchema.safeParse(paymentId).success || !bookingOfPayment(paymentId)) refuse('notFound');
  await followUp(context, await recordAnswer(context, {paymentId, report}));
}
