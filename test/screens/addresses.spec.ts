import {HOME} from '../../dev/sample/people';
import {OFFICE} from '../../dev/sample/stories';
import {MAX_ADDRESSES} from '../../domain/policy';
import {movableMap, PLACES, standingAt, tapMap, typeAddress} from '../support/addressSteps';
import {expect} from '../support/browser';
import {scene} from '../support/photographs';

scene('adding an address', async ({world, open, shoot}) => {
  await world.customer('nico', {addresses: []});
  const page = await open('nico', {path: 'addresses', ...standingAt(PLACES.edge)});
  const {t} = page;
  await page.sees(t('address.list.none'));
  await shoot(page, 'addresses-empty');
  await page.press(t('address.list.add'));
  await movableMap(page).waitFor();
  await shoot(page, 'address-new', {whole: true});

  await typeAddress(page, 'Blue gate beside the bakery');
  await page.press(t('address.save'));
  await page.sees(t('address.text.unknown'));
  await shoot(page, 'address-unknown');
  await page.press(t('address.reset'));
  await typeAddress(page, '14 Ilaya St, Poblacion');
  await page.sees(t('address.text.several'));
  await shoot(page, 'address-ambiguous');
  await page.press(t('address.reset'));

  await tapMap(page, PLACES.antipolo);
  await page.sees(t('refusals.outsideArea'));
  await shoot(page, 'address-outside');
  await tapMap(page, PLACES.ayala);
  await typeAddress(page, '21 Harvard St, Cubao, QC');
  await page.sees(t('address.pin.moveTo', {place: 'Cubao'}));
  await shoot(page, 'address-disagrees', {whole: true});
  await page.press(t('address.pin.moveTo', {place: 'Cubao'}));
  await shoot(page, 'address-found', {whole: true});

  await typeAddress(page, '8 Jasmin St');
  await page.press(t('address.map.locate'));
  await page.sees(t('address.city.question'));
  await page.sees(t('address.text.kept'));
  await shoot(page, 'address-edge');
  await page.press(t('address.save'));
  await expect(page.control(t('address.city.elsewhere'))).toBeInViewport({ratio: 1});
  await shoot(page, 'address-edge-asked');
  await page.context().setOffline(true);
  await page.sees(t('address.offline'));
  await shoot(page, 'address-offline');
});

scene('saved addresses', async ({world, open, shoot}) => {
  const mama = {
    ...HOME,
    id: 'mama',
    label: 'Bahay nina Mama at Papa sa QC',
    text: 'Blk 4 Lot 18, Dahlia Avenue',
    notes: '',
    lat: 14.708,
    lng: 121.066,
    city: 'Quezon City',
    area: 'Fairview',
    approximate: true,
  };
  const many = Array.from({length: MAX_ADDRESSES}, (_, n) => ({...HOME, id: `unit${n}`}));
  await Promise.all([
    world.customer('bea', {addresses: [HOME, OFFICE, mama]}),
    world.customer('ana', {addresses: many}),
  ]);
  const page = await open('bea', {path: 'addresses', permissions: []});
  const {t} = page;
  await page.sees(mama.text);
  await shoot(page, 'addresses');
  await page.press(t('address.list.delete', {label: 'Home'}));
  await shoot(page, 'addresses-delete');
  await page.press(t('address.delete.keep'));
  await page.press(t('address.list.edit', {label: 'Home'}));
  await page.press(t('address.map.locate'));
  await page.sees(t('address.map.refused'));
  await shoot(page, 'address-location-refused', {whole: true});
  await page.goto('/book/laundry/when');
  await page.press(HOME.label);
  await page.sees('OpenStreetMap');
  await shoot(page, 'address-on-form');

  const full = await open('ana', {path: 'address'});
  await full.sees(t('address.full.title'));
  await shoot(full, 'address-full');
});
