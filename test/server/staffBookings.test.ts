import {historyOf} from '../../domain/console/history';
import {paths} from '../../domain/paths';
import {logOf, unmatched} from '../support/consoleSteps';
import {freshWorld} from '../support/serverWorld';
import {at} from '../support/world';

const world = freshWorld();
let tess, bea;
beforeEach(async () => {
  [tess, bea] = await Promise.all([
    world.staff(),
    world.customer('bea', {phone: '+639175550101'}),
    world.pro('liza', {phone: '+639175550102', businessName: 'Linis Express'}),
  ]);
});

const staff = (action, input) => tess.call('staff', action, input);

describe('a case', () => {
  test('is answered once, and whoever asked is told', async () => {
    const bookingId = await world.assigned(bea);
    await bea.call('bookings', 'askForHelp', {
      bookingId,
      requestId: 'one',
      message: 'Is parking needed?',
    });
    const [{id: caseId}] = await world.openCases();
    await staff('closeCase', {caseId, answer: 'No.'});
    await staff('closeCase', {caseId, answer: 'No.'});
    await expect(staff('closeCase', {caseId, answer: 'Yes.'})).toBeRefused('caseClosed');

    expect(await world.get(paths.case(caseId))).toMatchObject({open: false, answer: 'No.'});
    expect((await world.newsFor('bea')).filter(kind => kind === 'helpAnswered')).toHaveLength(1);
    expect(await logOf(world)).toMatchObject([
      {staffId: 'tess', action: 'closeCase', details: {bookingId}},
    ]);
  });

  test.each([
    ['returns after two hours if its cause lasts', [], ['proLate']],
    ['stays closed if its cause has gone', ['setOff'], []],
  ])('that the server raised and staff closed %s', async (_, steps, later) => {
    const bookingId = await world.assigned(bea);
    await world.goTo('Sat 10:05');
    const [{id: caseId, kind}] = await world.openCases();
    expect(kind).toBe('proLate');
    await staff('closeCase', {caseId, answer: 'She is in the lobby.'});
    await world.steps(bookingId, ...steps);
    await world.pass(119);
    expect(await world.openCases()).toEqual([]);
    await world.pass(1);
    expect((await world.openCases()).map(each => each.kind)).toEqual(later);
    expect(await world.newsFor('bea')).not.toContain('helpAnswered');
  });

  test('about money still owed closes only when the money has gone back', async () => {
    const bookingId = await world.book(bea);
    world.faults.refund = () => 'failed';
    await bea.call('bookings', 'cancel', {bookingId});
    await world.pass(5);
    const [{id: caseId}] = await world.openCases();
    await expect(staff('closeCase', {caseId, answer: 'Never mind.'})).toBeRefused('stillOwed');

    world.faults.refund = () => 'done';
    await staff('retryMoney', {bookingId});
    await world.pass(5);
    expect(await world.openCases()).toEqual([]);
  });
});

test('bookings are found by a code, phone or e-mail however it is typed', async () => {
  const found = (...texts) => Promise.all(texts.map(text => staff('findBookings', {text})));
  const times = (count, field, value) => Array(count).fill({field, value});
  expect(await found('GH-7K2M', ' gh 7k2m ', '#7k2m', 'GH–7K2M')).toEqual(
    times(4, 'code', 'GH-7K2M'),
  );
  expect(await found('gh7k', 'GH-GH7K')).toEqual(times(2, 'code', 'GH-GH7K'));
  expect(await found('0917 555 0101', '+63 (0)917-555-0101', ' BEA@Ginhawa.example')).toEqual(
    times(3, 'customerId', 'bea'),
  );
  expect(await found('9175550102', '0917 555 0999')).toEqual([
    ...times(1, 'providerId', 'liza'),
    null,
  ]);
  await expect(found('0917 555')).toBeRefused('searchUnreadable');
});

test('pros are found by the start of a name or business in any case, and customers are not', async () => {
  await world.pro('lito', {name: 'LITO DELA CRUZ'});
  const found = async text => (await staff('findPros', {text})).sort();
  for (const text of ['liza', ' LIZA  men', 'liza m.', 'linis ex', '0917-555-0102']) {
    expect(await found(text)).toEqual(['liza']);
  }
  expect(await found('Li')).toEqual(['lito', 'liza']);
  expect([await found('Bea'), await found('0917 555 0101')]).toEqual([[], []]);
});

test('a history names who declined and why, and whom staff assigned', async () => {
  const bookingId = await unmatched(world, bea);
  await staff('assign', {bookingId, providerId: 'liza'});
  const history = historyOf(await world.booking(bookingId), await world.offersTo('liza'), []);
  expect(history.filter(({providerId}) => providerId)).toMatchObject([
    {type: 'offerDeclined', providerId: 'liza', declineReason: 'tooFar'},
    {type: 'assigned', providerId: 'liza'},
  ]);
});

describe("a pro's record", () => {
  const providerId = 'liza';
  const copies = () =>
    Promise.all([paths.provider, paths.proCard].map(path => world.get(path(providerId))));

  test('changes only in what is given, with the public card in step', async () => {
    await staff('editPro', {
      providerId,
      categoryIds: ['nails', 'nails'],
      healthDate: 'jun 25, 2027',
    });
    await staff('editPro', {providerId, gender: null});
    const expected = {categoryIds: ['nails'], healthCheckExpiresAt: '2027-06-25'};
    expect(await copies()).toMatchObject([{...expected, gender: null}, expected]);
    expect((await logOf(world)).map(({details}) => details)).toContainEqual({
      providerId,
      gender: null,
    });
  });

  test('stays as it was after an ambiguous date or an unknown category', async () => {
    const before = await copies();
    await expect(staff('editPro', {providerId, gender: 'man', healthDate: '3/4/2027'})).toBeRefused(
      'dateAmbiguous',
    );
    await expect(staff('editPro', {providerId, categoryIds: ['plumbing']})).toBeRefused('notFound');
    expect([await copies(), await logOf(world)]).toEqual([before, []]);
  });

  test('cannot be verified without a photo', async () => {
    await world.db.doc(paths.provider(providerId)).update({verified: false, hasPhoto: false});
    await expect(staff('verifyPro', {providerId})).toBeRefused('proHasNoPhoto');
  });

  test('once suspended gets no offers and puts its jobs before staff, until it is verified again', async () => {
    const bookingId = await world.assigned(bea);
    await staff('suspendPro', {providerId, reason: 'A complaint is being looked into.'});
    expect(await copies()).toMatchObject([{verified: false, suspended: true}, {verified: false}]);
    expect(await world.openCases()).toMatchObject([{kind: 'proIneligible', bookingId}]);
    const next = await world.book(bea, {scheduledAt: at('Sun 10:00')});
    expect((await world.booking(next)).round.offer).toBeNull();

    await staff('verifyPro', {providerId});
    expect(await copies()).toMatchObject([{verified: true, suspended: false}, {verified: true}]);
    expect(await world.openCases()).toEqual([]);
    expect(await world.newsFor(providerId)).toEqual(
      expect.arrayContaining(['suspended', 'verified']),
    );
  });
});

describe('suspending a pro', () => {
  const suspend = () => staff('suspendPro', {providerId: 'liza', reason: 'A report'});

  test('passes their open offer to the next pro at once', async () => {
    const bookingId = await world.book(bea);
    await world.pro('rosa');
    await suspend();
    expect(await world.get(paths.provider('liza'))).toMatchObject({offers: []});
    expect(await world.offersTo('rosa')).toMatchObject([{bookingId, status: 'offered'}]);
  });

  test('closes a coming job to them and changes its door code, until they are verified again', async () => {
    const bookingId = await world.assigned(bea);
    const {doorCode} = await world.get(paths.visit(bookingId));
    await suspend();
    expect(await world.booking(bookingId)).toMatchObject({providerId: 'liza', chatOpen: false});
    expect((await world.get(paths.visit(bookingId))).doorCode).not.toBe(doorCode);
    await expect(world.as('liza').call('chat', 'ring', {bookingId, callId: 'c'})).toBeRefused(
      'chatClosed',
    );
    await staff('verifyPro', {providerId: 'liza'});
    expect((await world.booking(bookingId)).chatOpen).toBe(true);
  });

  test('leaves the job open to the pro who takes their place', async () => {
    const bookingId = await world.assigned(bea);
    await Promise.all([suspend(), world.pro('rosa')]);
    await staff('assign', {bookingId, providerId: 'rosa'});
    expect((await world.booking(bookingId)).chatOpen).toBe(true);
  });

  test('lets them bring back laundry that they have collected', async () => {
    const bookingId = await world.assigned(bea, {variantId: 'laundry-fold-8kg'});
    await world.steps(bookingId, 'setOff', 'arrive', 'start');
    await suspend();
    expect((await world.booking(bookingId)).chatOpen).toBe(true);
  });
});
