import {readFile} from 'node:fs/promises';
import {PROJECT_ID} from '../../dev/stack/ports';
import {paths} from '../../domain/paths';
import {addAddress} from '../support/addressSteps';
import {expect, onGateway, test} from '../support/browser';
import {bootstrap, DESK, logOf} from '../support/consoleSteps';
import {pickTime} from '../support/customerSteps';
import {acknowledgeNews, takeSteps} from '../support/proSteps';
import {signInByCode, signUp} from '../support/signIn';

test.use({catalogue: false});

async function write(page, label, english, filipino) {
  await page.field(`${label} (English)`).fill(english);
  await page.field(`${label} (Filipino)`).fill(filipino);
}

test('an empty project opens for business, and its first job is assigned, refunded and paid out', async ({
  world,
  open,
}) => {
  await bootstrap(PROJECT_ID, 'owner@ginhawa.example');
  const [staff, pro, customer] = await Promise.all([open(null, DESK), open(null), open(null)]);

  await test.step('the first staff member signs in and adds an eighth category', async () => {
    await signInByCode(staff, world, 'owner@ginhawa.example', 'Tess Navarro');
    await staff.press('Catalogue');
    await staff.sees('Waxing');
    await staff.press('New');
    await write(staff, 'Name', 'Pet grooming', 'Pag-groom ng alaga');
    await write(staff, 'Short name', 'Pets', 'Alaga');
    await write(staff, 'Headline', 'A bath without the trip.', 'Ligo nang walang biyahe.');
    await write(staff, 'Small line', 'Shampoo is included', 'Kasama ang shampoo');
    await staff.press('Hair tools');
    await staff.press('Save');
    await staff.sees('Write this in both English and Filipino.');
    await write(staff, 'Name', 'Dog bath', 'Ligo ng aso');
    await staff.field('Price').fill('1,500');
    await staff.press('Save');
    await staff.sees('1 service · from ₱1,500.00');
  });

  await test.step('a pro is invited, adds a photo and is verified', async () => {
    await staff.press('Pros');
    await staff.press('Invite');
    await staff.field('Mobile number or e-mail').fill('0917 555 0188');
    await staff.press('Pets');
    await staff.press('Send the invitation');
    await staff.sees('+63 917 555 0188');
    await signInByCode(pro, world, '917-555-0188', 'Rosa Villanueva');

    await staff.press('To verify');
    await staff.press('Rosa V.');
    await expect(staff.control('Verify')).toBeDisabled();
    for (const name of ['Profile', 'Photo and name', 'Add a photo']) await pro.press(name);
    const chooser = pro.waitForEvent('filechooser');
    await pro.press('Choose from library');
    await (await chooser).setFiles('dev/sample/portraits/woman-2.jpg');
    await pro.sees('Change photo');
    await pro.press('Save');

    await staff.press('Edit');
    await staff.field('Health check valid until').fill('6/7/2027');
    await staff.press('Save');
    await staff.sees('That could be 7 Jun 2027 or 6 Jul 2027.');
    await staff.field('Health check valid until').fill('July 6, 2027');
    await staff.press('Save');
    await staff.press('Verify');
    await staff.sees('They get offers in their categories');
  });

  const bookingId =
    await test.step('a new customer books it, and the offer goes unanswered', async () => {
      await signUp(customer);
      for (const name of ['Pets', 'Choose a time', 'Add your address']) await customer.press(name);
      await addAddress(customer, '21 Harvard St, Cubao, QC');
      await pickTime(customer);
      await customer.press('Pay ₱1,500.00 with GCash');
      const id = await onGateway(customer);
      await expect(pro.control('Accept')).toBeVisible();
      await world.pass(11);
      await world.pass(20);
      return id;
    });

  await test.step('staff assign it by hand, the customer pays again, and the pro does it', async () => {
    await staff.press('Needs attention');
    await staff.press('Dog bath');
    await staff.sees('Rosa Villanueva didn’t answer');
    await staff.press('Assign: Rosa V.');
    await staff.press('Assign Rosa V.');
    await staff.sees('All clear');

    await customer.press('Pay ₱1,500.00 with GCash');
    await onGateway(customer);
    await acknowledgeNews(pro, 'jobAssigned');
    await staff.sees('Confirmed');
    await world.goTo('Sat 09:30');
    await pro.goto(`/booking/${bookingId}`);
    await takeSteps(pro, 'setOff', 'arrive', 'start', 'complete');
  });

  await test.step('staff find it by e-mail and refund part of it', async () => {
    await staff.press('Bookings');
    await staff.field('Code, phone or e-mail').fill(' Nico@Ginhawa.example');
    await staff.press('Search');
    await staff.press('Dog bath');
    await staff.press('Refund');
    await staff.field('Amount to refund').fill('300');
    await staff.field('The pro earns in all').fill('1,000');
    await staff.field('Reason').fill('The nails were not trimmed.');
    await staff.press('Refund ₱300.00');
    await customer.sees('₱300.00 has been returned to your GCash.');
  });

  await test.step('on Monday the week is exported and marked paid', async () => {
    await world.goTo('Mon 09:00');
    await staff.sees('9 Jan, 9:3');
    await staff.press('Payouts');
    const download = staff.waitForEvent('download');
    await staff.press('CSV');
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(/"Rosa V\.".*,1,1000,/);
    await staff.press('Rosa Villanueva');
    await staff.press('Mark ₱1,000.00 paid');
    await staff.field('Transfer reference').fill('GC 0042');
    await staff.press('Mark the week paid');
    await staff.sees(/^₱0.00 left to pay/);
    await staff.press('Settings');
    await staff.press('Log');
    await staff.sees('Tess Navarro marked ₱1,000.00 paid to Rosa Villanueva');
  });

  const {providerId} = await world.booking(bookingId);
  expect(await world.get(paths.payout(`${providerId}_2027-01-04`))).toMatchObject({
    total: 1000_00,
    reference: 'GC 0042',
  });
  expect(await world.payments(bookingId)).toMatchObject([
    {status: 'refunded', kept: 0},
    {status: 'captured', kept: 1200_00},
  ]);
  const log = (await logOf(world)).sort((a, b) => a.at - b.at);
  expect(log.map(({action}) => action).join(' ')).toBe(
    'saveCategory invite editPro verifyPro assign refund markWeekPaid',
  );
});
