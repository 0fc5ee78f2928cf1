import {newProvider} from '../../domain/model/provider';
import {paths} from '../../domain/paths';
import {daysFrom} from '../../domain/time';
import {at, expect, test} from '../support/browser';
import {DESK} from '../support/consoleSteps';

test('the second of two editors is told, keeps what they typed, and overwrites only by choice', async ({
  world,
  open,
}) => {
  await Promise.all([world.staff(), world.staff('paolo')]);
  const [tess, paolo] = await Promise.all(
    ['tess', 'paolo'].map(id => open(id, {...DESK, path: 'catalogue/laundry'})),
  );
  for (const page of [tess, paolo]) await page.press('Wash and fold, up to 5 kg');
  await tess.field('Price').fill('399');
  await paolo.field('Price').fill('420');
  await paolo.field('Hours of notice').fill('4');
  await paolo.press('Save');

  await tess.sees('A colleague saved this category first.');
  await expect(tess.control('Save')).toBeHidden();
  await tess.reload();
  await tess.press('Compare');
  await expect(tess.getByRole('dialog')).toContainText(/5 kg · Price\s*Theirs\s*420\s*Yours\s*399/);
  await tess.press('Keep mine');
  await tess.press('Save');

  await expect(paolo.field('Price')).toHaveValue('399');
  const {variants, revision} = await world.get(paths.category('laundry'));
  expect([variants[0], revision]).toMatchObject([{priceMin: 399_00, noticeHours: 4}, 3]);
});

test('on a phone, staff answer, reassign, find and cancel, until they are removed', async ({
  world,
  open,
}) => {
  const [bea, paolo] = await Promise.all([
    world.customer(),
    world.staff('paolo'),
    world.staff(),
    world.pro('liza', {rating: [5, 20]}),
    world.pro('rosa', {name: 'Rosa Villanueva'}),
  ]);
  const bookingId = await world.assigned(bea);
  await world.assigned(bea, {variantId: 'laundry-fold-5kg', scheduledAt: at('Sun 10:00')});
  const page = await open('tess');
  await page.sees('All clear');

  await bea.call('bookings', 'askForHelp', {
    bookingId,
    requestId: 'one',
    message: 'May I have another pro?',
  });
  await page.press('Regular cleaning,');
  await page.press('Reassign');
  await page.press('Assign: Rosa V.');
  await page.press('Assign Rosa V.');
  await page.sees('Staff assigned Rosa Villanueva');
  await page.press('Answer');
  await page.field('Your answer').fill('Rosa is coming.');
  await page.press('Send the answer');
  await page.sees('Staff wrote: Rosa is coming.');
  await page.goBack();
  await page.sees('All clear');

  for (const name of ['Bookings', 'Any day', 'Sun, 10 Jan']) await page.press(name);
  await page.sees('Wash and fold');
  await page.seesNo('Regular cleaning');
  const {code} = await world.booking(bookingId);
  await page.field('Code, phone or e-mail').fill(code.toLowerCase().replace('-', ' '));
  for (const name of ['Search', 'Regular cleaning,', 'Cancel']) await page.press(name);
  await page.field('The pro earns in all').fill('150');
  await page.field('Reason').fill('The street is flooded.');
  await page.press('Cancel the booking');
  await page.sees('Cancelled by staff');
  expect(await world.booking(bookingId)).toMatchObject({providerId: 'rosa', payout: 150_00});

  await paolo.call('staff', 'removeStaff', {userId: 'tess'});
  await expect(page.control(page.t('auth.sendCode'))).toBeVisible();
});

test('at a desk each view has its address, Back retraces them, and a narrow window keeps the view', async ({
  world,
  open,
}) => {
  await Promise.all([world.staff(), world.pro(), world.pro('rosa', {name: 'Rosa Villanueva'})]);
  const page = await open('tess', DESK);
  const trail = [
    ['Pros', '/pros', 'health checks that expire'],
    ['Liza M.', '/pros/liza', 'Liza Mendoza'],
    ['Rosa V.', '/pros/rosa', 'Rosa Villanueva'],
    ['Bookings', '/bookings', 'No bookings yet'],
    ['Refunds', '/refunds', 'No refunds here'],
  ];
  for (const [name, path] of trail) {
    await page.press(name);
    await expect(page).toHaveURL(path);
  }
  for (const [, path, words] of trail.reverse().slice(1)) {
    await page.goBack();
    await page.sees(words);
    await expect(page).toHaveURL(path);
  }
  await page.press('Liza M.');
  await page.setViewportSize({width: 390, height: 844});
  await page.seesNo('Rosa V.');
  await page.sees('Liza Mendoza');
  await page.press('Back');
  await page.sees('Rosa V.');
});

test('pros come a page at a time, with the health check that ends first on top', async ({
  world,
  open,
}) => {
  const pros = daysFrom('2027-01-07', 45).map((healthCheckExpiresAt, index) => ({
    ...newProvider(`pro-${99 - index}`),
    ...{name: `Pro ${index + 1}`, verified: true, healthCheckExpiresAt},
  }));
  await Promise.all([
    world.staff(),
    ...pros.map(pro => world.db.doc(paths.provider(pro.id)).set(pro)),
  ]);
  const page = await open('tess', {...DESK, path: 'pros'});
  const rows = page.getByRole('button', {name: /^Pro \d/});
  await expect(rows.first()).toContainText(/Pro 1\D.*Health ended 7 Jan/);
  await expect(page.control('Pro 45')).toBeHidden();
  for (let row = 5; row <= 45; row += 5) await page.control(`Pro ${row}`).scrollIntoViewIfNeeded();
  await expect(page.control('Pro 45')).toBeInViewport();
});

test('a refund that the gateway will not make is recorded as sent another way', async ({
  world,
  open,
}) => {
  const [bea, tess] = await Promise.all([world.customer(), world.staff(), world.pro()]);
  const bookingId = await world.completed(bea, {method: 'card'});
  const [{id: paymentId}] = await world.payments(bookingId);
  await world.goTo('2027-04-01 10:00');
  await tess.call('staff', 'refund', {
    bookingId,
    paymentId,
    requestId: 'late',
    amount: 300_00,
    payout: 800_00,
    reason: 'Scratched floor',
  });

  const [staff, customer] = await Promise.all(
    ['tess', 'bea'].map(id => open(id, {path: `booking/${bookingId}`})),
  );
  await customer.sees('We still owe you ₱300.00');
  await staff.press('Sent another way');
  await staff.field('Reference or reason').fill('Bank transfer 4471');
  await staff.press('Record ₱300.00 as sent');
  await customer.sees('Our team has sent you ₱300.00 directly.');
  expect(await world.openCases()).toEqual([]);
});
