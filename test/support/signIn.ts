/** Gets through the real sign-in screens, on a page that is signed out and shows Sign-in. */
import {readContact} from '../../domain/contact';

export const PASSWORD = 'a long enough password';

/** The newest code that went to a phone or an e-mail, however that is written. */
export async function codeSentTo(world, contact) {
  const {value} = readContact(contact);
  const {text} = (await world.inbox()).find(
    ({to, text}) => to === value && text.includes('Ginhawa code'),
  );
  return text.match(/\d{6}/)[0];
}

export const codeField = page => page.field(page.t('auth.code.label', {digits: 6}));

export async function enterCode(page, world, contact) {
  await codeField(page).waitFor();
  await codeField(page).fill(await codeSentTo(world, contact));
}

export async function enterEmail(page, email) {
  await page.getByRole('radio', {name: page.t('auth.email')}).click();
  await page.field(page.t('auth.emailAddress')).fill(email);
}

/** On the welcome that a new account gets. */
export async function giveName(page, name) {
  await page.field(page.t('auth.name')).fill(name);
  await page.press(page.t('auth.continue'));
}

/** A new customer, by e-mail and password. */
export async function signUp(
  page,
  {name = 'Nico Reyes', email = 'nico@ginhawa.example', password = PASSWORD} = {},
) {
  await enterEmail(page, email);
  await page.press(page.t('auth.needAccount'));
  await page.field(page.t('auth.newPassword')).fill(password);
  await page.press(page.t('auth.signUp'));
  await giveName(page, name);
}

/** `contact` is a phone number or an e-mail address. A new account needs a `name`. */
export async function signInByCode(page, world, contact, name = '') {
  if (contact.includes('@')) {
    await enterEmail(page, contact);
    await page.press(page.t('auth.mailCode'));
  } else {
    await page.field(page.t('auth.phone')).fill(contact);
    await page.press(page.t('auth.sendCode'));
  }
  await enterCode(page, world, contact);
  if (name) await giveName(page, name);
}
