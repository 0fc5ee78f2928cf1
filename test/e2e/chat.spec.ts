import {FieldValue} from 'firebase-admin/firestore';
import {addSampleChat} from '../../dev/sample/chats';
import {chatPaths} from '../../domain/model/chat';
import {paths} from '../../domain/paths';
import {at, expect, test} from '../support/browser';
import {sendText} from '../support/chatSteps';

let bea, liza, bookingId, chat;

test.beforeEach(async ({world}) => {
  [bea, liza] = await Promise.all([world.customer(), world.pro()]);
  bookingId = await world.assigned(bea);
  chat = {path: `booking/${bookingId}/chat`};
});

test('acceptance 10: a message sent offline is pending, and is delivered when the connection returns', async ({
  open,
}) => {
  const [customer, pro] = await Promise.all([
    open('bea', {path: `booking/${bookingId}`}),
    open('liza', chat),
  ]);
  await customer.press('Chat');
  await customer.sees('No messages yet');
  await customer.context().setOffline(true);
  await customer.sees('You are offline. Messages will send when you are back.');
  await sendText(customer, 'Take the second lift');
  await customer.sees('Pending');
  await pro.sees('No messages yet');

  await customer.context().setOffline(false);
  await customer.sees(/^Sent 8:0\d AM/);
  await customer.seesNo('Pending');
  await expect(pro.text('Take the second lift')).toHaveCount(1);
  await expect(customer.text('Take the second lift')).toHaveCount(1);
});

test('news and messages are announced on any screen, counted until read, and open the right screen', async ({
  world,
  open,
}) => {
  const [customer, pro] = await Promise.all([open('bea'), open('liza', chat)]);
  const pushed = [];
  customer.on('console', line => line.text().startsWith('Push:') && pushed.push(line.text()));
  await customer.press('Notifications (1 unread)');
  await customer.press('You have a pro');
  await customer.press('Chat');
  await customer.sees('No messages yet');
  await customer.press('Back');

  await pro.press('On my way');
  await expect(customer.control('Chat (1 unread)')).toBeVisible();
  await customer.press('Message from Liza M.');
  await customer.field('Message').fill('See you');
  await customer.field('Message').press('Enter');
  await pro.sees('See you');
  await customer.press('Back');
  await expect(customer.control(/^Chat$/)).toBeVisible();

  await customer.press('Back');
  await customer.press('Back');
  await expect(customer.control(/^Notifications$/)).toBeVisible();
  await world.steps(bookingId, 'setOff');
  await customer.press('Your pro has set off');
  await expect(customer).toHaveURL(`/booking/${bookingId}`);
  expect(pushed).toEqual([
    expect.stringContaining('On my way'),
    expect.stringContaining('Your pro has set off'),
  ]);
});

test('a message for a pro who was replaced meanwhile fails, and a tap sends it to the new pro', async ({
  world,
  open,
}) => {
  const [customer, tess] = await Promise.all([open('bea', chat), world.staff()]);
  await addSampleChat(world.db, bookingId);
  await customer.sees('Salamat po!');
  await customer.context().setOffline(true);
  await sendText(customer, 'Unit 14B');
  await world.pro('jun', {name: 'Jun Ramos'});
  await tess.call('staff', 'assign', {bookingId, providerId: 'jun'});
  await customer.context().setOffline(false);

  await customer.sees('Jun R.');
  await customer.seesNo('Salamat po!');
  await customer.press('Failed, tap to retry');
  await customer.sees(/^Sent /);

  await bea.call('bookings', 'cancel', {bookingId});
  await customer.sees('Chat and calls closed when the booking was cancelled.');
  await customer.sees('Unit 14B');
  await expect(customer.field('Message')).toHaveCount(0);
});

test('a long chat pages back to its start, where a message can be reported and the pro blocked', async ({
  world,
  open,
}) => {
  for (let place = 1; place <= 45; place++) {
    await world.db.doc(chatPaths.message(bookingId, `m${place}`)).set({
      ...{id: `m${place}`, senderId: liza.id, providerId: liza.id, kind: 'text', photo: null},
      ...{
        text: `Line ${place}.`,
        createdAt: at('Fri 08:00'),
        storedAt: FieldValue.serverTimestamp(),
      },
    });
  }
  const customer = await open('bea', chat);
  await customer.text('Line 45.').hover();
  await customer.seesNo('Line 1.');
  await expect
    .poll(async () => {
      await customer.mouse.wheel(0, -2000);
      return customer.text('Line 1.').count();
    })
    .toBe(1);

  await customer.press('Line 1.');
  await customer.press('Report');
  await customer.press('Don’t match me with this pro again');
  await customer.press('Send report');
  await customer.sees('Our team has your report');
  expect(await world.openCases()).toMatchObject([{kind: 'report', reported: {text: 'Line 1.'}}]);
  expect((await world.get(paths.customer('bea'))).blockedProviderIds).toEqual(['liza']);
});

test('the customer can still read the chat of a pro who has withdrawn', async ({open}) => {
  const page = await open('bea', chat);
  await sendText(page, 'Take the second lift');
  await page.sees(/^Sent/);
  await liza.call('bookings', 'withdraw', {bookingId, reason: 'Unwell'});
  await page.goto(`/booking/${bookingId}`);
  await expect(page.control('Call')).toBeDisabled();
  await page.press('Earlier chat with Liza M.');
  await page.sees('Take the second lift');
  await page.sees('This pro no longer has the booking.');
});
