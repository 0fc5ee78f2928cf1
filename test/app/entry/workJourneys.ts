import {paths} from '../../../domain/paths';
import {after, front, launch, sees, tap, type, visit, world} from './phone';

export function workJourneys() {
  let bea, liza;
  beforeEach(async () => {
    bea = await world.customer();
    liza = await world.pro();
  });

  test('a pro accepts an offer on Jobs, and Job Detail gives the address', async () => {
    await launch(liza);
    await after(() => world.book(bea));
    await tap('Accept');
    sees(/Sampaguita Residences/);
  });

  test('an offer rises over any other screen, and can be declined there', async () => {
    await launch(liza, 'ginhawa://schedule');
    await after(() => world.book(bea));
    await tap('Decline', 'Too far');
    expect(await world.offersTo('liza')).toMatchObject([{status: 'declined'}]);
  });

  test("each of a pro's other screens draws", async () => {
    await world.completed(bea);
    await launch(liza);
    await visit({
      schedule: /Poblacion/,
      earnings: '₱800.00',
      profile: 'Liza Mendoza',
      'schedule/hours': 'Monday',
      'profile/home': 'Use my location',
    });
  });

  test('a message is written in a field that is free to grow, and is sent', async () => {
    const id = await world.assigned(bea);
    await launch(liza, `ginhawa://booking/${id}`);
    await tap('Chat');
    await type('Message', 'Nasa lobby na po ako');
    expect(front().getByLabelText('Message')).toHaveStyle({height: undefined});
    await tap('Send');
    sees('Nasa lobby na po ako');
    expect(await world.rows(world.db.collection(`${paths.booking(id)}/messages`))).toMatchObject([
      {senderId: 'liza', text: 'Nasa lobby na po ako'},
    ]);
  });

  test('a call rings over the screen, and can be declined', async () => {
    const bookingId = await world.assigned(bea);
    await launch(liza);
    await after(() => bea.call('chat', 'ring', {bookingId, callId: 'call'}));
    await tap('Decline');
    expect(await world.get('calls/call')).toMatchObject({ending: 'declined'});
  });

  test('each section of the console draws', async () => {
    const done = await world.completed(bea);
    const open = await world.book(bea);
    await launch(await world.staff());
    sees('Needs attention');
    await visit({
      bookings: /Bea/,
      [`booking/${done}`]: /Sampaguita Residences/,
      [`booking/${open}`]: 'Assign',
      pros: /Liza/,
      'pros/liza': 'Verified',
      catalogue: 'Home cleaning',
      'catalogue/cleaning': /₱1,000.00/,
      refunds: 'Refunds',
      payouts: 'Payouts',
      'payouts/2027-01-04/liza': '₱800.00',
      overview: '₱1,000.00',
      commission: '%',
      staff: /Tess Navarro/,
    });
  });
}
