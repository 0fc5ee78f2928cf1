/** How a booking begins. */
import {recordAnswers} from '../answers';
import type {Input} from '../api';
import {newBookingCode, newDoorCode} from '../codes';
import type {Booking} from '../model/booking';
import type {Discount} from '../model/customer';
import type {User} from '../model/user';
import {publicName} from '../names';
import {paths} from '../paths';
import {DEFAULT_COMMISSION_PERCENT, MAX_OPEN_BOOKINGS, SUBMIT_RATE} from '../policy';
import {nextDiscount, serviceFrom} from '../pricing';
import {admit} from '../rateLimit';
import type {Records} from '../records';
import {refuse} from '../refusal';
import {isServed} from '../serviceArea';
import {withConsequences} from './apply';
import {checkAskedFor} from './changes';
import {attemptPayment} from './money';
import {payThenMatch} from './rounds';
import {freshTerms} from './terms';

type Order = Input<'bookings', 'submit'>;

const blankState = (now: number) =>
  ({
    status: 'requested',
    open: true,
    providerId: null,
    providerName: null,
    earlierVisits: 0,
    due: null,
    choice: null,
    quote: null,
    arrivedAt: null,
    outForDeliveryAt: null,
    cancellation: null,
    chatOpen: false,
    proShutOut: false,
    timeline: [{type: 'booked', at: now}],
    createdAt: now,
    completedAt: null,
    sanitisedAfter: false,
    ratedAt: null,
    round: null,
    withdrawals: [],
    paymentIds: [],
    captureBy: null,
    remindedAt: now,
    troubles: [],
    requestIds: [],
    dueAt: null,
  }) satisfies Partial<Booking>;

/** What Book Again takes from its source, which must be this customer's own completed booking. */
function sourceOf(records: Records, user: User, {rebookOf, categoryId, variantId}: Order) {
  if (!rebookOf) return null;
  const source = records.find(paths.booking(rebookOf));
  if (source?.customerId !== user.id) refuse('notFound');
  const {status, service, providerId, providerName} = source;
  const sameService = service.categoryId === categoryId && service.variantId === variantId;
  if (status !== 'completed' || !providerId || !sameService) refuse('cannotRebook');
  return {service, pro: {id: providerId, name: providerName ?? ''}};
}

export function submitBooking(
  records: Records,
  {id, user, discounts}: {id: string; user: User; discounts: Discount[]},
  order: Order,
): Booking {
  const {now} = records;
  const {address, notes, scheduledAt, sameDay} = order;
  const customer = records.get(paths.customer(user.id));
  if (customer.openBookingIds.length >= MAX_OPEN_BOOKINGS) {
    refuse('tooManyOpen', {max: MAX_OPEN_BOOKINGS});
  }
  customer.recentSubmits = admit(customer.recentSubmits, SUBMIT_RATE, now);

  const category = records.find(paths.category(order.categoryId)) ?? refuse('variantRetired');
  const source = sourceOf(records, user, order);
  const service = serviceFrom(category, order, source?.service);
  if (!isServed(address)) refuse('outsideArea');

  const discount = nextDiscount(discounts);
  const pricing = {
    appliedDiscount: discount && {id: discount.id, kind: discount.kind, amount: discount.amount},
    commissionPercent:
      records.find(paths.settings())?.commissionPercent ?? DEFAULT_COMMISSION_PERCENT,
  };
  const terms = freshTerms(category, {service, scheduledAt, sameDay, ...pricing}, now);
  const answers = recordAnswers(category, service, order.answers, scheduledAt - now);
  if (terms.total !== order.total) refuse('totalChanged', {total: terms.total});

  const booking = records.put(paths.booking(id), {
    id,
    code: newBookingCode(records.random),
    customerId: user.id,
    customerName: publicName(user.name),
    formerProIds: [],
    locality: {city: address.city, area: address.area},
    gender: answers.gender,
    rebookOf: order.rebookOf,
    askedFor: source?.pro ?? null,
    method: order.method,
    referrerId: customer.completedCount === 0 ? customer.referrerId : null,
    ...pricing,
    ...terms,
    ...blankState(now),
  });

  const photos = order.photos.map(data => ({id: records.newId(), data}));
  photos.forEach(photo => records.put(paths.requestPhoto(id, photo.id), photo));
  records.put(paths.visit(id), {
    address,
    notes,
    answers: answers.general,
    photoIds: photos.map(photo => photo.id),
    doorCode: newDoorCode(records.random),
  });
  if (answers.health.length > 0) records.put(paths.health(id), {answers: answers.health});

  customer.hasBooked = true;
  customer.openBookingIds.push(id);
  if (discount) records.patch(paths.discount(discount.id), {status: 'used', usedOnBookingId: id});

  const change = {booking, records, actor: user, now};
  checkAskedFor(change);
  withConsequences(change, () => {
    payThenMatch(change);
    attemptPayment(change, order);
  });
  return booking;
}
