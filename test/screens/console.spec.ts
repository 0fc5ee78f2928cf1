import {openCase} from '../../domain/operations';
import {paths} from '../../domain/paths';
import {transact} from '../../functions/src/core/store';
import {at, expect} from '../support/browser';
import {editOf, failRefund, unmatched} from '../support/consoleSteps';
import {scene} from '../support/photographs';

const LONG_NAME = 'Maximiliana-Concepcion Dimaculangan Reyes';
const GCASH = {kind: 'gcash', bank: '', holder: 'Liza Mendoza', number: '09175550102'};

scene('the console on its first day', async ({world, open, shoot}) => {
  await world.staff();
  const page = await open('tess');
  const {t} = page;
  for (const [path, words] of [
    ['', 'attention.empty'],
    ['bookings', 'bookings.empty'],
    ['pros', 'pros.none.current'],
    ['refunds', 'refunds.empty'],
    ['payouts', 'payouts.empty'],
    ['log', 'log.empty'],
    ['booking/gone', 'missing.title'],
  ]) {
    if (path) await page.goto(`/${path}`);
    await page.sees(t(`staff.${words}`));
    await shoot(page, `console-empty-${words.split('.')[0]}`);
  }
  await page.context().setOffline(true);
  await page.sees(t('staff.offline'));
  await shoot(page, 'console-offline');
});

scene('staff settle what is stuck', async ({world, open, shoot}) => {
  const [bea, ana] = await Promise.all([
    world.customer('bea', {phone: '+639175550101'}),
    world.customer('ana', {name: LONG_NAME}),
    world.staff(),
    world.pro('liza', {rating: [4.9, 212]}),
    world.pro('rosa', {name: 'Rosa Villanueva', rating: [4.7, 58], portrait: 2}),
    world.pro('carlo', {name: 'Carlo Bautista', gender: 'man', available: false}),
    world.pro('elsa', {
      name: 'Elsa Pascual',
      rating: [4.9, 140],
      portrait: 4,
      healthCheckExpiresAt: '2027-01-02',
    }),
  ]);
  const laundry = await world.completed(ana, {
    variantId: 'laundry-fold-5kg',
    scheduledAt: at('Fri 11:00'),
  });
  await ana.call('bookings', 'askForHelp', {
    bookingId: laundry,
    requestId: 'help',
    message: 'A white shirt is missing from the bag.',
  });
  const late = await world.assigned(bea, {scheduledAt: at('Sat 08:00')});
  await world.goTo('Sat 07:20');
  const owed = await world.book(ana, {scheduledAt: at('Mon 09:00')});
  await ana.call('bookings', 'cancel', {bookingId: owed});
  const job = await world.booking(late);
  const reported = {senderId: 'liza', text: 'Can you pay me in cash instead?', photo: null};
  await transact(await world.server.context(), async ({records}) =>
    openCase(records, job, 'report', {raisedBy: 'bea', reported}),
  );
  await unmatched(world, bea, {variantId: 'massage-shiatsu-60', scheduledAt: at('Sat 13:00')});
  await world.goTo('Sat 08:20');

  const page = await open('tess');
  const {t} = page;
  await page.sees(t('staff.cases.proLate.name'));
  await shoot(page, 'console-attention');
  await page.press(/^Shiatsu/);
  await page.sees('Elsa P.');
  await shoot(page, 'console-unmatched', {whole: true});
  await page.press(`${t('staff.assign.open')}: Carlo B.`);
  await shoot(page, 'console-assign');

  await page.goto(`/attention/${late}`);
  await page.sees(t('staff.assign.reassign'));
  await shoot(page, 'console-late');
  await page.press(t('staff.cancelBooking.open'));
  await shoot(page, 'console-cancel');

  await page.goto(`/attention/${laundry}`);
  await page.sees(t('staff.cases.help.advice'));
  await shoot(page, 'console-help', {whole: true});
  await page.press(t('staff.refund.open'));
  await page.field(t('staff.refund.amount')).fill('5,000');
  await shoot(page, 'console-refund');

  await page.goto('/refunds');
  await page.sees(/GCash/);
  await shoot(page, 'console-refunds');
  await page.goto('/bookings');
  await page.sees(/^Shiatsu/);
  await shoot(page, 'console-bookings');
  await page.press(t('staff.bookings.anyDay'));
  await shoot(page, 'console-bookings-day');
});

scene('staff look after pros and their pay', async ({world, open, shoot}) => {
  const [tess, bea] = await Promise.all([
    world.staff(),
    world.customer(),
    world.staff('paolo', {name: LONG_NAME}),
    world.pro('liza', {rating: [4.9, 212], phone: '+639175550102', payoutAccount: GCASH}),
    world.pro('jun', {
      name: 'Jun Dizon',
      businessName: 'Dizon Aircon Care',
      gender: 'man',
      categoryIds: ['aircon'],
      healthCheckExpiresAt: '2027-01-17',
    }),
    world.pro('joy', {
      name: 'Joy Abad',
      portrait: 13,
      categoryIds: ['nails'],
      verified: false,
      healthCheckExpiresAt: null,
    }),
  ]);
  const first = await world.completed(bea);
  await world.completed(bea, {variantId: 'laundry-fold-8kg'});
  const [{id: paymentId}] = await world.payments(first);
  await tess.call('staff', 'refund', {
    bookingId: first,
    paymentId,
    requestId: 'refund',
    amount: 200_00,
    payout: 700_00,
    reason: 'The balcony was skipped.',
  });
  await world.goTo('Mon 09:00');
  await tess.call('staff', 'invite', {
    role: 'staff',
    contact: 'operations.manager@ginhawa.example',
  });
  await tess.call('staff', 'editPro', {providerId: 'liza', healthDate: '25 June 2027'});
  await tess.call('staff', 'setCommission', {commissionPercent: 17.5});

  const page = await open('tess', {path: 'pros'});
  const {t} = page;
  await page.sees('Joy A.');
  await shoot(page, 'console-pros');
  await page.press(t('staff.invite.open'));
  await page.field(t('staff.invite.contact')).fill('0917 555');
  await page.press(t('staff.invite.confirm'));
  await page.sees(t('refusals.badPhone'));
  await shoot(page, 'console-invite');
  await page.press(t('common.close'));
  await page.press('Joy A.');
  await page.sees('Joy Abad');
  await shoot(page, 'console-pro', {whole: true});
  await page.press(t('common.edit'));
  await page.field(t('staff.health.field')).fill('3/4/2027');
  await page.press(t('common.save'));
  await shoot(page, 'console-pro-edit');

  for (const [path, name, words] of [
    ['payouts', 'payouts', t('staff.payouts.csv')],
    ['payouts/2027-01-04/liza', 'payout', GCASH.number],
    ['overview', 'overview', t('staff.overview.matchRate')],
    ['more', 'more', t('staff.settings.Team.detail')],
    ['commission', 'commission', t('staff.commission.kept')],
    ['staff', 'team', LONG_NAME],
    ['settings', 'account', 'tess@ginhawa.example'],
    ['log', 'log', /Liza Mendoza/],
  ]) {
    await page.goto(`/${path}`);
    await page.sees(words);
    await shoot(page, `console-${name}`, {whole: true});
  }
});

scene('staff edit the catalogue', async ({world, open, shoot}) => {
  const [paolo] = await Promise.all([world.staff('paolo'), world.staff()]);
  const page = await open('tess', {path: 'catalogue'});
  const {t} = page;
  await page.sees(/^(Laundry|Labada)/);
  await shoot(page, 'console-catalogue');
  await page.press(/^(Laundry|Labada)/);
  for (const name of ['basics', 'addOns', 'hours', 'lists', 'services']) {
    await page.press(t(`staff.catalogue.pages.${name}`));
    if (name === 'addOns') await page.press(/comforter/i);
    await shoot(page, `console-category-${name}`);
  }
  await page.press(/(fold|tupi).* 5 kg/);
  await page.field(t('staff.fields.priceMin')).fill('399,50');
  await page.press(t('common.save'));
  await shoot(page, 'console-category-fault', {whole: true});

  await page.field(t('staff.fields.priceMin')).fill('399');
  const dearer = ({variants}) => Object.assign(variants[0], {priceMin: 420_00, priceMax: 420_00});
  await paolo.call('staff', 'saveCategory', await editOf(world, 'laundry', dearer));
  await page.press(t('staff.clash.open'));
  await shoot(page, 'console-category-clash');
});

scene('staff settle what the gateway and the mail cannot', async ({world, open, shoot}) => {
  const [bea] = await Promise.all([world.customer(), world.staff()]);
  await world.db
    .doc(paths.work('mail'))
    .set({id: 'mail', kind: 'receipt', tries: 9, dueAt: at('Thu 08:00')});
  const page = await open('tess');
  const {t} = page;
  await page.sees(t('staff.attention.empty'));
  await page.sees(t('staff.attention.failing', {count: 1}));
  const bookingId = await unmatched(world, bea);
  await expect(page.control(`${t('staff.cases.unmatched.name')} ·`)).toBeInViewport({ratio: 1});
  await shoot(page, 'console-alert');

  const {amount} = await failRefund(world, bookingId);
  await page.goto(`/booking/${bookingId}`);
  await page.press(t('staff.byHand.returnedByHand.open'));
  await page.sees(t('staff.byHand.returnedByHand.confirm', {amount}));
  await shoot(page, 'console-by-hand');
});
