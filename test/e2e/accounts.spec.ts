import {HOME, SAMPLE_PASSWORD} from '../../dev/sample/people';
import {paths} from '../../domain/paths';
import {expect, onGateway, test} from '../support/browser';
import {pickTime} from '../support/customerSteps';
import {
  codeField,
  codeSentTo,
  enterCode,
  enterEmail,
  giveName,
  PASSWORD,
  signInByCode,
  signUp,
} from '../support/signIn';

const BEA = 'bea@ginhawa.example';
const PHONE = '0917 123 4567';

const userNamed = async (world, name) =>
  (await world.rows(world.db.collection('users').where('name', '==', name)))[0];
const seesHome = page => page.sees('0 of 10');

async function signInByPassword(page, email, password) {
  await enterEmail(page, email);
  await page.field('Password').fill(password);
  await page.press('Sign in');
}

async function signOut(page) {
  await page.press('Sign out');
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await page.sees('Sign in or create an account');
}

test('acceptance 5: a friend who signs up from a referral link gets ₱100.00 off, and completing rewards it', async ({
  world,
  open,
}) => {
  await Promise.all([world.customer(), world.pro()]);
  const {referralCode} = await world.get(paths.customer('bea'));
  const page = await open(null, {path: `invite/${referralCode}`});
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(page.field('Referral code (optional)')).toHaveValue(referralCode);
  await signUp(page);
  await seesHome(page);
  await expect(page).toHaveURL('/');

  const {id} = await userNamed(world, 'Nico Reyes');
  expect(await world.get(paths.referral(id))).toMatchObject({
    refereeName: 'Nico R.',
    status: 'pending',
  });
  await world.db.doc(paths.address(id, HOME.id)).set(HOME);
  await page.goto('/book/cleaning/when');
  await pickTime(page);
  await page.sees('₱100.00');
  await page.press('Pay ₱900.00 with GCash');
  const bookingId = await onGateway(page);
  await expect.poll(() => world.offersTo('liza')).toHaveLength(1);
  await world.finish(await world.accept(bookingId));
  expect(await world.get(paths.referral(id))).toMatchObject({status: 'rewarded'});
});

test('a phone sign-up gets past a bad number, a lost call, a wrong code, a reload and a bad referral code', async ({
  world,
  open,
}) => {
  const page = await open(null);
  await page.field('Mobile number').fill('0917 123');
  await page.press('Send me a code');
  await page.sees(page.t('refusals.badPhone'));

  await page.field('Mobile number').fill(PHONE);
  await page.route('**/accounts', route => route.abort());
  await page.press('Send me a code');
  await page.sees(page.t('common.errors.unreachable'));
  await page.unrouteAll();
  await page.press('Try again');

  await expect(page.control(/^New code in \d+ s/)).toBeDisabled();
  await codeField(page).pressSequentially(
    (await codeSentTo(world, PHONE)) === '000000' ? '111111' : '000000',
  );
  await page.sees('That code is wrong. Tries left: 4.');
  await page.reload();
  await page.sees('+63 917 123 4567');
  await world.pass(1);
  await page.press('Send a new code');
  await page.sees('A new code is on its way');
  await codeField(page).fill((await world.inbox())[0].text);

  await page.field('Referral code (optional)').fill('NOSUCH99');
  await giveName(page, '  Nico   Reyes ');
  await page.sees(page.t('refusals.codeUnknown'));
  await page.press('Go on without a code');
  await seesHome(page);
  expect(await userNamed(world, 'Nico Reyes')).toMatchObject({
    role: 'customer',
    phone: '+639171234567',
  });
});

test('resetting a password signs the other devices out, and only the new one works', async ({
  world,
  open,
}) => {
  await world.customer();
  const [page, other] = [await open(null), await open('bea')];
  await seesHome(other);
  await enterEmail(page, ' Bea@Ginhawa.example');
  await page.press('Forgot password?');
  await enterCode(page, world, BEA);
  await page.field('New password').fill('short');
  await page.press('Save password');
  await page.sees('Use 8 to 128 characters.');
  await page.field('New password').fill(PASSWORD);
  await page.press('Save password');
  await seesHome(page);

  await signInByPassword(other, BEA, SAMPLE_PASSWORD);
  await other.sees(page.t('refusals.passwordWrong'));
  await signInByPassword(other, BEA, PASSWORD);
  await seesHome(other);
});

test('an invited pro who proves their e-mail lands on Jobs', async ({world, open}) => {
  await (
    await world.staff()
  ).call('staff', 'invite', {contact: 'joy@ginhawa.example', role: 'pro'});
  const page = await open(null);
  await signInByCode(page, world, 'joy@ginhawa.example', 'Joy Abad');
  await expect(page.control('Jobs')).toBeVisible();
  expect(await world.rows(world.db.collection('proCards'))).toMatchObject([{name: 'Joy A.'}]);
});

test('a customer changes their name, phone and password, and signing out leaves nothing on the device', async ({
  world,
  open,
}) => {
  await world.customer();
  const page = await open('bea', {path: 'account'});
  await page.press('Bea Santos');
  await page.field('Full name').fill('Bea Santos-Cruz');
  await page.press('Save');
  await page.press('Mobile number');
  await page.field('Mobile number').fill(PHONE);
  await page.press('Send me a code');
  await enterCode(page, world, PHONE);
  await expect(page.control('Mobile number +63 917 123 4567')).toBeVisible();
  await page.press('Password');
  await page.press('Send me a code');
  await enterCode(page, world, BEA);
  await page.field('New password').fill(PASSWORD);
  await page.press('Save password');

  const saved = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(await saved()).toContain('Santos-Cruz');
  await signOut(page);
  await expect.poll(saved).not.toMatch(/bea|Santos|917/);
  await signInByPassword(page, BEA, PASSWORD);
  await seesHome(page);
});

test('the web address for deletion leads there after sign-in, and waits for an open booking', async ({
  world,
  open,
}) => {
  const bea = await world.customer();
  const {bookingId} = await world.submit(bea);
  const page = await open(null, {path: 'delete-account'});
  await signInByCode(page, world, BEA);
  await page.press('Delete my account');
  await page.press('Delete for good');
  await page.sees(page.t('refusals.bookingStillOpen'));

  await bea.call('bookings', 'cancel', {bookingId});
  await page.press('Delete for good');
  await page.sees('Your account is deleted');
  await signUp(page, {email: BEA, name: 'Bea Again'});
  await seesHome(page);
  expect((await userNamed(world, 'Bea Again')).id).not.toBe('bea');
});

test("the browser's Back asks before it drops a changed profile, and Save leaves without asking", async ({
  world,
  open,
}) => {
  await world.customer();
  const page = await open('bea');
  await page.press('Account');
  await page.press(/Bea Santos/);
  await page.field('Full name').fill('Bea Reyes');
  await page.goBack();
  await page.sees('Leave without saving?');
  await page.press('Not now');
  await expect(page).toHaveURL(/account\/profile$/);
  await page.press('Save');
  await page.sees('Sign out');
  await page.sees('Bea Reyes');
  await expect(page).toHaveURL(/account$/);
});
