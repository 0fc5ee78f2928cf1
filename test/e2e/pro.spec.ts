import {attempt} from '../../dev/sample/jobs';
import {HOME} from '../../dev/sample/people';
import {portrait} from '../../dev/sample/portraits';
import {at, expect, test} from '../support/browser';
import {acceptOffer, acknowledgeNews, sendFinalPrice, takeSteps} from '../support/proSteps';

const offeredTo = async (world, id) => (await world.booking(id)).round?.offer?.providerId;

test("a pro's day", async ({world, open}) => {
  const [bea] = await Promise.all([
    world.customer(),
    world.pro('liza', {rating: [4.9, 212]}),
    world.pro('rosa'),
  ]);
  const repair = await world.assigned(bea, {
    variantId: 'aircon-repair',
    scheduledAt: at('Sat 15:00'),
  });
  const sunday = await world.assigned(bea, {scheduledAt: at('Sun 14:00')});
  await world.goTo('Sat 06:00');
  const cleaning = await world.book(bea, {
    scheduledAt: at('Sat 10:00'),
    notes: 'Unahin ang kusina',
  });
  const massage = await world.book(bea, {
    variantId: 'massage-swedish-60',
    scheduledAt: at('Sat 20:00'),
  });
  const page = await open('liza', {language: 'fil', width: 360, height: 720});
  const {t} = page;

  await test.step('two offers, one declined', async () => {
    const offers = page.getByRole('group', {name: 'Bagong alok'});
    await expect(offers).toHaveCount(2);
    await expect(offers.first()).toContainText(
      /Same-day.*Ngayon · 10:00 AM.*Poblacion, Makati · 2 km.*₱960\.00.*\d:\d\d pa/,
    );
    await page.seesNo(/Bea|Unit 12F|kusina/);
    await page.press('Tanggihan');
    await page.press('Hindi puwede ang oras');
    await expect(offers).toHaveCount(1);
    await expect.poll(() => offeredTo(world, massage)).toBe('rosa');
  });

  await test.step('a fixed job', async () => {
    await acceptOffer(page);
    await page.sees('Unahin ang kusina');
    await expect(page.control('Papunta na ako')).toBeDisabled();
    await page.sees(t('pro.step.opens', {time: 'Ngayon · 7:00 AM'}));
    await world.goTo('Sat 09:30');
    await takeSteps(page, 'setOff', 'arrive');
    await page.sees(
      [...(await world.get(`bookings/${cleaning}/private/visit`)).doorCode].join(' '),
    );
    await page.sees(t('pro.step.ppe'));
    await takeSteps(page, 'start', 'complete');
    expect(await world.booking(cleaning)).toMatchObject({
      status: 'completed',
      sanitisedAfter: true,
    });
    await page.press(t('pro.job.toJobs'));
  });

  await test.step('a quoted job', async () => {
    await world.goTo('Sat 14:30');
    await page.press('Ngayon · 3:00 PM');
    await takeSteps(page, 'setOff', 'arrive', 'start');
    await sendFinalPrice(page, '25,000', 'Sira ang capacitor');
    await page.sees('Lampas sa estimate');
    await sendFinalPrice(page, 'P2,500', 'Sira ang capacitor');
    await page.seesNo('Lampas sa estimate');
    const approved = await bea.call('bookings', 'approveQuote', {
      bookingId: repair,
      amount: 2500_00,
      ...attempt(),
    });
    await page.sees('Hinihintay ang bayad');
    await expect(page.control('Tapos na ako')).toBeHidden();
    await world.checkOut(approved);
    await takeSteps(page, 'complete');
    await page.press(t('pro.job.toJobs'));
  });

  await test.step('a withdrawal that rematches', async () => {
    await page.press('Bukas · 2:00 PM');
    await page.press('Umatras');
    await page.press('Baha o bagyo');
    await page.press('Oo, aatras ako');
    await page.sees(t('pro.jobs.none'));
    expect(await offeredTo(world, sunday)).toBe('rosa');
  });

  await test.step("the week's earnings", async () => {
    await page.press('Kita');
    await expect(page.getByRole('img', {name: 'Sabado, ₱2,960.00'})).toBeVisible();
    await page.sees('2 trabaho · payout sa Lun, 11 Ene');
    await expect(page.control(/₱1,200\.00 bawas 20%/)).toContainText('₱960.00');
    await expect(page.control(/₱2,500\.00 bawas 20%/)).toContainText('₱2,000.00');
  });
});

test('a second tap that lands on the next step as it appears takes nothing', async ({
  world,
  open,
}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  const id = await world.assigned(bea);
  await world.goTo('Sat 09:30');
  const page = await open('liza', {path: `booking/${id}`});
  const sent = [];
  page.on('request', request =>
    sent.push(...(request.postData()?.match(/(?<="step":")\w+/) ?? [])),
  );
  await page.sees('I am on my way');
  await page.evaluate(() =>
    new MutationObserver((_, observer) => {
      const next = [...document.querySelectorAll('button')].find(
        button => button.innerText === 'I have arrived',
      );
      if (!next) return;
      observer.disconnect();
      const {x, y, width, height} = next.getBoundingClientRect();
      document.elementFromPoint(x + width / 2, y + height / 2).click();
    }).observe(document.body, {subtree: true, childList: true, characterData: true}),
  );
  await page.control('I am on my way').dblclick();
  await page.control('I have arrived').click({trial: true});
  expect(sent).toEqual(['setOff']);
});

test('a Book Again rises over any tab with a chime, and an Accept that loses says why', async ({
  world,
  open,
}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  const rebookOf = await world.completed(bea);
  const page = await open('liza', {path: 'earnings'});
  await page.press('Profile');
  await page.evaluate(() => {
    window.buzzes = 0;
    navigator.vibrate = () => ++window.buzzes;
  });
  const bookingId = await world.book(bea, {rebookOf});
  const sheet = page.getByRole('dialog', {name: 'New offer'});
  await expect(sheet).toContainText(/Asked for you.*1 visit before/);
  await expect.poll(() => page.evaluate(() => window.buzzes)).toBe(1);

  await page.route(/\/bookings$/, route =>
    bea.call('bookings', 'cancel', {bookingId}).then(() => route.continue()),
  );
  await page.press('Accept');
  await page.sees('This booking has been cancelled.');
  await page.press('Got it');

  await page.press('Chime and vibrate');
  await world.book(bea, {rebookOf});
  await expect(sheet).toBeVisible();
  // With no sweep, only the server's clock can tell the app that the offer has run out.
  await world.clock.set(at('Sat 10:20'));
  await expect(sheet).toBeHidden();
  expect(await page.evaluate(() => window.buzzes)).toBe(1);
});

test('a change made while the app was closed stays in front until it is acknowledged', async ({
  world,
  open,
}) => {
  const [bea, tess] = await Promise.all([world.customer(), world.staff(), world.pro()]);
  const bookingId = await world.assigned(bea);
  await bea.call('bookings', 'reschedule', {bookingId, scheduledAt: at('Sat 14:00')});
  const page = await open('liza', {path: `booking/${bookingId}`});
  await page.sees('It now starts Sat, 9 Jan · 2:00 PM.');
  await page.reload();
  await acknowledgeNews(page, 'jobMoved');

  await page.reload();
  await world.pro('rosa');
  await tess.call('staff', 'assign', {bookingId, providerId: 'rosa'});
  await page.sees('Job given to another pro');
  await page.seesNo('Time moved');
  await acknowledgeNews(page, 'jobTakenAway');
  await page.sees(page.t('pro.job.missing'));
  await page.press('Back to Jobs');
  await tess.call('staff', 'assign', {bookingId, providerId: 'liza'});
  await page.press('Open the job');
  await page.sees(HOME.text);
  await bea.call('bookings', 'cancel', {bookingId});
  await acknowledgeNews(page, 'cancelled');
  await page.seesNo(HOME.text);
});

test('with no signal after a restart, a job keeps its address, warnings and ticks', async ({
  world,
  open,
}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  const id = await world.assigned(bea, {
    variantId: 'massage-swedish-60',
    answers: {health: ['heart']},
    address: {...HOME, approximate: true},
  });
  const page = await open('liza', {path: `booking/${id}`});
  await page.sees('Light pressure only');
  await page.sees('The pin is approximate');
  await page.press('ID shown,');

  await page.route('**', route =>
    ['fetch', 'xhr'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(page.control('ID shown,')).toBeChecked();
  await page.sees('Light pressure only');
  await page.evaluate(() => void (window.open = url => void (window.opened = url)));
  await page.press('Navigate');
  const directions = new URL(await page.evaluate(() => window.opened));
  expect(directions.searchParams.get('destination')).toBe(`${HOME.text}, Poblacion, Makati`);

  await page.press('Back');
  await page.press('You are available');
  await page.sees(page.t('common.errors.unreachable'));
  await expect(page.control('You are available')).toBeChecked();
});

test("matching obeys a pro's new hours, days off and distance, and their accepted job stays", async ({
  world,
  open,
}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  const accepted = await world.assigned(bea);
  const page = await open('liza', {path: 'schedule/hours'});
  await page.press('Days off');
  await page.press('Sat, 9 Jan');
  await page.sees('1 accepted job falls outside these times. It stays yours');
  await page.press('Save');
  await page.press('Monday');
  await page.press('Set hours');
  await page.press('Save');
  await page.press('3 km');
  await expect(page.control('3 km')).toBeChecked();

  const far = {...HOME, lat: 14.65, lng: 121.05, city: 'Quezon City'};
  const offered = async (time, address = HOME) =>
    offeredTo(world, await world.book(bea, {scheduledAt: at(time), address}));
  expect([
    await offered('Sat 15:00'),
    await offered('Mon 16:00'),
    await offered('Tue 10:00', far),
    await offered('Mon 15:00'),
  ]).toEqual([undefined, undefined, undefined, 'liza']);
  expect(await world.booking(accepted)).toMatchObject({status: 'assigned', providerId: 'liza'});
});

test("a pro's photo, business name, payout account and home pin are saved", async ({
  world,
  open,
}) => {
  await world.pro();
  const geolocation = {latitude: 14.61, longitude: 121.02};
  const page = await open('liza', {path: 'profile', geolocation, permissions: ['geolocation']});
  const before = await world.get('proCards/liza');
  await page.press('Photo and name');
  await page.press('Change photo');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.press('Choose from library'),
  ]);
  await chooser.setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(portrait('woman', 5), 'base64'),
  });
  await page.seesNo('Choose from library');
  await page.field('Business name (optional)').fill(' Kintab Home Care ');
  await page.press('Save');

  await page.press('Payout account');
  await page.field('Wallet’s mobile number').fill('0917 123');
  await page.press('Save');
  await page.sees('Enter a Philippine mobile number');
  await page.field('Wallet’s mobile number').fill('+63 (0)917-123-4567');
  await page.press('Save');
  await page.sees('GCash, ending 4567');

  await page.press('Home pin');
  await page.press('Use my location');
  await expect(page.control('Use my location')).toBeEnabled();
  await page.press('Save');
  await page.sees('Kintab Home Care');
  expect(await world.get('providers/liza')).toMatchObject({
    homeLat: 14.61,
    homeLng: 121.02,
    payoutAccount: {number: '+639171234567'},
  });
  const card = await world.get('proCards/liza');
  expect(card.businessName).toBe('Kintab Home Care');
  expect(card.photo).not.toBe(before.photo);
});
