import {attempt} from '../../dev/sample/jobs';
import {paths} from '../../domain/paths';
import {unmatched} from '../support/consoleSteps';
import {freshWorld} from '../support/serverWorld';
import {at} from '../support/world';

const world = freshWorld();
let bea, liza, tess;
beforeEach(async () => {
  [bea, liza, tess] = await Promise.all([
    world.customer(),
    world.pro('liza', {rating: [5, 9]}),
    world.staff(),
  ]);
});

const doorCode = async id => (await world.get(paths.visit(id))).doorCode;
const move = (bookingId, time) =>
  bea.call('bookings', 'reschedule', {bookingId, scheduledAt: at(time)});

test('cancelling is free until exactly 2 hours before, even once the pro has set off', async () => {
  const bookingId = await world.assigned(bea);
  await world.goTo('Sat 08:00');
  await liza.call('bookings', 'step', {bookingId, step: 'setOff'});
  await bea.call('bookings', 'cancel', {bookingId});

  expect(await world.booking(bookingId)).toMatchObject({
    status: 'cancelled',
    chatOpen: false,
    dueAt: null,
  });
  expect(await world.payments(bookingId)).toMatchObject([{status: 'refunded'}]);
  expect((await world.get(paths.provider('liza'))).holds).toEqual({});
  expect(await world.newsFor('liza')).toContain('cancelled');
});

test('a later cancellation goes to staff, who settle the refund and the payout', async () => {
  const bookingId = await world.assigned(bea);
  const ask = () =>
    bea.call('bookings', 'askToCancel', {bookingId, requestId: 'r', message: 'Flooded'});
  await expect(ask()).toBeRefused('stillFreeToCancel');
  await world.goTo('Sat 08:01');
  await expect(bea.call('bookings', 'cancel', {bookingId})).toBeRefused('tooLateToChange');
  await ask();
  expect(await world.openCases()).toMatchObject([{kind: 'lateCancellation', message: 'Flooded'}]);

  await tess.call('staff', 'cancelBooking', {bookingId, reason: 'Flood', payout: 200_00});
  expect(await world.openCases()).toEqual([]);
  expect(await world.moves()).toEqual(['capture 100000', 'refund 100000']);
  expect(await world.get(paths.payout('liza_2027-01-04'))).toMatchObject({total: 200_00});
  expect(await world.rows(world.db.collection('staffLog'))).toMatchObject([
    {staffId: 'tess', action: 'cancelBooking'},
  ]);
});

test("a booking can move over its own hold, but not onto the pro's other job or another price", async () => {
  const bookingId = await world.assigned(bea);
  await world.assigned(bea, {scheduledAt: at('Sun 10:00')});
  await expect(move(bookingId, 'Sun 13:00')).toBeRefused('proBusy');
  await expect(move(bookingId, 'Fri 13:00')).toBeRefused('otherPrice');
  const {free} = await bea.call('bookings', 'proTimes', {bookingId});
  expect(
    [at('Fri 13:00'), at('Sat 11:00'), at('Sun 13:00')].map(time => free.includes(time)),
  ).toEqual([false, true, false]);

  await move(bookingId, 'Sat 11:00');
  expect((await world.get(paths.provider('liza'))).holds[bookingId]).toEqual({
    start: at('Sat 11:00'),
    end: at('Sat 14:00'),
  });
  expect(await world.newsFor('liza')).toContain('jobMoved');
});

test('hair colour with no patch test cannot be moved to within 72 hours', async () => {
  const answers = {'patch-test': ['not-yet']};
  const id = await world.assigned(bea, {
    variantId: 'hair-colour-roots',
    answers,
    scheduledAt: at('Tue 10:00'),
  });
  await expect(move(id, 'Sun 10:00')).toBeRefused('answerBlocks');
});

test('a withdrawal opens a round without that pro, with a new door code and the same payment', async () => {
  await world.pro('rosa');
  const bookingId = await world.assigned(bea);
  const code = await doorCode(bookingId);
  await liza.call('bookings', 'withdraw', {bookingId, reason: 'Fever'});
  await world.accept(bookingId);

  expect((await world.booking(bookingId)).providerId).toBe('rosa');
  expect(await doorCode(bookingId)).not.toBe(code);
  expect(await world.moves()).toEqual(['capture 100000']);
  await expect(liza.call('bookings', 'step', {bookingId, step: 'setOff'})).toBeRefused('notFound');
});

test('a withdrawal with under an hour to go asks the customer for a new time, and tells staff', async () => {
  await world.pro('rosa');
  const bookingId = await world.assigned(bea);
  await world.goTo('Sat 09:30');
  await liza.call('bookings', 'withdraw', {bookingId, reason: 'Flat tyre'});
  expect(await world.offersTo('rosa')).toEqual([]);
  expect(await world.openCases()).toMatchObject([{kind: 'lateWithdrawal'}]);

  const choose = time =>
    bea.call('bookings', 'choose', {
      bookingId,
      pro: 'any',
      scheduledAt: at(time),
      total: 1000_00,
      ...attempt('card'),
    });
  await expect(choose('Sat 10:00')).toBeRefused('slotTooSoon');
  expect(await choose('Sun 10:00')).toEqual({checkoutUrl: null});
  expect((await world.booking(bookingId)).method).toBe('gcash');
  expect(await world.offersTo('rosa')).toHaveLength(1);
  expect(await world.openCases()).toEqual([]);
});

test('a choice left unmade past the start cancels the booking, with no offer of another time', async () => {
  const bookingId = await world.assigned(bea);
  await world.goTo('Sat 09:45');
  await liza.call('bookings', 'withdraw', {bookingId, reason: 'Flat tyre'});
  await world.pass(30);
  expect(await world.newsFor('bea')).toEqual([
    'cancelled',
    'choiceNeeded',
    'proAssigned',
    'refunded',
  ]);
});

describe('a pro who no longer qualifies for a job that they took', () => {
  const providerId = 'liza';
  const editLiza = fields => tess.call('staff', 'editPro', {providerId, ...fields});
  const suspendLiza = () => tess.call('staff', 'suspendPro', {providerId, reason: 'A complaint'});

  test('is put before staff even if the server dies right after the suspension', async () => {
    await world.assigned(bea);
    const commit = world.db.runTransaction.bind(world.db);
    const dying = jest
      .spyOn(world.db, 'runTransaction')
      .mockImplementationOnce(commit)
      .mockRejectedValue(new Error('Died'));
    await suspendLiza();
    dying.mockRestore();
    expect(await world.openCases()).toEqual([]);
    await world.pass(1);
    expect(await world.openCases()).toMatchObject([{kind: 'proIneligible'}]);
  });

  test('can neither set off nor begin until staff clear them', async () => {
    const id = await world.assigned(bea);
    for (const steps of [['setOff', 'arrive'], ['start']]) {
      await suspendLiza();
      await expect(world.steps(id, ...steps)).toBeRefused('proIneligible');
      await tess.call('staff', 'verifyPro', {providerId});
      await world.steps(id, ...steps);
    }
    expect((await world.booking(id)).status).toBe('in_progress');
  });

  test('has no times to move it to', async () => {
    const bookingId = await world.assigned(bea);
    await editLiza({categoryIds: ['nails']});
    expect(await bea.call('bookings', 'proTimes', {bookingId})).toEqual({
      standing: 'unavailable',
      free: [],
    });
    await expect(move(bookingId, 'Sun 10:00')).toBeRefused('proUnavailable');
  });

  test('qualifies again when it moves to a day that their health check covers', async () => {
    const id = await world.assigned(bea, {scheduledAt: at('Sun 10:00')});
    await editLiza({healthDate: '2027-01-09'});
    expect(await world.openCases()).toMatchObject([{kind: 'proIneligible'}]);
    await move(id, 'Sat 10:00');
    expect(await world.openCases()).toEqual([]);
  });
});

test('a job assigned by hand after its payment went back waits for payment, for 12 hours', async () => {
  const bookingId = await world.book(bea, {scheduledAt: at('Sun 10:00')});
  await world.pass(30);
  await tess.call('staff', 'assign', {bookingId, providerId: 'liza'});
  expect((await world.booking(bookingId)).due).toMatchObject({
    amount: 1000_00,
    deadline: at('Fri 20:30'),
  });
  await expect(liza.call('bookings', 'step', {bookingId, step: 'setOff'})).toBeRefused('movedOn');
  await world.goTo('Fri 20:30');
  expect((await world.booking(bookingId)).cancellation).toMatchObject({cause: 'unpaid'});
  expect((await world.get(paths.provider('liza'))).holds).toEqual({});
});

test('reassigning a paid booking costs nothing, and frees the first pro', async () => {
  await world.pro('rosa', {available: false});
  const bookingId = await world.assigned(bea);
  await tess.call('staff', 'assign', {bookingId, providerId: 'rosa'});
  expect(await world.booking(bookingId)).toMatchObject({providerId: 'rosa', due: null});
  expect((await world.get(paths.provider('liza'))).holds).toEqual({});
  expect(await world.newsFor('liza')).toContain('jobTakenAway');
});

test('a request for help, sent twice, reaches staff once', async () => {
  const request = {bookingId: await world.assigned(bea), requestId: 'r', message: 'No parking'};
  await liza.call('bookings', 'askForHelp', request);
  await liza.call('bookings', 'askForHelp', request);
  expect(await world.openCases()).toMatchObject([
    {kind: 'help', raisedBy: 'liza', message: 'No parking'},
  ]);
});

test('moving an unpaid booking later gives it the rest of its 12 hours', async () => {
  const bookingId = await unmatched(world, bea, {
    variantId: 'massage-swedish-60',
    scheduledAt: at('Fri 14:00'),
  });
  await world.goTo('Fri 09:00');
  await tess.call('staff', 'assign', {bookingId, providerId: 'liza'});
  expect((await world.booking(bookingId)).due.deadline).toBe(at('Fri 14:00'));
  await move(bookingId, 'Mon 14:00');
  expect((await world.booking(bookingId)).due.deadline).toBe(at('Fri 21:00'));
});

test('asking again to cancel adds to the first request, and a repeat adds nothing', async () => {
  const bookingId = await world.assigned(bea);
  await world.goTo('Sat 09:00');
  for (const [requestId, message] of [
    ['a', 'I am ill.'],
    ['b', 'Please hurry.'],
    ['b', 'Please hurry.'],
  ]) {
    await bea.call('bookings', 'askToCancel', {bookingId, requestId, message});
  }
  expect(await world.openCases()).toMatchObject([{message: 'I am ill.\n\nPlease hurry.'}]);
});

test("the customer's name leaves the booking when its chat closes", async () => {
  const bookingId = await world.completed(bea);
  expect((await world.booking(bookingId)).customerName).toBe('Bea S.');
  await world.pass(24 * 60);
  expect(await world.booking(bookingId)).toMatchObject({chatOpen: false, customerName: ''});
});

test('a declined Book Again goes on to any pro without an add-on that has been retired', async () => {
  const wishes = {addOnIds: ['dishwashing']};
  const rebookOf = await world.completed(bea, wishes);
  const scheduledAt = at('Thu 10:00');
  const bookingId = await world.book(bea, {...wishes, rebookOf, scheduledAt});
  await world.decline(bookingId);
  await world.editCatalogue('cleaning', 'dishwashing', {active: false});
  await bea.call('bookings', 'choose', {
    bookingId,
    pro: 'any',
    scheduledAt,
    total: 1000_00,
    ...attempt(),
  });
  expect(await world.booking(bookingId)).toMatchObject({total: 1000_00, service: {addOns: []}});
});
