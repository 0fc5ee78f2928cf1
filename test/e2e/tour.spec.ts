/** The README's tour, on the sample marketplace and with the dev panel. */
import {loadSampleData} from '../../dev/sample';
import {stackPorts} from '../../dev/stack/environment';
import {at, expect, onGateway, test} from '../support/browser';
import {acceptOffer, takeSteps} from '../support/proSteps';

test.use({catalogue: false});

test('one person alone takes a booking to Completed, late at night, with the dev panel', async ({
  world,
  open,
}) => {
  await world.clock.set(at('Fri 23:10'));
  await loadSampleData(stackPorts());
  const customer = await open(null, {panel: true, width: 1280});
  await customer.press(/^Bea/);
  await customer.sees('3 more bookings');
  await customer.press('Book again');
  await customer.press('Pay ₱1,200.00 with GCash');
  const id = await onGateway(customer);
  await customer.sees('Asking Liza');

  const newTab = customer.context().waitForEvent('page');
  await customer.press('Open the pro who has this offer');
  const pro = await newTab;
  await acceptOffer(pro);
  await pro.press('To this job’s start');
  await takeSteps(pro, 'setOff', 'arrive', 'start', 'complete');

  await customer.reload();
  await customer.sees('All done');
  await customer.press('SMS and mail');
  await expect(customer.locator('#dev-panel')).toContainText(
    new RegExp(`Mail to bea@ginhawa.example: .*${(await world.booking(id)).code}`),
  );
});
