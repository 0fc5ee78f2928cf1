import {HOME} from '../../dev/sample/people';
import {OFFICE} from '../../dev/sample/stories';
import {MAX_ADDRESSES} from '../../domain/policy';
import {
  addAddress,
  movableMap,
  onMap,
  PLACES,
  saveAddress,
  standingAt,
  tapMap,
  typeAddress,
} from '../support/addressSteps';
import {expect, test} from '../support/browser';

const OUTSIDE = 'That address is outside our service area. We serve Metro Manila only.';

const savedBy = (world, uid = 'bea') => world.rows(world.db.collection(`users/${uid}/addresses`));
const near = ({lat, lng}) => ({lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3)});

async function asNewCustomer({world, open}, options = {}) {
  await world.customer('bea', {addresses: []});
  return open('bea', {path: 'address', ...options});
}

test('acceptance 1: a new customer’s pin outside Metro Manila blocks the form with a service-area message', async ({
  world,
  open,
}) => {
  const page = await asNewCustomer({world, open}, {path: 'book/laundry/when'});
  await page.press(page.t('booking.address.add'));
  await typeAddress(page, 'Unit 4, Blue Tower');
  await page.sees('We can’t tell where that is yet');
  await tapMap(page, PLACES.antipolo);
  await page.sees(OUTSIDE);
  await page.press('Save address');
  await page.sees('Choose a place in Metro Manila');
  expect(await savedBy(world)).toEqual([]);

  await page.press('Back');
  await page.press(page.t('booking.review'));
  await page.sees(page.t('booking.address.missing'));

  await page.press(page.t('booking.address.add'));
  await page.sees(OUTSIDE);
  await tapMap(page, PLACES.ayala);
  await page.seesNo(OUTSIDE);
  await saveAddress(page);
  await page.sees('Unit 4, Blue Tower');
  await page.sees('Ayala Center, Makati');
});

test('a typed address gets an approximate pin, which dragging makes exact', async ({
  world,
  open,
}) => {
  const page = await asNewCustomer({world, open});
  await typeAddress(page, '5th Ave, BGC, Taguig');
  await page.sees('For now it only marks BGC, Taguig');

  const door = {lat: 14.545, lng: 121.047};
  const [from, to] = [
    await onMap(page, PLACES.bgc, PLACES.bgc),
    await onMap(page, door, PLACES.bgc),
  ];
  const head = 20;
  await page.mouse.move(from.x, from.y - head);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y - head, {steps: 4});
  await page.mouse.up();
  await expect(page.control('The pin is at my door')).toBeChecked();
  await page.press('Makati');
  await saveAddress(page);
  expect(await savedBy(world)).toMatchObject([
    {...near(door), text: '5th Ave, BGC, Taguig', city: 'Makati', approximate: false},
  ]);
});

test('fingers pan and pinch the map without scrolling the page or moving the pin', async ({
  world,
  open,
}) => {
  const page = await asNewCustomer({world, open}, {hasTouch: true, height: 700});
  await typeAddress(page, '5th Ave, BGC, Taguig');
  await page.sees('For now it only marks');
  const {x, y} = await onMap(page, PLACES.bgc, PLACES.bgc);
  const frame = await movableMap(page).boundingBox();
  const device = await page.context().newCDPSession(page);
  async function stroke(...steps) {
    for (const [step, fingers] of [...steps, []].entries()) {
      await device.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : fingers.length ? 'touchMove' : 'touchEnd',
        touchPoints: fingers.map(([right, down], id) => ({id, x: x + right, y: y + down})),
      });
    }
  }

  await stroke([[-80, 80]], [[-80, 50]], [[-80, 20]]);
  await stroke(
    [
      [-40, -60],
      [40, -60],
    ],
    [
      [-60, -60],
      [60, -60],
    ],
    [
      [-80, -60],
      [80, -60],
    ],
  );
  expect(await movableMap(page).boundingBox()).toEqual(frame);
  await expect(page.control('The pin is at my door')).not.toBeChecked();

  // The pin is now 60 higher, and 100 points are 1,200 m where they were 2,400.
  await page.touchscreen.tap(x, y + 40);
  await saveAddress(page);
  expect(await savedBy(world)).toMatchObject([near({...PLACES.bgc, lat: PLACES.bgc.lat - 0.0108})]);
});

test('“Use my location” places an exact pin, and text that names another place is pointed out', async ({
  world,
  open,
}) => {
  const page = await asNewCustomer({world, open}, standingAt(PLACES.ayala));
  await page.press('Use my location');
  await page.sees('this pin in Ayala Center, Makati');
  await page.press('Save address');
  await page.sees('Write the unit or house number');
  await typeAddress(page, '21 Harvard St, Cubao, QC');
  await page.sees('You typed Cubao, Quezon City, but the pin is in Ayala Center, Makati.');
  await addAddress(page, 'Unit 9, Blue Tower');
  expect(await savedBy(world)).toMatchObject([
    {...PLACES.ayala, label: 'Home', area: 'Ayala Center', approximate: false},
  ]);
});

test('with location refused, the keyboard alone adds an address', async ({world, open}) => {
  const page = await asNewCustomer({world, open}, {permissions: []});
  await page.control('Use my location').press('Enter');
  await page.sees('isn’t allowed to see your location');
  await typeAddress(page, '3 Rosal St, Molino, Bacoor, Cavite');
  await page.sees(OUTSIDE);

  await typeAddress(page, '3 Rosal St, Poblacion');
  await page.sees('That fits more than one place');
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await page.sees('only marks Poblacion, Mandaluyong');
  await page.control('Save address').press('Enter');
  await expect
    .poll(() => savedBy(world))
    .toMatchObject([{text: '3 Rosal St, Poblacion', city: 'Mandaluyong', approximate: true}]);
});

test('a slow answer for earlier text is never shown', async ({world, open}) => {
  const page = await asNewCustomer({world, open});
  const held = [];
  await page.route(/places$/, route =>
    route.request().postData()?.includes('Bacoor') ? held.push(route) : route.continue(),
  );
  await typeAddress(page, 'Bacoor, Cavite');
  await expect.poll(() => held.length).toBe(1);
  await typeAddress(page, 'Cubao, QC');
  await page.sees('Found Cubao');
  await Promise.all([
    page.waitForEvent('requestfinished', request => request === held[0].request()),
    held[0].continue(),
  ]);
  await page.seesNo(OUTSIDE);
  await saveAddress(page);
  expect(await savedBy(world)).toMatchObject([{area: 'Cubao'}]);
});

test('at the edge the customer’s answer decides', async ({world, open}) => {
  const page = await asNewCustomer({world, open}, standingAt(PLACES.edge));
  await typeAddress(page, '8 Jasmin St');
  await page.press('Use my location');
  await page.sees('Which city is this address in?');
  await page.press('Save address');
  await page.sees('Choose the city');

  await page.press('Somewhere else');
  await page.press('Save address');
  await page.sees(OUTSIDE);
  expect(await savedBy(world)).toEqual([]);

  await page.press('Pasig');
  await saveAddress(page);
  expect(await savedBy(world)).toMatchObject([{...PLACES.edge, city: 'Pasig'}]);
});

test('an edit survives a reload and being offline, and deleting asks first', async ({
  world,
  open,
}) => {
  await world.customer('bea', {addresses: [HOME, OFFICE]});
  const page = await open('bea', {path: 'addresses'});
  await page.press('Delete Office');
  await page.press('Keep it');
  expect(await savedBy(world)).toHaveLength(2);
  await page.press('Delete Office');
  await page.press('Delete address');
  await page.seesNo(OFFICE.text);

  await page.press('Edit Home');
  await page.field('Building notes (optional)').fill('Park at B2');
  await page.press('Other');
  await page.field('Name of this address').pressSequentially('Home 2');
  await page.reload();
  await expect(page.field('Name of this address')).toHaveValue('Home 2');
  await movableMap(page).waitFor();
  await page.context().setOffline(true);
  await page.sees('What you type is kept');
  await page.press('Save address');
  await page.sees('Nothing was sent');
  await page.context().setOffline(false);
  await page.seesNo('What you type is kept');
  await saveAddress(page);
  expect(await savedBy(world)).toEqual([{...HOME, label: 'Home 2', notes: 'Park at B2'}]);
});

test('the last address allowed is saved and chosen, and then no more can be added', async ({
  world,
  open,
}) => {
  const addresses = Array.from({length: MAX_ADDRESSES - 1}, (_, n) => ({
    ...HOME,
    id: `a${n}`,
    label: `A${n}`,
  }));
  await world.customer('bea', {addresses});
  const page = await open('bea', {path: 'book/laundry/when'});
  await page.press(page.t('booking.address.new'));
  await addAddress(page, '21 Harvard St, Cubao, QC');
  await expect(page.control('Cubao')).toBeChecked();
  await page.press(page.t('booking.address.new'));
  await page.sees(`You can keep ${MAX_ADDRESSES} addresses`);
});
