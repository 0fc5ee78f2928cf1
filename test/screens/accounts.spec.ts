import {scene} from '../support/photographs';
import {codeField, enterCode, enterEmail, giveName, signUp} from '../support/signIn';

scene('signing in', async ({world, open, shoot}) => {
  const page = await open(null);
  const {t} = page;
  await page.field(t('auth.phone')).focus();
  await shoot(page, 'sign-in');
  await page.context().setOffline(true);
  await page.sees(t('auth.offline'));
  await page.press(t('auth.sendCode'));
  await shoot(page, 'sign-in-offline', {whole: true});
  await page.context().setOffline(false);

  await page.goto('/invite/NOSUCH99');
  await enterEmail(page, 'maximiliano.bartolome.dimaculangan@ginhawa.example');
  await page.press(t('auth.signIn'));
  await page.sees(t('refusals.passwordWrong'));
  await shoot(page, 'sign-in-email');
  await page.press(t('auth.forgot'));
  await codeField(page).fill('482');
  await shoot(page, 'reset');

  await page.press(t('common.back'));
  await page.press(t('auth.phone'));
  await page.field(t('auth.phone')).fill('0917 123 4567');
  await page.press(t('auth.sendCode'));
  await codeField(page).fill('482');
  await page.press(t('auth.continue'));
  await shoot(page, 'code');
  await enterCode(page, world, '0917 123 4567');
  await giveName(page, 'Nico Reyes');
  await page.sees(t('refusals.codeUnknown'));
  await shoot(page, 'welcome');
});

scene('the account', async ({open, shoot}) => {
  const page = await open(null);
  const {t} = page;
  await signUp(page, {name: 'Maximiliano-Bartolome Dimaculangan Reyes'});
  await page.press(t('booking.tabs.account'));
  await shoot(page, 'account', {whole: true});

  const pages = {
    profile: /Maximiliano/,
    phone: t('auth.phone'),
    email: t('auth.email'),
    password: t('auth.password'),
    ...Object.fromEntries(
      ['Help', 'Terms', 'Privacy', 'Credits'].map(name => [
        name.toLowerCase(),
        t(`account.pages.${name}`),
      ]),
    ),
    delete: t('account.delete.title'),
  };
  for (const [name, row] of Object.entries(pages)) {
    await page.press(row);
    await page.control(t('common.back')).waitFor();
    await shoot(page, `account-${name}`, {whole: true});
    await page.press(t('common.back'));
  }
  await page.press(t('account.signOut.title'));
  await shoot(page, 'sign-out');
});

scene('past bookings of people who have left', async ({world, open, shoot}) => {
  const [bea, ana, liza, tess] = await Promise.all([
    world.customer(),
    world.customer('ana'),
    world.pro(),
    world.staff(),
  ]);
  const [beas, anas] = [await world.completed(bea), await world.completed(ana)];
  async function view(uid, bookingId, name) {
    const page = await open(uid, {path: `booking/${bookingId}`});
    await page.sees((await world.booking(bookingId)).code);
    await shoot(page, name, {whole: true});
  }

  await ana.call('accounts', 'deleteAccount', {});
  await view('liza', anas, 'job-customer-left');
  await world.pass(8 * 24 * 60);
  for (const {providerId, week, total} of await world.rows(world.db.collection('payouts'))) {
    await tess.call('staff', 'markWeekPaid', {providerId, week, total, reference: 'TX-1'});
  }
  await liza.call('accounts', 'deleteAccount', {});
  await view('bea', beas, 'booking-pro-left');
  await view('tess', anas, 'console-both-left');
});

scene('leaving a changed profile', async ({world, open, shoot}) => {
  await world.customer();
  const page = await open('bea', {path: 'account/profile'});
  await page.field(page.t('auth.name')).fill('Bea Reyes');
  await page.press(page.t('common.back'));
  await page.sees(page.t('common.unsaved.title'));
  await shoot(page, 'profile-unsaved');
});
