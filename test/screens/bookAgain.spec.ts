import {paths} from '../../domain/paths';
import {at} from '../support/browser';
import {scene} from '../support/photographs';

const name = 'Liza';

async function regular(world, completedCount) {
  const [bea] = await Promise.all([world.customer(), world.pro('liza', {rating: [4.9, 212]})]);
  await world.db.doc(paths.customer('bea')).update({completedCount});
  const id = await world.completed(bea, {addOnIds: ['dishwashing'], scheduledAt: at('Sat 09:00')});
  await world.goTo('Mon 09:41');
  return {bea, id};
}

scene('booking again', async ({world, open, shoot}) => {
  const {bea, id: rebookOf} = await regular(world, 6);
  const page = await open('bea');
  const {t} = page;
  await page.sees(t('rebook.isFree', {name}));
  await shoot(page, 'home');
  await page.press(t('rebook.open'));
  await page.sees(t('rebook.whenFree', {name}));
  await shoot(page, 'again');
  await page.press(t('rebook.changeDetails'));
  await shoot(page, 'again-details');
  await page.press(t('common.done'));
  await page.press(t('rebook.changeAddress'));
  await shoot(page, 'again-address');

  await world.editCatalogue('cleaning', 'cleaning-regular-1br', {
    priceMin: 1100_00,
    priceMax: 1100_00,
  });
  const id = await world.book(bea, {rebookOf, addOnIds: ['dishwashing']});
  await page.goto(`/booking/${id}`);
  await page.sees(t('status.matching.asking', {name}));
  await shoot(page, 'again-asking');
  await world.decline(id);
  await page.reload();
  await page.sees(t('status.choice.declined', {name}));
  await shoot(page, 'again-declined');
  await page.press(t('rebook.findAnother'));
  await shoot(page, 'again-new-price');

  await world.db.doc(paths.provider('liza')).update({available: false});
  await page.goto('/');
  await page.press(t('rebook.open'));
  await page.sees(t('rebook.todaysPrice'));
  await shoot(page, 'again-unavailable');
});

scene('rating, favourites and rewards', async ({world, open, shoot}) => {
  const {bea, id} = await regular(world, 9);
  const ana = await world.customer('ana', {name: 'Ana Cruz'});
  await ana.call('rewards', 'claimReferral', {
    code: (await world.get(paths.customer('bea'))).referralCode,
  });
  const page = await open('bea');
  const {t} = page;
  await page.sees(t('rewards.earned.body'));
  await shoot(page, 'reward-earned');
  await page.press(t('rewards.earned.close'));
  await page.press(t('booking.tabs.bookings'));
  await page.press(t('booking.list.past'));
  await shoot(page, 'bookings-past');

  await page.goto(`/booking/${id}/rate`);
  await page.press(t('common.stars', {average: 5}));
  await page.press(t('common.tags.onTime'));
  await page.field(t('rewards.rate.comment')).fill('Maaga dumating at maingat sa gamit.');
  await page.press(t('rewards.rate.favourite', {name}));
  await shoot(page, 'rate');
  await page.press(t('rewards.rate.send'));
  await page.sees(t('rewards.rate.thanksBody'));
  await shoot(page, 'rate-thanks');

  for (const [path, words] of [
    ['favourites', t('rebook.isFree', {name})],
    ['pro/liza', 'Maaga dumating'],
    ['rewards', 'Ana C.'],
  ]) {
    await page.goto(`/${path}`);
    await page.sees(words);
    await shoot(page, path.replace('/liza', '-page'));
  }
  await bea.call('rewards', 'blockPro', {providerId: 'liza', blocked: true});
  await page.goto('/blocked');
  await page.sees('Liza M.');
  await shoot(page, 'blocked');
});
