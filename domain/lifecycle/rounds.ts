/** Finding a pro: rounds of offers, one at a time, and what follows when they come to nothing. */
import {isPreference, isQualified, jobOf, kmFromHome, obstaclesOf, type Job} from '../matching';
import type {Booking} from '../model/booking';
import type {DeclineReason} from '../model/offer';
import type {Provider} from '../model/provider';
import {notify} from '../notify';
import {paths} from '../paths';
import * as policy from '../policy';
import {payoutRange} from '../pricing';
import {refuse} from '../refusal';
import {addToTimeline, type Change, type Events} from './events';
import {
  closeOffer,
  earlierVisitsOf,
  endSearch,
  giveJob,
  holdTime,
  openOfferOf,
  renewDoorCode,
  takeJobBack,
} from './holds';
import {makeDue, releaseMoney} from './money';
import {isShutOut} from './troubles';

type Round = NonNullable<Booking['round']>;
type ChoiceReason = NonNullable<Booking['choice']>['reason'];

export function jobIn({booking, records}: Change): Job {
  const {address} = records.get(paths.visit(booking.id));
  return jobOf(booking, address, records.get(paths.customer(booking.customerId)));
}

const within = ({booking, now}: Change, span: number) => Math.min(now + span, booking.scheduledAt);

export function openRound(change: Change): void {
  const {booking, now} = change;
  const endsAt = within(change, policy.ROUND_LIFE);
  booking.status = 'matching';
  booking.choice = null;
  booking.round = {endsAt, nextTryAt: now, offeredTo: [], offer: null};
}

/** Matching starts at once if nothing is left to pay, and otherwise when the payment arrives. */
export function payThenMatch(change: Change): void {
  makeDue(change, change.now + policy.PAYMENT_LIFE);
  if (!change.booking.due) return openRound(change);
  change.booking.status = 'requested';
  change.booking.choice = null;
}

function askCustomer(change: Change, reason: ChoiceReason): void {
  const {booking, records} = change;
  endSearch(change);
  booking.status = 'matching';
  booking.choice = {reason, deadline: change.now + policy.CHOICE_LIFE};
  notify(records, booking.customerId, 'choiceNeeded', booking);
}

export function leaveUnmatched(change: Change): void {
  const {booking, records} = change;
  endSearch(change);
  releaseMoney(change);
  booking.status = 'unmatched';
  addToTimeline(change, 'unmatched');
  // Past its start it is cancelled at once, and that is the only news.
  if (change.now >= booking.scheduledAt) return;
  notify(records, booking.customerId, 'unmatched', booking);
  records.owe({kind: 'unmatchedAlert', bookingId: booking.id});
}

function makeOffer(change: Change, round: Round, pro: Provider): void {
  const {booking, records, now} = change;
  const {address, answers} = records.get(paths.visit(booking.id));
  const {service, locality, scheduledAt, sameDay, returnBy} = booking;
  const km = kmFromHome(pro, address);

  round.offeredTo.push(pro.id);
  round.offer = {
    id: records.newId(),
    providerId: pro.id,
    expiresAt: Math.min(now + policy.OFFER_LIFE, round.endsAt),
  };
  pro.offers.push({
    ...round.offer,
    ...{service, locality, scheduledAt, sameDay, returnBy},
    ...payoutRange(booking),
    bookingId: booking.id,
    status: 'offered',
    createdAt: now,
    earlierVisits: earlierVisitsOf(change, pro),
    distanceKm: km === null ? null : Math.max(1, Math.round(km)),
    askedFor: booking.askedFor !== null,
    notes: answers.flatMap(({onOffer}) => onOffer),
  });
  pro.offers.sort((a, b) => a.expiresAt - b.expiresAt);
  holdTime(change, pro);
  addToTimeline(change, 'offered');
  notify(records, pro.id, 'offer', booking);
}

export function match(change: Change, {providerId}: Events['match']): void {
  const {booking, records, now} = change;
  const round = booking.round ?? refuse('movedOn');
  if (providerId) {
    // The search ran outside this transaction, so the pro may have been taken since.
    const pro = records.find(paths.provider(providerId));
    const fits = pro && obstaclesOf(pro, jobIn(change)).length === 0;
    if (!fits || round.offeredTo.includes(pro.id)) refuse('proUnavailable');
    makeOffer(change, round, pro);
  } else if (booking.askedFor) {
    askCustomer(change, 'unavailable');
  } else {
    round.nextTryAt = now + policy.MATCH_RETRY;
  }
}

function liveOffer(change: Change, offerId: string) {
  const {pro, offer} = openOfferOf(change);
  return offer.id === offerId && change.now < offer.expiresAt
    ? {pro, offer}
    : refuse('offerExpired');
}

export function accept(change: Change, {offerId}: Events['accept']): void {
  const {pro, offer} = liveOffer(change, offerId);
  if (!isQualified(pro, change.booking)) refuse('proIneligible');
  closeOffer(change, 'accepted');
  addToTimeline(change, 'accepted');
  giveJob(change, pro, offer.earlierVisits);
}

export function offerFailed(
  change: Change,
  how: 'declined' | 'expired',
  reason: DeclineReason | null = null,
): void {
  const {askedFor, round} = change.booking;
  closeOffer(change, how, reason);
  addToTimeline(change, how === 'declined' ? 'offerDeclined' : 'offerExpired');
  if (askedFor) askCustomer(change, how);
  else if (round && round.offeredTo.length < policy.OFFERS_PER_ROUND) round.nextTryAt = change.now;
  else leaveUnmatched(change);
}

export function decline(change: Change, {offerId, reason}: Events['decline']): void {
  liveOffer(change, offerId);
  offerFailed(change, 'declined', reason);
}

/** An offer that its pro could no longer accept moves on at once. */
export function proChanged(change: Change): void {
  const {booking} = change;
  if (booking.round?.offer && !isQualified(openOfferOf(change).pro, booking)) {
    offerFailed(change, 'expired');
  }
  if (isShutOut(change) && !booking.proShutOut) renewDoorCode(change);
}

export function withdraw(change: Change, {reason}: Events['withdraw']): void {
  const {booking, records, actor, now} = change;
  const withdrawal = {providerId: actor.id, at: now};
  booking.withdrawals.push(withdrawal);
  records.put(paths.withdrawal(booking.id, records.newId()), {...withdrawal, reason});
  takeJobBack(change, actor.id);
  addToTimeline(change, 'withdrawn');

  // Only staff assign without payment, so an unpaid booking goes back to them.
  if (booking.due) return leaveUnmatched(change);
  if (booking.askedFor || booking.scheduledAt - now < policy.LATE_WITHDRAWAL) {
    return askCustomer(change, 'withdrew');
  }
  openRound(change);
  notify(records, booking.customerId, 'proWithdrew', booking);
}

export function assign(change: Change, {providerId}: Events['assign']): void {
  const {booking, records, now} = change;
  const pro = records.get(paths.provider(providerId));
  const obstacles = obstaclesOf(pro, jobIn(change)).filter(obstacle => !isPreference(obstacle));
  if (obstacles.length > 0) refuse(obstacles.includes('clash') ? 'proBusy' : 'proIneligible');
  const wasReleased = booking.status === 'unmatched';
  if (wasReleased && now >= booking.scheduledAt) refuse('slotPast');

  if (booking.providerId) {
    notify(records, booking.providerId, 'jobTakenAway', booking);
    takeJobBack(change, booking.providerId);
  }
  addToTimeline(change, 'assigned');
  giveJob(change, pro, earlierVisitsOf(change, pro));
  notify(records, pro.id, 'jobAssigned', booking);

  if (!wasReleased) return;
  makeDue(change, within(change, policy.ASSIGNED_PAYMENT_LIFE));
  if (booking.due) notify(records, booking.customerId, 'paymentDue', booking, booking.due.amount);
}
