import {HOME} from '../../dev/sample/people';
import {attempt} from '../../dev/sample/jobs';
import {portrait} from '../../dev/sample/portraits';
import {at} from '../support/browser';
import {scene} from '../support/photographs';
import {acceptOffer, acknowledgeNews, sendFinalPrice, takeSteps} from '../support/proSteps';

scene('a job from offer to completion', async ({world, open, shoot}) => {
  const [bea] = await Promise.all([world.customer(), world.pro('liza', {rating: [4.9, 212]})]);
  const rebookOf = await world.completed(bea);
  await world.assigned(bea, {variantId: 'cleaning-deep-studio', scheduledAt: at('Sun 14:00')});
  await world.book(bea, {
    rebookOf,
    scheduledAt: at('Sun 09:00'),
    addOnIds: ['dishwashing'],
    answers: {pets: ['cat']},
    notes: 'Please start in the kitchen',
    photos: [portrait('woman', 2)],
  });
  const page = await open('liza');
  const {t} = page;
  await page.sees(t('pro.badge.askedFor'));
  await shoot(page, 'pro-jobs', {whole: true});
  await page.press(t('pro.offer.decline'));
  await shoot(page, 'pro-decline', {whole: true});
  await page.press(t('pro.offer.keep'));
  await acceptOffer(page);
  await shoot(page, 'pro-job-early', {whole: true});
  await page.press(t('pro.withdraw.open'));
  await shoot(page, 'pro-withdraw');
  await page.press(t('pro.withdraw.keep'));

  await world.clock.set(at('Sun 08:45'));
  await page.reload();
  await takeSteps(page, 'setOff');
  await shoot(page, 'pro-job-on-the-way');
  await takeSteps(page, 'arrive');
  await shoot(page, 'pro-job-arrived');
  await takeSteps(page, 'start');
  await page.press(t('pro.step.complete.fixed'));
  await shoot(page, 'pro-job-finishing');
  await page.press(t('common.notNow'));
  await takeSteps(page, 'complete');
  await shoot(page, 'pro-job-completed');
  await world.pass(25 * 60);
  await page.sees(t('pro.place.closed'));
  await shoot(page, 'pro-job-closed');
  await page.goto('/booking/missing');
  await page.sees(t('pro.job.missing'));
  await shoot(page, 'pro-job-missing');
});

scene('an estimate and laundry, as the pro sees them', async ({world, open, shoot}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  const bookingId = await world.book(bea, {
    variantId: 'aircon-repair',
    address: {...HOME, approximate: true},
  });
  const page = await open('liza');
  const {t} = page;
  await page.sees(t('pro.offer.estimate'));
  await shoot(page, 'pro-offer-estimate');
  await acceptOffer(page);
  await world.steps(bookingId, 'setOff', 'arrive', 'start');
  await page.press(t('pro.price.open'));
  await page.field(t('pro.price.amount')).fill('12,500');
  await page.press(t('common.send'));
  await shoot(page, 'pro-final-price');
  await page.press(t('common.close'));
  await sendFinalPrice(page, '12,500', 'The compressor has failed. Part and labour.');
  await shoot(page, 'pro-job-quoted');
  await bea.call('bookings', 'approveQuote', {bookingId, amount: 12_500_00, ...attempt()});
  await page.sees(t('pro.step.unpaid'));
  await shoot(page, 'pro-job-unpaid');

  const laundry = await world.book(bea, {variantId: 'laundry-fold-8kg', sameDay: true});
  await page.sees(t('pro.offer.title'));
  await shoot(page, 'pro-offer-sheet');
  await acceptOffer(page);
  await world.steps(laundry, 'setOff', 'arrive', 'start');
  await page.sees(t('pro.situation.collected.title'));
  await shoot(page, 'pro-job-laundry', {whole: true});
});

scene('health warnings, and changes that a pro must not miss', async ({world, open, shoot}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  const bookingId = await world.assigned(bea, {
    variantId: 'massage-swedish-60',
    answers: {health: ['heart']},
  });
  const page = await open('liza', {path: `booking/${bookingId}`});
  const {t} = page;
  await page.sees(t('pro.job.healthPrivate'));
  await shoot(page, 'pro-job-health', {whole: true});
  await bea.call('bookings', 'reschedule', {bookingId, scheduledAt: at('Sat 15:00')});
  await page.sees(t('pro.news.jobMoved.title'));
  await shoot(page, 'pro-news-moved');
  await bea.call('bookings', 'cancel', {bookingId});
  await page.sees(t('pro.news.cancelled.title'));
  await shoot(page, 'pro-news-cancelled');
  await acknowledgeNews(page, 'cancelled');
  await shoot(page, 'pro-job-cancelled');
});

scene('a pro who is suspended with an offer open', async ({world, open, shoot}) => {
  const [bea, tess] = await Promise.all([world.customer(), world.staff(), world.pro()]);
  const bookingId = await world.assigned(bea);
  await world.goTo('Sat 08:00');
  await world.book(bea);
  const page = await open('liza');
  const {t} = page;
  const suspend = () =>
    tess.call('staff', 'suspendPro', {providerId: 'liza', reason: 'A report is being checked'});
  await page.route(/\/bookings$/, route => suspend().then(() => route.continue()));
  await page.press(t('pro.offer.accept'));
  await page.sees(t('refusals.offerExpired'));
  await page.sees(t('pro.availability.suspended.why'));
  await shoot(page, 'pro-offer-lost');
  await page.goto(`/booking/${bookingId}`);
  await page.sees(t('pro.step.onHold'));
  await page.sees(t('chat.closed.onHold'));
  await shoot(page, 'pro-job-on-hold');
});
