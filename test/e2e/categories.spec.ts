/** One booking in each category, from the customer's screens and the pro's to Completed. */
import {expect, onGateway, test} from '../support/browser';
import {pickTime} from '../support/customerSteps';
import {acceptOffer, sendFinalPrice, takeSteps} from '../support/proSteps';

let bea, liza;
test.beforeEach(async ({world, open}) => {
  await Promise.all([world.customer(), world.pro()]);
  [bea, liza] = await Promise.all([open('bea'), open('liza')]);
});

async function press(...names) {
  for (const name of names) await bea.press(name);
}

/** Pays on Review & Pay, and has the pro accept and arrive. */
async function payAndArrive(world, total, ...onOffer) {
  await bea.press(`Pay ${total} with GCash`);
  const id = await onGateway(bea);
  for (const words of onOffer) await liza.sees(words);
  await acceptOffer(liza);
  await world.clock.set((await world.booking(id)).scheduledAt);
  await takeSteps(liza, 'setOff', 'arrive');
}

async function completes(total, steps = ['start', 'complete']) {
  await takeSteps(liza, ...steps);
  await bea.sees('All done');
  await bea.sees(`${total} · Paid`);
}

test('cleaning today is same-day, with its surcharge, and the offer names the pets', async ({
  world,
}) => {
  await press('Home cleaning', 'Same-day visit', 'Tell your pro more', 'Cat', 'Choose a time');
  await expect(bea.control('Fri, 8 Jan')).toBeChecked();
  await pickTime(bea, 'Fri, 8 Jan', '1:00 PM');
  await bea.sees(/^Same-day surcharge\s*₱200.00$/);
  await payAndArrive(world, '₱1,200.00', 'Has a cat');
  await completes('₱1,200.00');
  await bea.sees('PPE on, tools sanitised');
  await bea.sees('Tools sanitised again');
});

test('laundry is picked up, promised back in 24 hours, and delivered', async ({world}) => {
  await press('Laundry', 'Up to 16 kg', 'Wash and press', 'Back within 24 hours', 'Choose a time');
  await pickTime(bea);
  await payAndArrive(world, '₱2,100.00');
  await takeSteps(liza, 'start');
  await bea.sees('Liza has picked it up');
  await bea.sees('Back by Sun, 10 Jan · 10:00 AM');
  await takeSteps(liza, 'deliver');
  await bea.sees('Liza is bringing it back');
  await completes('₱2,100.00', ['complete']);
});

test('nails: a gel allergy rules out gel, and the pro gets the photo', async ({world}) => {
  await press('Nails', 'Gel', 'Tell your pro more', 'Gel allergy');
  await expect(bea.control('Choose a time')).toBeDisabled();
  await press('Classic', 'Add a photo');
  const chooser = bea.waitForEvent('filechooser');
  await bea.press('Choose from library');
  await (await chooser).setFiles('dev/sample/portraits/woman-1.jpg');
  await expect(bea.control('Remove photo')).toBeVisible();
  await bea.press('Choose a time');
  await pickTime(bea);
  await payAndArrive(world, '₱700.00');
  await liza.sees('Gel allergy');
  await expect(liza.control('View photo')).toBeVisible();
  await completes('₱700.00');
});

test('hair colour with no patch test waits 72 hours', async ({world}) => {
  await press(
    'Hair',
    'Hair colour',
    'Add a haircut',
    'Choose a time',
    'Not yet',
    'None of these apply',
  );
  await expect(bea.control('Sun, 10 Jan')).toBeDisabled();
  await pickTime(bea, 'Mon, 11 Jan');
  await payAndArrive(world, '₱1,700.00');
  await liza.sees('Not yet');
  await completes('₱1,700.00');
});

test('massage: a condition rules out hot stones, and the pro is warned of it', async ({world}) => {
  await press('Massage', '90 min', 'Shiatsu', 'Hot stones', 'Choose a time', 'Diabetes');
  await bea.sees(/Hot stones aren.t safe/);
  await press('Back to the service', 'Hot stones', 'Choose a time', 'Continue');
  await pickTime(bea);
  await payAndArrive(world, '₱900.00');
  await liza.sees('Light pressure only');
  await completes('₱900.00');
});

test('waxing goes to a therapist of the gender asked for, past a better-rated one', async ({
  world,
}) => {
  await world.pro('marco', {gender: 'man', rating: [5, 200]});
  await press('Waxing', 'Add half legs', 'Legs');
  await bea.seesNo('Add half legs');
  await press('Full legs', 'Woman', 'Choose a time', 'None of these apply');
  await pickTime(bea);
  await payAndArrive(world, '₱950.00');
  expect(await world.offersTo('marco')).toEqual([]);
  await completes('₱950.00');
});

test('acceptance 8: an aircon repair is quoted at ₱2,500, and approving captures that', async ({
  world,
}) => {
  await press('Aircon', 'Repair');
  await bea.sees('Estimate, inspection required');
  await bea.press('Choose a time');
  await pickTime(bea);
  await bea.press('Book the inspection');
  await acceptOffer(liza);
  await world.goTo('Sat 09:50');
  await takeSteps(liza, 'setOff', 'arrive', 'start');
  await sendFinalPrice(liza, 'PHP 2,500', 'The fan capacitor has failed');

  await bea.sees('The fan capacitor has failed');
  await press('Change payment method', 'Debit or credit card', 'Approve and pay ₱2,500.00');
  await onGateway(bea);
  await bea.sees('₱2,500.00 · Paid');
  expect(await world.moves()).toEqual(['hold 250000', 'capture 250000']);
  await completes('₱2,500.00', ['complete']);
});
