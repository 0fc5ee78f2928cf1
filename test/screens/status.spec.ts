import {addSampleChat} from '../../dev/sample/chats';
import {portrait} from '../../dev/sample/portraits';
import {at} from '../support/browser';
import {scene} from '../support/photographs';

const name = 'Liza';

scene('a booking from payment to receipt', async ({world, open, shoot}) => {
  const [bea] = await Promise.all([world.customer(), world.pro('liza', {rating: [4.9, 212]})]);
  const wishes = {
    addOnIds: ['dishwashing'],
    answers: {pets: ['cat']},
    notes: 'Please start in the kitchen',
  };
  const declined = await world.submit(bea, wishes);
  await world.checkOut(declined, 'decline');
  const page = await open('bea', {path: `booking/${declined.bookingId}`});
  const {t} = page;
  await page.sees(t('status.pay.declined'));
  await shoot(page, 'status-declined');

  const id = await world.book(bea, {...wishes, photos: [portrait('woman', 2)]});
  await page.goto(`/booking/${id}`);
  await page.sees(t('status.headline.matching'));
  await shoot(page, 'status-matching');
  await world.accept(id);
  await page.reload();
  for (const part of ['status.door.title', 'common.healthValid']) await page.sees(t(part));
  await shoot(page, 'status-assigned', {whole: true});
  for (const sheet of ['move', 'cancel']) {
    await page.press(t(`status.${sheet}.open`));
    await shoot(page, `status-${sheet}`);
    await page.press(t('common.close'));
  }
  await page.goto('/bookings');
  await page.sees(t('common.phase.assigned'));
  await shoot(page, 'bookings');

  await world.steps(id, 'setOff');
  await page.goto(`/booking/${id}`);
  await page.sees(t('status.headline.enRoute', {name}));
  await shoot(page, 'status-on-the-way');
  await page.press(t('common.help.open'));
  await shoot(page, 'status-help');
  await world.finish(id);
  await page.reload();
  await page.sees(t('status.receipt'));
  await shoot(page, 'status-completed', {whole: true});
});

scene('laundry, an estimate, and bookings that stop', async ({world, open, shoot}) => {
  const [bea, liza] = await Promise.all([
    world.customer(),
    world.pro('liza', {businessName: 'Presko Aircon'}),
  ]);
  const laundry = await world.assigned(bea, {variantId: 'laundry-fold-8kg'});
  await world.steps(laundry, 'setOff', 'arrive', 'start');
  const page = await open('bea', {path: `booking/${laundry}`});
  const {t} = page;
  await page.sees(t('status.headline.collected', {name}));
  await shoot(page, 'status-laundry');

  const bookingId = await world.assigned(bea, {
    variantId: 'aircon-repair',
    scheduledAt: at('Mon 10:00'),
  });
  await world.steps(bookingId, 'setOff', 'arrive', 'start');
  const reason =
    'The fan capacitor has failed and the drain is blocked. The price covers the part and labour.';
  await liza.call('bookings', 'quote', {bookingId, amount: 2500_00, reason});
  await page.goto(`/booking/${bookingId}`);
  await page.sees(reason);
  await shoot(page, 'status-quote');

  const unmatched = await world.book(bea);
  await world.pass(31);
  await page.goto(`/booking/${unmatched}`);
  await page.sees(t('status.choice.otherTime'));
  await shoot(page, 'status-unmatched');
  await bea.call('bookings', 'cancel', {bookingId: unmatched});
  await page.sees(t('status.headline.cancelled'));
  await shoot(page, 'status-cancelled');
  await page.goto('/booking/missing');
  await page.sees(t('status.missing'));
  await shoot(page, 'status-missing');
});

scene('a pro who withdraws, and one who is suspended', async ({world, open, shoot}) => {
  const [bea, liza, tess] = await Promise.all([world.customer(), world.pro(), world.staff()]);
  const bookingId = await world.assigned(bea);
  await addSampleChat(world.db, bookingId);
  await world.pro('rosa', {name: 'Rosa Dizon'});
  await liza.call('bookings', 'withdraw', {bookingId, reason: 'Unwell'});
  await world.accept(bookingId);
  await tess.call('staff', 'suspendPro', {providerId: 'rosa', reason: 'A report'});
  const path = `booking/${bookingId}`;
  const page = await open('bea', {path});
  const {t} = page;
  const earlier = t('chat.earlier', {name: 'Liza M.'});
  await page.sees(earlier);
  await shoot(page, 'status-on-hold', {whole: true});
  await page.press(earlier);
  await page.sees(t('chat.safety'));
  await shoot(page, 'chat-earlier');
});
