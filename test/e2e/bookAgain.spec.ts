import {HOME} from '../../dev/sample/people';
import {OFFICE} from '../../dev/sample/stories';
import {paths} from '../../domain/paths';
import {at, expect, onGateway, test} from '../support/browser';
import {countTaps, pickTime} from '../support/customerSteps';

let bea, liza;
test.beforeEach(async ({world}) => {
  [bea, liza] = await Promise.all([
    world.customer('bea', {addresses: [HOME, OFFICE]}),
    world.pro(),
  ]);
});

/** A finished cleaning with Liza, after which the price rose and a better-rated pro joined. */
async function afterAVisit(world, wishes = {}) {
  const id = await world.completed(bea, wishes);
  await world.editCatalogue('cleaning', 'cleaning-regular-1br', {
    priceMin: 1300_00,
    priceMax: 1300_00,
  });
  await world.pro('star', {name: 'Stella Reyes', rating: [5, 300]});
  await world.goTo('Mon 09:00');
  return id;
}

test('acceptance 9: two taps from Home rebook the same pro alone, at the original price', async ({
  world,
  open,
}) => {
  await afterAVisit(world, {
    addOnIds: ['dishwashing'],
    notes: 'Kitchen first',
    method: 'grabpay',
    answers: {pets: ['cat']},
  });
  const page = await open('bea');
  await page.sees('Sat, 16 Jan · 10:00 AM');
  const taps = await countTaps(page);
  await page.press('Book again');
  await page.press('Pay ₱1,200.00 with GrabPay');
  const id = await onGateway(page);

  await page.sees('Asking Liza');
  expect(await taps()).toBe(2);
  expect(await world.booking(id)).toMatchObject({
    total: 1200_00,
    scheduledAt: at('2027-01-16 10:00'),
  });
  expect((await world.get(paths.visit(id))).notes).toBe('Kitchen first');
  expect(await world.offersTo('liza')).toContainEqual(
    expect.objectContaining({
      bookingId: id,
      askedFor: true,
      notes: [expect.objectContaining({en: 'Has a cat'})],
    }),
  );
  expect(await world.offersTo('star')).toEqual([]);
});

test('a health question is asked afresh, and adds one tap', async ({world, open}) => {
  await afterAVisit(world, {variantId: 'massage-thai-60', answers: {health: ['diabetes']}});
  const page = await open('bea');
  for (const name of ['Book again', 'Pay ₱700.00 with GCash', 'None of these apply'])
    await page.press(name);
  expect((await world.get(paths.health(await onGateway(page)))).answers).toMatchObject([
    {value: ['none']},
  ]);
});

test('from Past bookings, add-ons can change and today adds the same-day surcharge', async ({
  world,
  open,
}) => {
  await afterAVisit(world);
  const page = await open('bea', {path: 'bookings'});
  for (const name of [
    'Past',
    'Book again',
    'Change add-ons and notes',
    'Inside the fridge',
    'Done',
    'Mon, 11 Jan',
    'Pay ₱1,450.00 with GCash',
  ])
    await page.press(name);
  expect(await world.booking(await onGateway(page))).toMatchObject({
    basePrice: 1000_00,
    addOnTotal: 250_00,
    surcharge: 200_00,
  });
});

test('an estimate is rebooked from its own screen, with nothing to pay yet', async ({
  world,
  open,
}) => {
  const page = await open('bea', {
    path: `booking/${await afterAVisit(world, {variantId: 'aircon-repair'})}`,
  });
  await page.press('Book again');
  await page.sees('₱800.00 to ₱4,500.00');
  await page.press('Book the inspection');
  await page.sees('Asking Liza');
  await page.press('Back');
  await page.sees('What do you need?');
});

test('when the pro declines, normal matching shows both prices before any money moves', async ({
  world,
  open,
}) => {
  const id = await world.book(bea, {rebookOf: await afterAVisit(world)});
  await world.decline(id);
  const page = await open('bea', {path: `booking/${id}`});
  await page.sees('Liza can’t make that time');
  await page.press('Find me another pro');
  await page.sees(/^Price before\s*₱1,000.00$/);
  expect(await world.payments(id)).toMatchObject([{status: 'authorised'}]);
  expect(await world.offersTo('star')).toEqual([]);

  await page.press('Pay ₱1,300.00 with GCash');
  await onGateway(page);
  await page.sees('₱1,000.00 has been returned');
  expect((await world.openOffer(id)).pro.id).toBe('star');
});

test('a pro who let it expire can be asked again, and one who withdrew can be asked for another time', async ({
  world,
  open,
}) => {
  const bookingId = await world.book(bea, {rebookOf: await afterAVisit(world)});
  const page = await open('bea', {path: `booking/${bookingId}`});
  await world.pass(10);
  await page.sees('Liza hasn’t answered');
  await page.press('Ask Liza again');
  await page.press('Send the offer to Liza');
  await page.sees('Asking Liza');

  await world.accept(bookingId);
  await liza.call('bookings', 'withdraw', {bookingId, reason: 'Fever'});
  await page.sees('Liza had to withdraw');
  for (const name of ['Another time with Liza', 'Wed, 13 Jan', 'Send the offer to Liza'])
    await page.press(name);
  await page.sees('Asking Liza');
  expect((await world.booking(bookingId)).day).toBe('2027-01-13');
  expect(await world.payments(bookingId)).toMatchObject([{status: 'authorised', amount: 1000_00}]);
  expect(await world.offersTo('star')).toEqual([]);
});

for (const [why, fields, words] of [
  ['is unavailable', {available: false}, 'Liza isn’t taking bookings now'],
  [
    'is fully booked',
    {holds: {month: {start: at('Mon 00:00'), end: at('2027-03-01 00:00')}}},
    'Liza is fully booked',
  ],
  [
    'has a lapsed health check',
    {healthCheckExpiresAt: '2027-01-10'},
    'Liza’s health check needs renewing',
  ],
  ['has left', null, 'This pro has left Ginhawa'],
]) {
  test(`when the pro ${why}, the sheet says so and offers today's price`, async ({world, open}) => {
    await afterAVisit(world, {notes: 'Kitchen first'});
    const pro = world.db.doc(paths.provider('liza'));
    await (fields ? pro.update(fields) : pro.delete());
    const page = await open('bea');
    await page.press('Book again');
    await expect(page.getByRole('dialog')).toContainText(
      new RegExp(`${words}.*₱1,000.00.*Today’s price₱1,300.00`),
    );

    await page.press('Find me another pro');
    await pickTime(page, 'Tue, 12 Jan');
    await page.sees('Kitchen first');
    await page.sees('Pay ₱1,300.00 with GCash');
  });
}

test('a deleted address must be replaced by choice, and a retired variant opens its category', async ({
  world,
  open,
}) => {
  await afterAVisit(world);
  await world.db.doc(paths.address('bea', 'home')).delete();
  const page = await open('bea');
  await page.press('Book again');
  await page.sees('You have deleted the address of that visit.');
  await expect(page.control('Pay ₱1,000.00')).toBeDisabled();
  await page.press('Choose');
  await page.press('Office');
  await expect(page.control('Pay ₱1,000.00')).toBeEnabled();

  await world.editCatalogue('cleaning', 'cleaning-regular-1br', {active: false});
  await page.press('See what is offered');
  await page.sees('Home size');
});

test('a rating, a changed Book Again and a cancelled booking all keep what was typed', async ({
  world,
  open,
}) => {
  const done = await world.completed(bea);
  const page = await open('bea', {path: `booking/${done}/rate`});
  const comment = page.field(page.t('rewards.rate.comment'));
  await comment.fill('Very thorough');
  await page.reload();
  await expect(comment).toHaveValue('Very thorough');

  await page.press('Back');
  await page.press('Book again');
  await page.press(page.t('booking.changeMethod'));
  await page.press('GrabPay');
  await page.press('Close');
  await page.seesNo('GrabPay');
  await page.press('Book again');
  await page.sees('Pay ₱1,000.00 with GrabPay');

  const bookingId = await world.book(bea, {
    notes: 'Kitchen first',
    answers: {pets: ['cat']},
    scheduledAt: at('Thu 10:00'),
  });
  await bea.call('bookings', 'cancel', {bookingId});
  await page.goto(`/booking/${bookingId}`);
  await page.sees('Kitchen first');
  await page.press(page.t('status.bookAfresh'));
  await expect(page.control('Cat')).toBeChecked();
  await page.press('Choose a time');
  await expect(page.field(page.t('booking.notes'))).toHaveValue('Kitchen first');
});
