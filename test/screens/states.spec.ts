import {paths} from '../../domain/paths';
import {scene} from '../support/photographs';

scene('waiting, failing and paying', async ({world, open, shoot}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  await world.completed(bea);
  const page = await open('bea');
  const {t} = page;
  await page.sees(t('rebook.isFree', {name: 'Liza'}));

  let fail;
  const failing = new Promise(resolve => (fail = resolve));
  await page.route('**/asia-southeast1/bookings', route => failing.then(() => route.abort()));
  await page.reload();
  await page.press(t('rebook.open'));
  await shoot(page, 'loading', {loading: true});
  fail();
  await page.sees(t('common.failed.title'));
  await shoot(page, 'failed');

  await page.unroute('**/asia-southeast1/bookings');
  await page.press(t('common.retry'));
  await page.sees(t('rebook.whenFree', {name: 'Liza'}));
  await world.db.doc(paths.address('bea', 'home')).delete();
  await page.sees(t('rebook.addressGone'));
  await shoot(page, 'again-no-address');

  await page.goto((await world.submit(bea)).checkoutUrl);
  await shoot(page, 'gateway');
});

scene('starting', async ({world, open, shoot}) => {
  await world.customer();
  const page = await open(null);
  const {t} = page;
  await page.sees(t('auth.sendCode'));
  let fail;
  const failing = new Promise(resolve => (fail = resolve));
  await page.route('**/asia-southeast1/accounts', route => failing.then(() => route.abort()));
  await Promise.all([
    page.waitForRequest(request => request.postData()?.includes('"enter"')),
    page.goto('/?as=bea'),
  ]);
  await shoot(page, 'start', {loading: true});
  fail();
  await page.sees(t('common.otherAccount'));
  await shoot(page, 'start-failed');

  await page.unroute('**/asia-southeast1/accounts');
  await page.press(t('common.retry'));
  await page.sees(t('booking.need'));
});

scene('a screen that crashes', async ({world, open, shoot}) => {
  await world.customer();
  await world.db.doc(paths.category('nails')).update({variants: null});
  const page = await open('bea', {expectedError: /Cannot read properties of null/});
  await page.sees(page.t('common.crashed.title'));
  await shoot(page, 'crashed');

  await world.loadCatalogue();
  await page.press(page.t('common.retry'));
  await page.sees(page.t('booking.untilNoon'));
});
