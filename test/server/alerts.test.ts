import {paths} from '../../domain/paths';
import {freshWorld} from '../support/serverWorld';

const world = freshWorld();
const PHONE = '+639181234567';

const sentTo = async to => (await world.inbox()).filter(sent => sent.to === to);
const owed = kind => world.rows(world.db.collection('work').where('kind', '==', kind));

/** Makes a channel fail while `down` says so, and returns every try at it. */
function unreliable(channel, down) {
  const working = world.ports[channel];
  const tries = [];
  world.ports[channel] = {
    async send(message) {
      tries.push(message);
      if (down(message)) throw new Error('Unreachable');
      await working.send(message);
    },
  };
  return tries;
}

describe('urgent news', () => {
  test('goes by SMS, in the reader’s language, and not by mail as well', async () => {
    const liza = await world.pro('liza', {phone: PHONE, language: 'fil'});
    await world.book(await world.customer());
    expect((await sentTo(PHONE)).map(({text}) => text)).toEqual([
      expect.stringMatching(
        /^Ginhawa: May alok na trabaho\. .+, Sab, 9 Ene, 10:00 AM\. Sagutin ito/,
      ),
    ]);
    expect(await sentTo(liza.email)).toEqual([]);
  });

  test('goes by mail when there is no SMS service', async () => {
    world.ports.sms = undefined;
    const [bea, liza] = await Promise.all([world.customer(), world.pro('liza', {phone: PHONE})]);
    await bea.call('bookings', 'cancel', {bookingId: await world.assigned(bea)});
    expect((await sentTo(liza.email)).map(({subject}) => subject)).toEqual([
      expect.stringContaining('A job was cancelled'),
      expect.stringContaining('You have a job offer'),
    ]);
  });

  test('of a quote reaches a customer with no phone by mail, with the amount and a link', async () => {
    const [bea, liza] = await Promise.all([world.customer(), world.pro()]);
    const bookingId = await world.assigned(bea, {variantId: 'aircon-repair'});
    await world.steps(bookingId, 'setOff', 'arrive', 'start');
    await liza.call('bookings', 'quote', {bookingId, amount: 2500_00, reason: 'A new capacitor'});
    const [mail, ...others] = await sentTo(bea.email);
    expect(mail.text).toContain('₱2,500.00');
    expect(mail.text).toContain(`https://ginhawa.example/booking/${bookingId}`);
    expect(others).toEqual([]);
  });

  test('never goes to an address that is not proved', async () => {
    await world.pro();
    await world.db.doc(paths.user('liza')).update({emailProved: false});
    await world.book(await world.customer());
    expect(await world.inbox()).toEqual([]);
    expect(await owed('alert')).toEqual([]);
  });

  test('is tried again under the same key', async () => {
    const tries = unreliable('sms', () => tries.length === 1);
    await world.pro('liza', {phone: PHONE});
    await world.book(await world.customer());
    await world.pass(1);
    expect(tries).toEqual([tries[0], tries[0]]);
    expect(await sentTo(PHONE)).toHaveLength(1);
    expect(await owed('alert')).toEqual([]);
  });

  test('is dropped once it is stale', async () => {
    const tries = unreliable('sms', () => tries.length === 1);
    await world.pro('liza', {phone: PHONE});
    await world.book(await world.customer());
    await world.pass(10);
    expect(await sentTo(PHONE)).toEqual([]);
    expect(await owed('alert')).toEqual([]);
  });
});

describe('a receipt', () => {
  test('is mailed once, with every line of the price', async () => {
    const [bea] = await Promise.all([
      world.customer('bea', {phone: PHONE}),
      world.customer('carlo'),
      world.pro(),
    ]);
    await bea.call('rewards', 'claimReferral', {
      code: (await world.get(paths.customer('carlo'))).referralCode,
    });
    const {code} = await world.booking(await world.completed(bea, {addOnIds: ['dishwashing']}));
    await world.pass(5);

    const [receipt, ...others] = await sentTo(bea.email);
    expect(others).toEqual([]);
    expect(receipt.subject).toBe(`Your Ginhawa receipt (${code})`);
    expect(receipt.text).toMatch(
      /Pro: Liza M\.\n.+: ₱1,000\.00\nDishwashing: ₱200\.00\nReferral discount: −₱100\.00\nTotal: ₱1,100\.00\nPayment method: GCash/,
    );
  });

  test('is given up after about a day of failures', async () => {
    const [bea] = await Promise.all([world.customer(), world.pro()]);
    unreliable('mail', ({to}) => to === bea.email);
    await world.completed(bea);
    for (let hour = 0; hour < 24; hour++) await world.pass(60);
    expect(await owed('receipt')).toHaveLength(1);
    for (let hour = 0; hour < 6; hour++) await world.pass(60);
    expect(await owed('receipt')).toEqual([]);
  });
});

test('staff are mailed about an unmatched booking once each, even if one address fails', async () => {
  const [bea, tess, noel, gone] = await Promise.all([
    world.customer(),
    world.staff(),
    world.staff('noel', {language: 'fil'}),
    world.staff('gone'),
  ]);
  unreliable('mail', ({to}) => to === gone.email);
  const {code} = await world.booking(await world.book(bea));
  await world.pass(30);
  await world.pass(5);
  expect(await sentTo(tess.email)).toMatchObject([{subject: `A booking needs a pro (${code})`}]);
  expect(await sentTo(noel.email)).toMatchObject([
    {subject: `May booking na walang pro (${code})`},
  ]);
});

test('staff who have only a phone hear of an unmatched booking by SMS', async () => {
  const [bea] = await Promise.all([world.customer(), world.staff('tess', {phone: PHONE})]);
  await world.db.doc(paths.user('tess')).update({email: null, emailProved: false});
  const {code} = await world.booking(await world.book(bea));
  await world.pass(30);
  expect(await sentTo(PHONE)).toMatchObject([{text: `Ginhawa: A booking needs a pro (${code})`}]);
});

test('staff are shown mail that keeps failing, until it has gone', async () => {
  const [bea, tess] = await Promise.all([world.customer(), world.staff(), world.pro()]);
  const failing = () => tess.call('staff', 'failingWork', {});
  let down = true;
  unreliable('mail', ({to}) => down && to === bea.email);
  await world.completed(bea);
  expect(await failing()).toBe(0);
  for (const minutes of [1, 2, 4, 8]) await world.pass(minutes);
  expect(await failing()).toBe(1);
  down = false;
  await world.pass(16);
  expect(await failing()).toBe(0);
});
