/** The customer's changes of plan: another time, another pro, or a word with staff. */
import {answersFrom, recordAnswers} from '../answers';
import {isFree, obstaclesOf, servesCategory} from '../matching';
import type {Booking} from '../model/booking';
import {notify} from '../notify';
import {caseId, openCase} from '../operations';
import {paths} from '../paths';
import {ASSIGNED_PAYMENT_LIFE, MAX_CHANGES_PER_BOOKING, MAX_HELP_LENGTH} from '../policy';
import {refuse} from '../refusal';
import {spanOf} from '../slots';
import {addToTimeline, type Change, type Events} from './events';
import {holdTime} from './holds';
import {attemptPayment, releaseMoney} from './money';
import {jobIn, payThenMatch} from './rounds';
import {chosenTerms, freshTerms, type Terms} from './terms';

const categoryOf = ({booking, records}: Change) =>
  records.get(paths.category(booking.service.categoryId));

/** An answer can rule out a time, as a patch test not yet done does. */
function takeTerms(change: Change, terms: Terms): void {
  const {booking, records, now} = change;
  if (terms.scheduledAt !== booking.scheduledAt) {
    const answers = answersFrom([
      ...records.get(paths.visit(booking.id)).answers,
      ...(records.find(paths.health(booking.id))?.answers ?? []),
    ]);
    recordAnswers(categoryOf(change), terms.service, answers, terms.scheduledAt - now);
  }
  Object.assign(booking, terms);
}

/** Refuses a Book Again, before any money moves, unless its pro could be offered it now. */
export function checkAskedFor(change: Change): void {
  const {askedFor} = change.booking;
  if (!askedFor) return;
  const pro = change.records.find(paths.provider(askedFor.id)) ?? refuse('proUnavailable');
  const obstacles = obstaclesOf(pro, jobIn(change));
  const onlyTheTime = obstacles.every(obstacle => obstacle === 'clash' || obstacle === 'offHours');
  if (obstacles.length > 0) refuse(onlyTheTime ? 'proBusy' : 'proUnavailable');
}

export function choose(change: Change, choice: Events['choose']): void {
  const {booking, now} = change;
  const terms = chosenTerms(categoryOf(change), booking, choice, now);
  if (terms.total !== choice.total) refuse('totalChanged', {total: terms.total});
  if (terms.total !== booking.total) releaseMoney(change);
  takeTerms(change, terms);

  if (choice.pro === 'any') {
    booking.askedFor = null;
  } else {
    const {id} = booking.askedFor ?? refuse('movedOn');
    // Asking for them again sets their withdrawal aside; they are still free to decline.
    booking.withdrawals = booking.withdrawals.filter(({providerId}) => providerId !== id);
    checkAskedFor(change);
  }
  addToTimeline(change, 'chosen');
  payThenMatch(change);
  attemptPayment(change, choice);
}

/** When staff assigned a booking whose payment had been released. */
function dueSince({timeline}: Booking): number {
  const released = timeline.findLastIndex(({type}) => type === 'unmatched');
  return timeline.slice(released).find(({type}) => type === 'assigned')?.at ?? refuse('movedOn');
}

export function reschedule(change: Change, {scheduledAt}: Events['reschedule']): void {
  const {booking, records, now} = change;
  const pro = records.get(paths.provider(booking.providerId ?? refuse('movedOn')));
  const terms = freshTerms(categoryOf(change), {...booking, scheduledAt}, now);
  if (terms.surcharge !== booking.surcharge) refuse('otherPrice');
  if (!servesCategory(pro, booking)) refuse('proUnavailable');
  if (!isFree(pro, spanOf(scheduledAt, booking.service), booking.id)) refuse('proBusy');

  takeTerms(change, terms);
  holdTime(change, pro);
  booking.status = 'assigned';
  booking.arrivedAt = null;
  booking.remindedAt = now;
  if (booking.due)
    booking.due.deadline = Math.min(dueSince(booking) + ASSIGNED_PAYMENT_LIFE, scheduledAt);
  addToTimeline(change, 'rescheduled');
  notify(records, pro.id, 'jobMoved', booking);
}

/** A booking has one such request, and asking again while it waits adds to it. */
export function askToCancel({booking, records, actor}: Change, request: Events['askToCancel']) {
  const earlier = records.find(paths.case(caseId(booking, 'lateCancellation')));
  if (!earlier?.open) {
    openCase(records, booking, 'lateCancellation', {raisedBy: actor.id, message: request.message});
  } else if (!earlier.message?.endsWith(request.message)) {
    earlier.message = `${earlier.message}

${request.message}`;
    if (earlier.message.length > MAX_CHANGES_PER_BOOKING * MAX_HELP_LENGTH)
      refuse('tooManyAttempts');
  }
}

export const helpCaseId = (bookingId: string, requestId: string): string =>
  `${bookingId}_help_${requestId}`;

export function askForHelp({booking, records, actor}: Change, request: Events['askForHelp']): void {
  const id = helpCaseId(booking.id, request.requestId);
  if (records.find(paths.case(id))) return;
  openCase(records, booking, 'help', {id, raisedBy: actor.id, message: request.message});
}
