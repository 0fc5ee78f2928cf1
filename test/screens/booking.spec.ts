import {OFFICE} from '../../dev/sample/stories';
import {HOME} from '../../dev/sample/people';
import {LAUNCH_CATALOGUE} from '../../domain/catalogue';
import {paths} from '../../domain/paths';
import {scene} from '../support/photographs';

scene('a new customer looks around', async ({world, open, shoot}) => {
  await world.customer('nico', {name: 'Maximiliano-Bartolome Dimaculangan Reyes', addresses: []});
  const page = await open('nico');
  const {t} = page;
  await page.sees(t('rewards.progress', {done: 0, of: 10}));
  await shoot(page, 'home-new');
  for (const tab of ['bookings', 'favourites']) {
    await page.press(t(`booking.tabs.${tab}`));
    await page.sees(t('booking.book'));
    await shoot(page, `${tab}-empty`);
  }
  for (const {id} of LAUNCH_CATALOGUE) {
    await page.goto(`/book/${id}`);
    await page.press(t('booking.more'));
    await shoot(page, `service-${id}`, {whole: true});
  }
  await page.press(t('booking.about.open'));
  await shoot(page, 'service-about');

  await page.goto('/book/laundry/when');
  await page.press(t('booking.review'));
  await page.sees(t('booking.address.missing'));
  await shoot(page, 'form-no-address');
  await page.goto('/book/gone');
  await page.sees(t('booking.gone'));
  await shoot(page, 'service-retired');
});

scene('booking a massage', async ({world, open, shoot}) => {
  const [bea] = await Promise.all([
    world.customer('bea', {addresses: [HOME, OFFICE]}),
    world.customer('ana'),
    world.pro(),
  ]);
  await world.assigned(world.as('ana'));
  await bea.call('rewards', 'claimReferral', {
    code: (await world.get(paths.customer('ana'))).referralCode,
  });
  const page = await open('bea', {path: 'book/massage'});
  const {t} = page;
  await page.press('90 min');
  await page.press(/^(Woman|Babae)/);
  await shoot(page, 'service');
  await page.press(/^(Hot stones|Mainit na bato)/);
  await page.press(t('booking.chooseTime'));
  await shoot(page, 'health');
  await page.press(/^(Pregnant|Buntis)/);
  await shoot(page, 'health-blocked');
  await page.press(/^(Pregnant|Buntis)/);
  await page.press(t('booking.health.none'));

  await page.press(/, 9 (Jan|Ene)/);
  await page.sees(t('booking.struck'));
  await shoot(page, 'form', {whole: true});
  await page.press(t('common.calendar.open'));
  await shoot(page, 'form-calendar');
  await page.press(t('common.close'));
  await page.press('7:00 PM');
  await page.press(t('booking.review'));
  await page.sees(t('rewards.kind.referral'));
  await shoot(page, 'review');
  await page.context().setOffline(true);
  await page.sees(t('booking.offline'));
  await shoot(page, 'review-offline');
});
