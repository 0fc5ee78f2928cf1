import {chatPaths, REPORT_RATE} from '../../domain/model/chat';
import {freshWorld} from '../support/serverWorld';

const world = freshWorld();
let bea, liza, bookingId;

const addMessage = (id, fields = {}) =>
  world.db.doc(chatPaths.message(bookingId, id)).set({
    id,
    senderId: 'liza',
    providerId: 'liza',
    kind: 'text',
    text: 'Pay me in cash',
    ...fields,
  });
const report = (person, messageId) => person.call('chat', 'report', {bookingId, messageId});

beforeEach(async () => {
  [bea, liza] = await Promise.all([world.customer(), world.pro()]);
  bookingId = await world.assigned(bea);
  await addMessage('cash');
});

test('a report gives staff one copy of the message, however often it is sent', async () => {
  await report(bea, 'cash');
  await report(bea, 'cash');
  const reported = {senderId: 'liza', text: 'Pay me in cash', photo: null};
  expect(await world.openCases()).toMatchObject([
    {kind: 'report', raisedBy: 'bea', bookingId, reported},
  ]);
});

test('a reported photo is copied too, even after the chat has closed', async () => {
  await addMessage('photo', {senderId: 'bea', kind: 'photo', text: ''});
  await world.db.doc(chatPaths.photo(bookingId, 'photo')).set({data: '/9j/AAAA'});
  await bea.call('bookings', 'cancel', {bookingId});
  await report(liza, 'photo');
  expect(await world.openCases()).toMatchObject([{reported: {senderId: 'bea', photo: '/9j/AAAA'}}]);
});

test('only a message that the reporter was sent can be reported', async () => {
  await addMessage('earlier', {senderId: 'bea', providerId: 'an-earlier-pro'});
  await expect(report(liza, 'earlier')).toBeRefused('notFound');
  await expect(report(liza, 'cash')).toBeRefused('notFound');
  await expect(report(await world.customer('carlo'), 'cash')).toBeRefused('notFound');
  await expect(report(bea, 'missing')).toBeRefused('notFound');
  expect(await world.openCases()).toEqual([]);
});

test('reporting over and over is refused', async () => {
  for (let count = 0; count < REPORT_RATE.count; count++) await report(bea, 'cash');
  await expect(report(bea, 'cash')).toBeRefused('tooOften');
});

test('a pro who withdraws can still be reported, and can no longer report', async () => {
  await addMessage('reply', {senderId: 'bea'});
  await liza.call('bookings', 'withdraw', {bookingId, reason: 'Unwell'});
  await expect(report(liza, 'reply')).toBeRefused('notFound');
  await report(bea, 'cash');
  expect(await world.openCases()).toMatchObject([{reported: {senderId: 'liza'}}]);
});
