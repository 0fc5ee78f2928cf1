import {doc, getDoc} from 'firebase/firestore';
import {setTimeout} from 'node:timers/promises';
import {MAX_UNSENT_MESSAGES, MAX_UNSENT_PHOTOS} from '../../domain/model/chat';
import {underRules} from '../support/rules';
import {createPhone} from './phone';

const {as, seed} = underRules();
const PHOTO = {data: '/9j/'.padEnd(400_000, 'A'), width: 1280, height: 960};
let bea, liza;

beforeEach(async () => {
  await seed({'bookings/job': {customerId: 'bea', providerId: 'liza', chatOpen: true}});
  [bea, liza] = [createPhone('bea', as), createPhone('liza', as)];
  await bea.start();
  await liza.start();
});

afterEach(async () => {
  await Promise.all([bea.kill(), liza.kill()]);
  expect([...bea.crashes, ...liza.crashes]).toEqual([]);
});

const wordsOf = messages => messages.map(({text, photo}) => (photo ? 'a photo' : text));

/** Waits until everything is sent, and returns the one thread that both sides see. */
async function delivered() {
  await Promise.all([bea.settled(), liza.settled()]);
  const thread = await bea.thread();
  expect(await liza.thread()).toEqual(thread);
  expect([...bea.queue, ...liza.queue, ...bea.disk.keys(), ...liza.disk.keys()]).toEqual([]);
  return thread;
}

test('a message written while a photo is uploading waits its turn', async () => {
  await bea.disconnect();
  await bea.send('Tower 2');
  await bea.send('', PHOTO);
  await bea.send('Unit 14B');
  await bea.reconnect();
  await bea.until(() => bea.queue[0].photo);
  await bea.send('Thanks');

  expect(wordsOf(bea.queue)).toEqual(['a photo', 'Unit 14B', 'Thanks']);
  expect(wordsOf(await delivered())).toEqual(['Tower 2', 'a photo', 'Unit 14B', 'Thanks']);
});

test.each([
  ['Gate is open', null],
  ['', PHOTO],
])(
  'a message that was stored without a reply counts as sent, and the queue moves on (%#)',
  async (text, photo) => {
    await bea.disconnect();
    await bea.send(text, photo);
    const beforeTheReply = new Map(bea.disk);
    await bea.reconnect();
    const [first] = await delivered();

    bea.disk = beforeTheReply;
    await bea.restart({online: false});
    await bea.send('Second floor');
    expect(bea.queue).toHaveLength(2);
    await bea.reconnect();

    expect(await delivered()).toEqual([first, expect.objectContaining({text: 'Second floor'})]);
  },
);

test('a text and a photo outlast a restart with no connection, and then arrive once each', async () => {
  await liza.disconnect();
  await liza.send('The drain is blocked');
  await liza.send('', PHOTO);
  await liza.restart({online: false});
  expect(liza.queue).toMatchObject([
    {text: 'The drain is blocked', failedAt: null},
    {photo: PHOTO, failedAt: null},
  ]);

  await liza.reconnect();
  const thread = await delivered();
  expect(wordsOf(thread)).toEqual(['The drain is blocked', 'a photo']);
  const stored = await getDoc(doc(as('bea'), `bookings/job/photos/${thread[1].id}`));
  expect(stored.get('data')).toBe(PHOTO.data);
});

test('200 messages from both sides, through 20 disconnections and 20 restarts, arrive once each and in order', async () => {
  const written = phone =>
    Array.from({length: 100}, (_, place) => `${phone === bea ? 'bea' : 'liza'} ${place}`);

  async function chatter(phone) {
    const texts = written(phone);
    for (let round = 0; round < 10; round++) {
      const write = async count => {
        for (const text of texts.splice(0, count)) await phone.send(text);
      };
      // Each cut comes while a message is on its way, earlier or later in its journey.
      const midway = () =>
        phone.until(() => phone.queue.length <= 1 + (round % 3)).then(() => setTimeout(2 * round));
      await write(4);
      await midway();
      await phone.disconnect();
      await write(3);
      await phone.reconnect();
      await midway();
      await phone.restart({online: false});
      await write(3);
      await phone.reconnect();
    }
  }
  await Promise.all([chatter(bea), chatter(liza)]);

  const thread = await delivered();
  const from = uid => wordsOf(thread.filter(({senderId}) => senderId === uid));
  expect(from('bea')).toEqual(written(bea));
  expect(from('liza')).toEqual(written(liza));
});

test('a refused message stays as failed across a restart, holds nothing up, and can be retried', async () => {
  await seed({'bookings/job': {chatOpen: false}});
  await bea.send('Refused at first');
  await bea.settled();
  await seed({'bookings/job': {chatOpen: true}});
  await bea.restart();
  await bea.send('Goes through');
  await bea.settled();
  expect(bea.queue).toMatchObject([{text: 'Refused at first', failedAt: expect.any(Number)}]);

  await bea.outbox().retry(bea.queue[0]);
  expect(wordsOf(await delivered())).toEqual(['Goes through', 'Refused at first']);
});

test('a damaged record costs only its own message', async () => {
  await bea.disconnect();
  for (const text of ['One', 'Two', 'Three']) await bea.send(text);
  bea.disk.set([...bea.disk.keys()][1], '{"id":');
  await bea.restart();
  expect(wordsOf(await delivered())).toEqual(['One', 'Three']);
});

test('a full queue refuses more, and keeps what it has', async () => {
  await bea.disconnect();
  while (bea.queue.length < MAX_UNSENT_PHOTOS) await bea.send('', PHOTO);
  await expect(bea.send('', PHOTO)).rejects.toMatchObject({code: 'tooManyUnsentPhotos'});
  while (bea.queue.length < MAX_UNSENT_MESSAGES) await bea.send('Hello');
  await expect(bea.send('Hello')).rejects.toMatchObject({code: 'tooManyUnsent'});
  expect(bea.disk.size).toBe(MAX_UNSENT_MESSAGES);
});
