import {HOME} from '../../dev/sample/people';
import {at} from '../support/browser';
import {scene} from '../support/photographs';

const KAPITOLYO = {
  ...HOME,
  text: '18 Brixton Street',
  lat: 14.5717,
  lng: 121.0594,
  city: 'Pasig',
  area: 'Kapitolyo',
};

scene("a pro's schedule and hours", async ({world, open, shoot}) => {
  const [bea] = await Promise.all([
    world.customer(),
    world.pro('liza', {healthCheckExpiresAt: '2027-01-20'}),
  ]);
  const laundry = {variantId: 'laundry-fold-8kg', sameDay: true, scheduledAt: at('Fri 18:00')};
  await world.assigned(bea, {scheduledAt: at('Sat 08:00'), addOnIds: ['dishwashing']});
  await world.assigned(bea, {
    variantId: 'cleaning-deep-studio',
    scheduledAt: at('Sat 13:00'),
    address: KAPITOLYO,
  });
  await world.steps(await world.assigned(bea, laundry), 'setOff');
  const page = await open('liza');
  const {t} = page;
  await page.sees(t('pro.jobs.now'));
  await shoot(page, 'pro-jobs-busy', {whole: true});
  await page.press(t('pro.tabs.schedule'));
  await page.press(/, 9 /);
  await page.sees(/3 km/);
  await shoot(page, 'pro-schedule', {whole: true});
  await page.press(/, 10 /);
  await shoot(page, 'pro-schedule-free');

  await page.press(t('pro.hours.title'));
  await page.press(/^(Saturday|Sabado)/);
  await page.press(t('pro.hours.kind.part'));
  await page.press(t('pro.hours.everyDay'));
  await shoot(page, 'pro-shift');
  await page.press(t('common.save'));
  await page.press(t('pro.hours.daysOff'));
  await page.press(/, 9 (Jan|Ene)$/);
  await shoot(page, 'pro-days-off');
  await page.press(t('common.save'));
  await page.seesNo(t('pro.hours.noDaysOff'));
  await shoot(page, 'pro-hours', {whole: true});
});

scene("a pro's earnings and profile", async ({world, open, shoot}) => {
  const [bea] = await Promise.all([
    world.customer(),
    world.pro('liza', {
      rating: [4.9, 212],
      businessName: 'Kintab Home Care',
      payoutAccount: {kind: 'gcash', bank: '', holder: 'Liza Mendoza', number: '+639171234567'},
    }),
  ]);
  const bookingId = await world.completed(bea);
  await bea.call('rewards', 'rate', {
    bookingId,
    stars: 5,
    tags: ['thorough'],
    comment: 'The kitchen shines.',
  });
  for (const [variantId, time] of [
    ['cleaning-regular-1br', 'Tue 10:00'],
    ['cleaning-deep-1br', 'Thu 10:00'],
    ['cleaning-regular-2br', '2027-01-15 10:00'],
  ]) {
    await world.completed(bea, {variantId, scheduledAt: at(time)});
  }
  await world.db
    .doc('payouts/liza_2027-01-04')
    .update({paidAt: at('Mon 15:00'), reference: 'GC-20418'});
  const page = await open('liza', {path: 'earnings'});
  const {t} = page;
  await page.sees(t('pro.earnings.earlier'));
  await shoot(page, 'pro-earnings', {whole: true});
  await page.press(t('pro.earnings.previous'));
  await shoot(page, 'pro-earnings-paid');
  await page.press(t('pro.tabs.profile'));
  await shoot(page, 'pro-profile', {whole: true});
  await page.press(t('pro.reviews.title'));
  await page.sees('The kitchen shines.');
  await shoot(page, 'pro-reviews');

  await page.goto('/');
  await page.sees(t('pro.jobs.noneOpen'));
  await shoot(page, 'pro-jobs-none');
  await page.press(t('pro.availability.open.title'));
  await page.sees(t('pro.availability.switchedOff.why'));
  await page.context().setOffline(true);
  await page.sees(t('pro.offline.jobs'));
  await shoot(page, 'pro-jobs-offline');
});

scene('a newly invited pro', async ({world, open, shoot}) => {
  const name = 'Maria Concepcion Dimaculangan-Villanueva';
  await world.pro('nena', {
    name,
    verified: false,
    healthCheckExpiresAt: null,
    homeLat: null,
    homeLng: null,
    categoryIds: ['nails'],
  });
  await world.db.doc('users/nena').update({photo: null});
  await world.db.doc('providers/nena').update({hasPhoto: false});
  const page = await open('nena');
  const {t} = page;
  await page.sees(t('pro.setUp.title'));
  await shoot(page, 'pro-new', {whole: true});
  await page.press(t('pro.setUp.photo.title'));
  await shoot(page, 'pro-card');
  await page.press(t('common.close'));
  await page.press(t('pro.setUp.payout.title'));
  await page.press(t('pro.account.kind.bank'));
  await page.press(t('common.save'));
  await shoot(page, 'pro-payout-account');
  await page.press(t('common.close'));
  await page.press(t('pro.setUp.home.title'));
  await page.sees(t('pro.home.body'));
  await shoot(page, 'pro-home-pin');
  await page.press(t('common.back'));
  await page.press(t('pro.tabs.earnings'));
  await shoot(page, 'pro-earnings-none');
  await page.press(t('pro.tabs.profile'));
  await shoot(page, 'pro-profile-new', {whole: true});
});
