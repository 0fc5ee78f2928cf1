import {addSampleChat} from '../../dev/sample/chats';
import {HOME} from '../../dev/sample/people';
import {standInsOn} from '../../dev/standIns/onStack';
import {stackPorts} from '../../dev/stack/environment';
import {at, expect, test} from '../support/browser';
import {restartOffline, sendPhoto, sendText} from '../support/chatSteps';

let bookingId;

test.beforeEach(async ({world}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  bookingId = await world.assigned(bea);
  await addSampleChat(world.db, bookingId);
});

const savedKeys = (page, uid) =>
  page.evaluate(
    prefix =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .join(' '),
    `ginhawa/1/${uid}/`,
  );

for (const [role, uid, otherUid] of [
  ['customer', 'bea', 'liza'],
  ['pro', 'liza', 'bea'],
]) {
  test(`a ${role} who starts with no connection has the booking and its chat, and what they write goes out later`, async ({
    open,
  }) => {
    const chat = `booking/${bookingId}/chat`;
    // Only the first screen is ever opened with a connection.
    const [page, other] = await Promise.all([open(uid), open(otherUid, {path: chat})]);
    for (const record of ['private/visit', '/thread/']) {
      await expect.poll(() => savedKeys(page, uid)).toContain(record);
    }

    await restartOffline(page, '');
    await expect(page.text(/^You are offline/)).toHaveCount(1);
    await page.press(/10:00 AM/);
    await page.sees(HOME.text);
    await page.press('Chat');
    await page.sees('Salamat po!');
    await sendText(page, 'This is the unit');
    await sendPhoto(page);
    await page.field('Message').fill('Half writ');

    await restartOffline(page, chat);
    await expect(page.text('Pending')).toHaveCount(2);
    await expect(page.field('Message')).toHaveValue('Half writ');
    const photo = await page.control('View photo').locator('img').getAttribute('src');

    await page.press('Back');
    await page.context().setOffline(false);
    await other.press('View photo');
    await expect(other.getByRole('dialog').locator('img')).toHaveAttribute('src', photo);
    await other.press('Close');
    await expect(other.text('This is the unit')).toHaveCount(1);
    await sendText(other, 'Got it');
    await page.sees('Got it');
  });
}

test('the clock is set by the server again on returning to the app, and holds through an offline start', async ({
  world,
  open,
}) => {
  const path = `booking/${bookingId}`;
  const page = await open('bea', {path});
  await page.sees('Tomorrow · 10:00 AM');
  // The world's own clock would tell the page.
  await standInsOn(world.db, stackPorts()).clock.set(at('Sat 06:00'));
  for (const state of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {value, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
  await page.sees('Today · 10:00 AM');

  await world.clock.set(at('Sun 06:00'));
  await page.sees('Yesterday · 10:00 AM');
  await restartOffline(page, path);
  await page.sees('Yesterday · 10:00 AM');
});

test('signing out warns of an unsent message, and leaves nothing of the user’s on the device', async ({
  open,
}) => {
  const path = `booking/${bookingId}/chat`;
  const page = await open('bea', {path});
  await page.sees('Salamat po!');
  await expect.poll(() => savedKeys(page, 'bea')).toContain('openBookings');
  await restartOffline(page, path);
  await sendText(page, 'Never mind');
  await page.press('Back');
  await page.press('Account');
  await page.press('Sign out');
  await page.sees('1 message hasn’t been sent yet');
  expect(await savedKeys(page, 'bea')).toContain('outbox/');
  await page.press('Sign out');
  await expect.poll(() => savedKeys(page, 'bea')).toBe('');
});
