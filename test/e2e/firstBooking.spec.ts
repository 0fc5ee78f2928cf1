import {addAddress} from '../support/addressSteps';
import {expect, onGateway, test} from '../support/browser';
import {pickTime} from '../support/customerSteps';
import {acceptOffer, takeSteps} from '../support/proSteps';
import {signUp} from '../support/signIn';

test('a new customer signs up, books and pays, a pro does the job, and the card is charged once', async ({
  world,
  open,
}) => {
  await world.pro();
  const [customer, pro] = await Promise.all([open(null), open('liza')]);
  await signUp(customer);
  for (const name of ['Home cleaning', 'Dishwashing', 'Choose a time', 'Add your address'])
    await customer.press(name);
  await addAddress(customer, '21 Harvard St, Cubao, QC');
  await customer.field('Notes for your pro').fill('Ring twice');
  await pickTime(customer);
  await customer.press('Debit or credit card');
  await customer.press('Pay ₱1,200.00 with card');
  await onGateway(customer);

  await pro.sees('₱960.00');
  await pro.seesNo('Harvard');
  await acceptOffer(pro);
  await pro.sees('21 Harvard St');
  await pro.sees('Ring twice');
  await customer.sees('Liza is booked');

  await world.goTo('Sat 09:30');
  const headlines = {
    setOff: 'Liza is on the way',
    arrive: 'Liza has arrived',
    start: 'Liza is at work',
    complete: 'All done',
  };
  for (const [step, headline] of Object.entries(headlines)) {
    await takeSteps(pro, step);
    await customer.sees(headline);
  }
  await customer.sees('₱1,200.00 · Paid');
  expect(await world.moves()).toEqual(['hold 120000', 'capture 120000']);
});

test('acceptance 7: an offer left for 10 minutes expires, and the next pro gets one', async ({
  world,
  open,
}) => {
  const [bea] = await Promise.all([
    world.customer(),
    world.pro('liza', {rating: [5, 40]}),
    world.pro('rosa', {name: 'Rosa Valdez'}),
  ]);
  const [liza, rosa] = await Promise.all([open('liza'), open('rosa')]);
  const id = await world.book(bea);
  await expect(liza.control('Accept')).toBeVisible();
  expect(await world.offersTo('rosa')).toEqual([]);

  await world.pass(10);
  await expect(liza.control('Accept')).toBeHidden();
  await acceptOffer(rosa);
  expect(await world.offersTo('liza')).toMatchObject([{status: 'expired'}]);
  expect((await world.booking(id)).providerId).toBe('rosa');
});

test('on phones set to Los Angeles, everyone sees a same-day job at its Manila time', async ({
  world,
  open,
}) => {
  const [bea] = await Promise.all([world.customer(), world.pro(), world.staff()]);
  await world.goTo('Tue 07:00');
  const path = `booking/${await world.assigned(bea, {scheduledAt: Date.parse('2027-01-12T03:00:00Z')})}`;
  const pages = await Promise.all(['liza', 'bea', 'tess'].map(id => open(id, {path})));
  for (const page of pages) await page.sees('Today · 11:00 AM');

  const [pro] = pages;
  await pro.goto('/schedule');
  await pro.sees('Tuesday, 12 Jan');
  await pro.sees('Regular cleaning, 1 bedroom');
});
