/** A marketplace in which every action has something to act on, on Monday at 09:30. */
import {CALL_RENEWAL} from '../../../domain/model/call';
import {chatPaths} from '../../../domain/model/chat';
import {at} from '../../support/world';

/** Each is also that person's id. The newcomer has signed in, and has no account yet. */
export const CUSTOMERS = ['owner', 'otherCustomer'];
export const PROS = ['offeredPro', 'assignedPro', 'replacedPro'];
export const ACCOUNTS = [...CUSTOMERS, ...PROS, 'staff'];
export const CALLERS = ['signedOut', 'newcomer', ...ACCOUNTS];

export const newEmail = id => ({kind: 'email', value: `${id}@new.example`});

async function addPeople(world) {
  const {auth} = await world.server.context();
  await auth.createUser({uid: 'newcomer', email: 'newcomer@ginhawa.example'});
  for (const id of [...CUSTOMERS, 'bystander']) await world.customer(id);
  for (const id of ['staff', 'colleague']) await world.staff(id);
  // Offers go to them in this order.
  await world.pro('replacedPro', {rating: [5, 30]});
  await world.pro('offeredPro', {rating: [5, 20]});
  await world.pro('assignedPro', {rating: [5, 10]});
  await world.pro('sparePro', {available: false});
  await world.pro('applicant', {verified: false});
}

async function addBookings(world) {
  const [owner, staff, pro] = ['owner', 'staff', 'assignedPro'].map(world.as);
  async function offered(time, wishes = {}) {
    const bookingId = await world.assigned(owner, {scheduledAt: at(time), ...wishes});
    await world.as('replacedPro').call('bookings', 'withdraw', {bookingId, reason: 'Unwell'});
    return bookingId;
  }
  async function assign(bookingId, providerId = 'assignedPro') {
    await staff.call('staff', 'assign', {bookingId, providerId});
    return bookingId;
  }

  const completed = await world.finish(await assign(await offered('Sat 10:00')));
  const quoted = await assign(await offered('Sun 14:00', {variantId: 'aircon-repair'}));
  await world.steps(quoted, 'setOff', 'arrive', 'start');
  await pro.call('bookings', 'quote', {bookingId: quoted, amount: 2500_00, reason: 'A new fan'});
  const imminent = await assign(await offered('Mon 10:00'));

  await world.goTo('Mon 09:30');
  const upcoming = await assign(await offered('Wed 10:00'));
  const unmatched = await world.book(owner, {scheduledAt: at('Thu 10:00')});
  while ((await world.booking(unmatched)).round) await world.decline(unmatched);
  const unrefunded = await world.book(owner, {scheduledAt: at('Thu 10:00')});
  world.faults.refund = () => 'failed';
  await owner.call('bookings', 'cancel', {bookingId: unrefunded});
  world.faults.refund = () => 'done';
  return {
    ...{completed, quoted, imminent, upcoming, unmatched, unrefunded},
    unrelated: await assign(await world.book(world.as('bystander')), 'sparePro'),
    onOffer: await offered('Tue 10:00'),
    unpaid: (await world.submit(owner)).bookingId,
  };
}

async function addConversation({db, as, get}, bookingId) {
  for (const senderId of ['owner', 'assignedPro']) {
    const message = {id: `from-${senderId}`, senderId, providerId: 'assignedPro', kind: 'text'};
    await db.doc(chatPaths.message(bookingId, message.id)).set({...message, text: 'Cash only'});
  }
  await as('owner').call('chat', 'ring', {bookingId, callId: 'answered'});
  await as('assignedPro').call('chat', 'pickUp', {callId: 'answered'});
  // A second ring ends the first call, which is put back so that there is one of each kind.
  const answered = await get('calls/answered');
  await as('owner').call('chat', 'ring', {bookingId, callId: 'ringing'});
  await db.doc('calls/answered').set({...answered, dueAt: answered.dueAt - CALL_RENEWAL});
}

async function sendCodes(world) {
  const codes = {};
  for (const id of ['signedOut', ...ACCOUNTS]) {
    const action = id === 'signedOut' ? 'sendSignInCode' : 'sendContactCode';
    await world.as(id).call('accounts', action, {...newEmail(id), language: 'en'});
    [codes[id]] = /\b\d{6}\b/.exec((await world.inbox())[0].text);
  }
  return codes;
}

/** Returns the ids and codes that requests name. */
export async function tellStory(world) {
  const [owner, staff] = ['owner', 'staff'].map(world.as);
  await world.loadCatalogue();
  await addPeople(world);
  const bookings = await addBookings(world);
  await addConversation(world, bookings.upcoming);
  const help = {bookingId: bookings.upcoming, requestId: 'earlier', message: 'Is there parking?'};
  await owner.call('bookings', 'askForHelp', help);
  await staff.call('staff', 'invite', {contact: '0917 555 0100', role: 'pro'});
  const only = async query => (await world.rows(query))[0].id;

  return {
    ...bookings,
    offerId: (await world.openOffer(bookings.onOffer)).ids.offerId,
    dueId: (await world.booking(bookings.unpaid)).due.id,
    paymentId: (await world.booking(bookings.completed)).paymentIds[0],
    unrefundedPaymentId: (await world.booking(bookings.unrefunded)).paymentIds[0],
    unrelatedPaymentId: (await world.booking(bookings.unrelated)).paymentIds[0],
    caseId: await only(world.db.collection('cases').where('raisedBy', '==', 'owner')),
    invitationId: await only(world.db.collection('invitations')),
    referralCode: (await world.get('customers/bystander')).referralCode,
    codes: await sendCodes(world),
    order: await world.order(owner, {addOnIds: ['dishwashing'], scheduledAt: at('Thu 10:00')}),
  };
}
