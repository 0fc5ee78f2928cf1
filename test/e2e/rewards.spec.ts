import {paths} from '../../domain/paths';
import {expect, onGateway, test} from '../support/browser';
import {pickTime} from '../support/customerSteps';

let bea;
test.beforeEach(async ({world}) => {
  [bea] = await Promise.all([world.customer(), world.pro('liza', {rating: [4, 1]})]);
});

test('acceptance 4: after 10 completed bookings, the 11th shows ₱400 off', async ({
  world,
  open,
}) => {
  for (let count = 0; count < 9; count++) await world.completed(bea);
  const page = await open('bea');
  await page.sees('9 of 10');
  await world.completed(bea);
  await page.sees('You earned ₱400.00 off');
  await page.press('Lovely');
  await page.sees('₱400.00 off your next booking');

  await page.goto('/book/cleaning/when');
  await pickTime(page, 'Wed, 20 Jan');
  await page.sees(/^Loyalty discount\s*−₱400.00$/);
  await page.press('Pay ₱600.00 with GCash');
  expect(await world.payments(await onGateway(page))).toMatchObject([{amount: 600_00}]);
});

test('acceptance 6: a customer can share their referral code, but not use it', async ({
  world,
  open,
}) => {
  const {referralCode} = await world.get(paths.customer('bea'));
  const page = await open('bea', {
    path: 'account',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.press(/^Rewards/);
  await page.press('Share my code');
  await page.sees('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/invite/${referralCode}`,
  );

  await page.field('A friend’s code').fill(referralCode.toLowerCase());
  await page.press('Use this code');
  await page.sees('That is your own code.');
  expect(await world.discountsOf('bea')).toEqual([]);
});

test('acceptance 11: five stars and the favourite toggle put the pro in Favourites, with a new average', async ({
  world,
  open,
}) => {
  const page = await open('bea', {path: `booking/${await world.completed(bea)}`});
  for (const name of ['Rate Liza', '5 out of 5 stars', 'Thorough', 'Add Liza to favourites'])
    await page.press(name);
  await page.field('Add a comment (optional)').fill('<b>Spotless</b>');
  await page.press('Send rating');
  await page.press('Book Liza again');
  await page.sees('When Liza is free');

  await page.goto('/favourites');
  await page.sees('4.5 (2)');
  await page.press('Book again');
  await page.sees('Pay ₱1,000.00 with GCash');
  await page.press('Close');
  await page.press('Liza M.');
  await page.sees('<b>Spotless</b>');
  expect(await world.get(paths.provider('liza'))).toMatchObject({ratingAvg: 4.5, ratingCount: 2});
});

test('a rating edited down offers to block the pro, which Account can undo', async ({
  world,
  open,
}) => {
  const bookingId = await world.completed(bea);
  await bea.call('rewards', 'rate', {bookingId, stars: 4, tags: [], comment: 'Fine'});
  const page = await open('bea', {path: `booking/${bookingId}`});
  await page.press('Edit your rating');
  await expect(page.field('Add a comment (optional)')).toHaveValue('Fine');
  for (const name of [
    '2 out of 5 stars',
    'Send rating',
    'Don’t match me with this pro again',
    'Block this pro',
  ])
    await page.press(name);
  await page.sees('You won’t be matched with Liza');
  expect(await world.get(paths.provider('liza'))).toMatchObject({ratingAvg: 3, ratingCount: 2});

  await page.goto('/account');
  await page.press(/^Blocked pros/);
  await page.press('Unblock');
  await page.sees('Nobody is blocked');
});
