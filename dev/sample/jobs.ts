/** Takes bookings through the real handlers, as their customers and pros would. */
import {randomUUID} from 'node:crypto';
import {isRequired, questionsFor} from '../../domain/answers';
import type {Input} from '../../domain/api';
import type {ProStep} from '../../domain/api/bookings';
import type {Booking} from '../../domain/model/booking';
import type {Discount} from '../../domain/model/customer';
import type {PaymentMethod} from '../../domain/model/payment';
import {paths, type Path} from '../../domain/paths';
import {nextDiscount, priceOf, serviceFrom} from '../../domain/pricing';
import {refuse} from '../../domain/refusal';
import {isSameDay} from '../../domain/slots';
import {addDays, dayOf, HOUR, startOf} from '../../domain/time';
import {list, read} from '../../functions/src/core/store';
import type {Server} from '../../functions/src/server';
import type {Gateway} from '../standIns/gateway';
import {actAs, HOME, type Person} from './people';

export type Order = Input<'bookings', 'submit'>;

export const attempt = (method: PaymentMethod = 'gcash') =>
  ({requestId: randomUUID(), method, returnTo: 'web'}) as const;

export function jobsOn(server: Server, gateway: Gateway, setClock: (at: number) => unknown) {
  const find = async <T>(path: Path<T>) => read(await server.context(), path);
  const get = async <T>(path: Path<T>) => (await find(path)) ?? refuse('notFound');
  const booking = (id: string) => get(paths.booking(id));

  /** A whole order, with the total that Review would show: by default cleaning, tomorrow at 10. */
  async function order(customer: Person, wishes: Partial<Order> = {}): Promise<Order> {
    const {db, now} = await server.context();
    const {variantId = 'cleaning-regular-1br', rebookOf = null} = wishes;
    const category = await get(paths.category(wishes.categoryId ?? variantId.split('-', 1).join()));
    const required = questionsFor(category, variantId).filter(isRequired);
    const draft = {
      ...{categoryId: category.id, variantId, addOnIds: [], rebookOf, sameDay: false},
      ...{address: HOME, notes: '', photos: [], ...attempt()},
      scheduledAt: startOf(addDays(dayOf(now), 1)) + 10 * HOUR,
      ...wishes,
      answers: {
        ...Object.fromEntries(
          required.map(({id, options}) => [id, options.slice(0, 1).map(o => o.id)]),
        ),
        ...wishes.answers,
      },
    };
    if (wishes.total !== undefined) return {...draft, total: wishes.total};

    const service = serviceFrom(
      category,
      draft,
      rebookOf ? (await booking(rebookOf)).service : undefined,
    );
    const discounts = await list<Discount>(
      db.collection('discounts').where('userId', '==', customer.id),
    );
    const sameDay = isSameDay(category, service, draft, now);
    return {...draft, total: priceOf(service, {sameDay, discount: nextDiscount(discounts)}).total};
  }

  const submit = async (customer: Person, wishes?: Partial<Order>) =>
    customer.call('bookings', 'submit', await order(customer, wishes));

  async function checkOut(
    {checkoutUrl}: {checkoutUrl: string | null},
    decision: 'pay' | 'decline' = 'pay',
  ) {
    if (checkoutUrl) await gateway.decide(checkoutUrl.split('/').pop() ?? '', decision);
  }

  /** Submits and pays. */
  async function book(customer: Person, wishes?: Partial<Order>): Promise<string> {
    const submitted = await submit(customer, wishes);
    await checkOut(submitted);
    return submitted.bookingId;
  }

  async function openOffer(bookingId: string) {
    const offer = (await booking(bookingId)).round?.offer ?? refuse('offerExpired');
    return {pro: actAs(server, offer.providerId), ids: {bookingId, offerId: offer.id}};
  }

  async function accept(bookingId: string): Promise<string> {
    const {pro, ids} = await openOffer(bookingId);
    await pro.call('bookings', 'accept', ids);
    return bookingId;
  }

  async function decline(bookingId: string): Promise<void> {
    const {pro, ids} = await openOffer(bookingId);
    await pro.call('bookings', 'decline', {...ids, reason: 'tooFar'});
  }

  const proOf = ({providerId}: Booking) => actAs(server, providerId ?? refuse('movedOn'));

  /** Moves the clock up to the job's start, if it is not there yet, and takes the pro's steps. */
  async function steps(bookingId: string, ...all: ProStep[]): Promise<void> {
    const job = await booking(bookingId);
    if ((await server.context()).now < job.scheduledAt) await setClock(job.scheduledAt);
    for (const step of all) await proOf(job).call('bookings', 'step', {bookingId, step});
  }

  /** Takes an assigned job of any kind to Completed. */
  async function finish(bookingId: string, finalPrice = 2500_00): Promise<string> {
    await steps(bookingId, 'setOff', 'arrive', 'start');
    const job = await booking(bookingId);
    if (job.service.pricingType === 'estimate') {
      const quote = {bookingId, amount: finalPrice};
      await proOf(job).call('bookings', 'quote', {
        ...quote,
        reason: 'New fan capacitor, and labour.',
      });
      const approval = {...quote, ...attempt(job.method)};
      await checkOut(
        await actAs(server, job.customerId).call('bookings', 'approveQuote', approval),
      );
    }
    await steps(bookingId, ...(job.returnBy ? (['deliver'] as const) : []), 'complete');
    return bookingId;
  }

  const assigned = async (customer: Person, wishes?: Partial<Order>) =>
    accept(await book(customer, wishes));
  const completed = async (customer: Person, wishes?: Partial<Order>) =>
    finish(await assigned(customer, wishes));

  return {
    ...{find, get, booking, order, submit, checkOut, book, openOffer},
    ...{accept, decline, steps, finish, assigned, completed},
  };
}
