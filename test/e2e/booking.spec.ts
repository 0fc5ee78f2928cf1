import {paths} from '../../domain/paths';
import {at, expect, onGateway, test} from '../support/browser';
import {countTaps, pickTime} from '../support/customerSteps';

let bea;
test.beforeEach(async ({world}) => {
  [bea] = await Promise.all([world.customer(), world.pro('liza', {rating: [5, 20]})]);
});

test('a customer with a saved address goes from Home to Pay in 5 taps', async ({open}) => {
  const page = await open('bea');
  await page.sees('Home cleaning');
  const taps = await countTaps(page);
  for (const name of [
    'Home cleaning',
    'Choose a time',
    '10:00 AM',
    'Review',
    'Pay ₱1,000.00 with GCash',
  ])
    await page.press(name);
  await onGateway(page);
  await page.sees('Finding your pro');
  expect(await taps()).toBe(5);
  await page.press('Back');
  await page.sees('What do you need?');
});

test('acceptance 3: a ₱1,000 service with a ₱200 add-on shows ₱1,200, and GCash is authorised', async ({
  world,
  open,
}) => {
  const page = await open('bea', {path: 'book/cleaning'});
  await page.press('Dishwashing');
  await page.press('Choose a time');
  await pickTime(page);
  await page.sees(/^Total\s*₱1,200.00$/);
  await page.press('Pay ₱1,200.00 with GCash');
  const id = await onGateway(page);

  await page.sees('₱1,200.00 · Authorised');
  expect(await world.payments(id)).toMatchObject([
    {method: 'gcash', amount: 1200_00, status: 'authorised'},
  ]);
});

test('acceptance 2: same-day cleaning is not offered after noon, even on a screen already open', async ({
  world,
  open,
}) => {
  await world.goTo('Fri 11:55');
  const page = await open('bea', {path: 'book/cleaning'});
  await page.press('Same-day visit');
  await page.sees('₱1,200.00');

  await world.goTo('Fri 12:05');
  await page.seesNo('Same-day visit');
  await page.seesNo('₱1,200.00');
  await page.reload();
  await page.sees('Home size');
  await page.seesNo('Same-day visit');
  await page.press('Choose a time');
  await expect(page.control('Fri, 8 Jan')).toBeDisabled();
});

test('a declined payment can be made again another way', async ({world, open}) => {
  const page = await open('bea', {path: 'book/cleaning/when'});
  await pickTime(page);
  await page.press('Debit or credit card');
  await page.press('Pay ₱1,000.00 with card');
  const id = await onGateway(page, 'Decline');
  await page.sees('Your payment didn’t go through');

  await page.press('GrabPay');
  await page.press('Pay ₱1,000.00 with GrabPay');
  expect(await onGateway(page)).toBe(id);
  await page.sees('Finding your pro');
  expect(await world.moves()).toEqual(['capture 100000']);
});

test('leaving the payment page keeps the booking for 15 minutes, and then cancels it', async ({
  world,
  open,
}) => {
  const page = await open('bea', {path: 'book/cleaning/when'});
  await pickTime(page);
  await page.press('Pay ₱1,000.00 with GCash');
  await page.waitForURL(/checkout/);
  await page.goBack();
  await page.sees('Pay to confirm');

  await world.pass(15);
  await page.sees('It wasn’t paid in time.');
  await page.press('Make a new booking');
  await page.sees('Step 1 of 3');
});

test('after three declines the money is back, and the customer can try another time', async ({
  world,
  open,
}) => {
  await Promise.all([world.pro('rosa'), world.pro('mia')]);
  const id = await world.book(bea);
  const page = await open('bea', {path: `booking/${id}`});
  for (let count = 0; count < 3; count++) await world.decline(id);
  await page.sees('No pro could take this time');
  await page.sees('₱1,000.00 has been returned to your GCash.');
  expect(await world.moves()).toEqual(['capture 100000', 'refund 100000']);

  for (const name of ['Pick another time', 'Sun, 10 Jan', 'Pay ₱1,000.00 with GCash'])
    await page.press(name);
  await onGateway(page);
  await page.sees('Finding your pro');
  expect((await world.booking(id)).day).toBe('2027-01-10');
});

test('an assigned booking gives a gate pass, moves, and cancels with the money returned', async ({
  world,
  open,
}) => {
  const id = await world.assigned(bea, {method: 'card'});
  const page = await open('bea', {
    path: `booking/${id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const {doorCode} = await world.get(paths.visit(id));
  await expect(page.getByRole('img', {name: `Door code ${[...doorCode].join(' ')}`})).toBeVisible();
  await page.press('Gate pass');
  await page.sees('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Liza M\..*Regular cleaning.*Sat, 9 Jan · 10:00 AM/,
  );

  for (const name of ['Reschedule', 'Sun, 10 Jan', '8:00 AM', 'Move to Sun, 10 Jan · 8:00 AM'])
    await page.press(name);
  await page.sees('Free to move or cancel until Sun, 10 Jan · 6:00 AM.');

  await page.press('Cancel booking');
  await page.sees('All ₱1,000.00 goes back to your card.');
  await page.press('Yes, cancel it');
  await page.sees('₱1,000.00 has been returned to your card.');
  expect(await world.moves()).toEqual(['hold 100000', 'release 100000']);
});

test('under 2 hours before, cancelling and help both go to staff', async ({world, open}) => {
  const page = await open('bea', {path: `booking/${await world.assigned(bea)}`});
  await page.sees('Cancel booking');
  await world.goTo('Sat 08:30');
  await page.seesNo('Cancel booking');
  for (const [control, message] of [
    ['Ask to cancel', 'Our street is flooded'],
    ['Get help', 'Is there parking?'],
  ]) {
    await page.press(control);
    await page.field('What happened?').fill(message);
    await page.press('Send to our team');
    await page.sees(`You wrote: ${message}`);
  }
  expect((await world.openCases()).map(({kind}) => kind).sort()).toEqual([
    'help',
    'lateCancellation',
  ]);
});

test('each bad or stale choice is named, and the rest of the form stays', async ({world, open}) => {
  const page = await open('bea', {path: 'book/cleaning'});
  for (const name of ['2 bedrooms', 'Dishwashing', 'Grease trap', 'Choose a time', '7:00 AM'])
    await page.press(name);
  const notes = page.field('Notes for your pro');
  await notes.fill('x'.repeat(501));
  await page.sees('The note is too long. The limit is 500 characters.');
  await notes.fill('Ring twice');
  await page.press('Review');

  await world.db.doc(paths.address('bea', 'home')).update({lat: 0, lng: 0});
  await page.sees('outside our service area');
  await world.db.doc(paths.address('bea', 'home')).update({lat: 14.5652, lng: 121.0301});

  await world.goTo('Sat 07:30');
  await page.sees('That time has passed.');
  await expect(page.control(/^Pay/)).toBeDisabled();
  await page.press('Change');
  await pickTime(page, 'Sun, 10 Jan');

  await world.editCatalogue('cleaning', 'grease-trap', {active: false});
  await page.sees('An add-on you chose is no longer offered');
  await world.editCatalogue('cleaning', 'cleaning-regular-2br', {active: false});
  await page.sees('The service you chose is no longer offered');
  await page.reload();
  for (const name of ['Change', 'Choose a time', 'Review', 'Pay ₱1,200.00 with GCash'])
    await page.press(name);

  const id = await onGateway(page);
  expect((await world.booking(id)).scheduledAt).toBe(at('Sun 10:00'));
  expect((await world.get(paths.visit(id))).notes).toBe('Ring twice');
});

test('a submit whose reply is lost can be sent again, and books once', async ({world, open}) => {
  const page = await open('bea', {path: 'book/cleaning/when'});
  await pickTime(page);
  await page.route('**/bookings', async route => {
    await route.fetch();
    await route.abort();
  });
  await page.press('Pay ₱1,000.00 with GCash');
  await page.sees('We couldn’t reach Ginhawa');
  await page.unroute('**/bookings');
  await page.press('Pay ₱1,000.00 with GCash');
  await onGateway(page);
  expect(await world.rows(world.db.collection('bookings'))).toHaveLength(1);
});

test('a booking can be made with the keyboard alone', async ({world, open}) => {
  const page = await open('bea');
  for (const name of [
    'Massage',
    'Thai',
    'Choose a time',
    'None of these apply',
    '2:00 PM',
    'Review',
    'Pay ₱700.00 with GCash',
    /^Pay$/,
  ]) {
    const control = page.control(name);
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < 90; presses++) {
      if (await control.evaluate(node => node === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await expect(control).not.toHaveCSS('outline-style', 'none');
    await page.keyboard.press('Enter');
  }
  await page.sees('Finding your pro');
  expect(await world.moves()).toEqual(['capture 70000']);
});
