import {getAuth} from 'firebase-admin/auth';
import {randomUUID} from 'node:crypto';
import {HOME} from '../../dev/sample/people';
import {portrait} from '../../dev/sample/portraits';
import {chatPaths} from '../../domain/model/chat';
import {paths} from '../../domain/paths';
import {wholeDatabase} from '../support/database';
import {freshWorld} from '../support/serverWorld';

const world = freshWorld();
const [FACE, ROOM, CHAT_PHOTO] = [3, 4, 5].map(n => portrait('man', n));
const BOTH = 'About Beatriz Santos and Lizabel Mendoza';
const BEA = [
  'Beatriz',
  'Santos',
  '9171234567',
  'bea@ginhawa',
  HOME.text,
  HOME.notes,
  HOME.area,
  HOME.lat,
  FACE,
  ROOM,
  CHAT_PHOTO,
];
const LIZA = [
  'Lizabel',
  'Mendoza',
  'Linis Queens',
  '9181112222',
  'liza@ginhawa',
  14.5811,
  portrait('woman', 7),
  CHAT_PHOTO,
];

let bea, ana, liza, tess;
beforeEach(async () => {
  const payoutAccount = {kind: 'gcash', bank: '', holder: 'Lizabel Mendoza', number: '09181112222'};
  [bea, ana, liza, tess] = await Promise.all([
    world.customer('bea', {name: 'Beatriz Santos', phone: '+639171234567'}),
    world.customer('ana', {name: 'Ana Cruz', addresses: []}),
    world.pro('liza', {
      name: 'Lizabel Mendoza',
      businessName: 'Linis Queens',
      phone: '+639181112222',
      homeLat: 14.5811,
      portrait: 7,
      payoutAccount,
    }),
    world.staff(),
  ]);
});

const leave = person => person.call('accounts', 'deleteAccount', {});
const useAnasCode = async person =>
  person.call('rewards', 'claimReferral', {
    code: (await world.get(paths.customer(ana.id))).referralCode,
  });

async function refund(bookingId, payout, reason = BOTH) {
  const [{id: paymentId}] = await world.payments(bookingId);
  await tess.call('staff', 'refund', {
    bookingId,
    paymentId,
    requestId: randomUUID(),
    amount: 100_00,
    payout,
    reason,
  });
}

async function payWeeks() {
  await world.pass(8 * 24 * 60);
  for (const {providerId, week, total} of await world.rows(world.db.collection('payouts'))) {
    await tess.call('staff', 'markWeekPaid', {providerId, week, total, reference: 'TX-1'});
  }
}

async function talk(bookingId) {
  for (const [sender, other] of [
    [bea, liza],
    [liza, bea],
  ]) {
    const head = {id: sender.id, senderId: sender.id, providerId: 'liza'};
    await world.db
      .doc(chatPaths.message(bookingId, head.id))
      .set({...head, kind: 'photo', text: BOTH, photo: {width: 1, height: 1}});
    await world.db.doc(chatPaths.photo(bookingId, head.id)).set({...head, data: CHAT_PHOTO});
    await other.call('chat', 'report', {bookingId, messageId: head.id});
    await sender.call('bookings', 'askForHelp', {
      bookingId,
      requestId: randomUUID(),
      message: BOTH,
    });
  }
}

/** A history in which everyone writes both names wherever they can. */
async function history() {
  await world.db.doc(paths.user('bea')).update({photo: FACE});
  await world.db.doc(paths.favourite('bea', 'liza')).set({id: 'liza', createdAt: 0});
  await useAnasCode(bea);
  const done = await world.assigned(bea, {notes: 'Ask for Beatriz'});
  await world.db.doc(paths.requestPhoto(done, 'room')).set({id: 'room', data: ROOM});
  await talk(done);
  await world.finish(done);
  await bea.call('rewards', 'rate', {bookingId: done, stars: 4, tags: [], comment: BOTH});
  await refund(done, 500_00);

  const withdrawn = await world.assigned(bea, {rebookOf: done});
  await talk(withdrawn);
  await liza.call('bookings', 'withdraw', {bookingId: withdrawn, reason: BOTH});
  await bea.call('bookings', 'cancel', {bookingId: withdrawn});

  const cancelled = await world.assigned(bea);
  await tess.call('staff', 'cancelBooking', {bookingId: cancelled, reason: BOTH, payout: 100_00});
  for (const {id} of await world.openCases())
    await tess.call('staff', 'closeCase', {caseId: id, answer: BOTH});
  await tess.call('staff', 'suspendPro', {providerId: 'liza', reason: 'Lizabel asked for a pause'});
  await payWeeks();
  return done;
}

async function traces(facts) {
  const {users: logins} = await getAuth(world.app).listUsers();
  return Object.entries({...(await wholeDatabase(world.db)), logins}).flatMap(([path, data]) =>
    facts
      .filter(fact => JSON.stringify([path, data]).includes(fact))
      .map(fact => `${path}: ${String(fact).slice(0, 20)}`),
  );
}

async function expectErased(person, facts) {
  const before = JSON.stringify(await wholeDatabase(world.db));
  expect(facts.filter(fact => !before.includes(fact))).toEqual([]);
  await leave(person);
  expect(await traces(facts)).toEqual([]);
  await expect(person.call('accounts', 'enter', {language: 'en'})).toBeRefused('signedOut');
}

test('a deleted customer is found nowhere in the database, and the books still work', async () => {
  const done = await history();
  await expectErased(bea, BEA);
  expect(await wholeDatabase(world.db.doc(paths.user('bea')))).toEqual({});
  expect(await world.booking(done)).toMatchObject({total: 900_00, providerName: 'Lizabel M.'});
  expect(await world.get(paths.proCard('liza'))).toMatchObject({ratingAvg: 4, ratingCount: 1});
  expect(await world.get(paths.customer('ana'))).toMatchObject({rewardedReferrals: 1});

  await refund(done, 500_00, 'Goodwill');
  expect(await world.payments(done)).toMatchObject([{kept: 700_00, refundStatus: 'done'}]);
});

test("a deleted pro is found nowhere in the database, and the customer's past booking still works", async () => {
  const done = await history();
  await expectErased(liza, LIZA);
  expect(await world.get(paths.visit(done))).toMatchObject({address: HOME});
  expect(await world.rows(world.db.collection('payouts'))).toMatchObject([{total: 600_00}]);
  await expect(world.submit(bea, {rebookOf: done})).toBeRefused('proUnavailable');

  await refund(done, 500_00, 'Goodwill');
  await expectErased(bea, ['Beatriz']);
});

test("an earlier pro's deletion leaves their replacement's job and thread, and an open request, alone", async () => {
  const id = await world.assigned(bea);
  await talk(id);
  await world.pro('mila', {name: 'Mila Ramos'});
  await tess.call('staff', 'assign', {bookingId: id, providerId: 'mila'});
  await world.db.doc(chatPaths.message(id, 'new')).set({providerId: 'mila', text: 'Hello'});
  await leave(liza);
  const {id: request} = (await world.openCases()).find(
    ({kind, raisedBy}) => kind === 'help' && raisedBy === 'bea',
  );
  expect(await traces(LIZA)).toEqual([`cases/${request}: Lizabel`, `cases/${request}: Mendoza`]);
  expect(await world.rows(world.db.collection(`bookings/${id}/messages`))).toMatchObject([
    {text: 'Hello'},
  ]);
  expect(await world.booking(await world.finish(id))).toMatchObject({
    status: 'completed',
    providerName: 'Mila R.',
    chatOpen: true,
  });
});

test('a deletion that dies midway has already shut the account, and the sweep finishes it', async () => {
  const done = await world.completed(bea);
  jest.spyOn(world.db, 'recursiveDelete').mockRejectedValueOnce(new Error('Died'));
  await leave(bea);
  await expect(leave(bea)).toBeRefused('signedOut');
  expect(await traces(BEA)).not.toEqual([]);
  await world.pass(1);
  expect(await traces(BEA)).toEqual([]);
  expect(await world.booking(done)).toMatchObject({chatOpen: false, dueAt: null});
  expect(await world.rows(world.db.collection('work'))).toEqual([]);
});

test('deletion waits for open bookings, offers, refunds and payouts', async () => {
  const id = await world.book(bea);
  await expect(leave(bea)).toBeRefused('bookingStillOpen');
  await expect(leave(liza)).toBeRefused('jobStillOpen');
  await world.finish(await world.accept(id));
  await expect(leave(liza)).toBeRefused('payoutOwed');
  world.faults.refund = () => 'failed';
  await refund(id, 800_00);
  await expect(leave(bea)).toBeRefused('refundOwed');
});

test('deletion waits for a card payment that could not be collected', async () => {
  world.faults.call = name => (name === 'capture' ? 'refused' : null);
  await world.completed(bea, {method: 'card'});
  await expect(leave(bea)).toBeRefused('paymentOwed');
});

test('when the last two staff members leave at once, one stays', async () => {
  const other = await world.staff('rey');
  const results = await Promise.allSettled([leave(tess), leave(other)]);
  expect(results.map(({reason}) => reason?.code).sort()).toEqual(['lastStaff', undefined]);
});

test('signing up again with the same phone or e-mail earns no second referral discount', async () => {
  await useAnasCode(bea);
  await leave(bea);
  await expect(useAnasCode(await world.customer('again', {phone: '+639171234567'}))).toBeRefused(
    'codeTooLate',
  );

  const {uid} = await getAuth(world.app).createUser({email: bea.email});
  await world.as(uid).call('accounts', 'enter', {language: 'en'});
  await expect(useAnasCode(world.as(uid))).toBeRefused('codeTooLate');
});
