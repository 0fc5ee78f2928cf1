import * as Sentry from '@sentry/react-native';
import {Linking} from 'react-native';
import {paths} from '../../../domain/paths';
import {at} from '../../support/world';
import {
  after,
  front,
  launch,
  moveTo,
  openLink,
  sees,
  sheets,
  signInAs,
  stackDepth,
  tap,
  visit,
  world,
} from './phone';

const TO_PAYMENT = [
  'Home cleaning',
  'Choose a time',
  '10:00 AM',
  'Review',
  'Pay ₱1,000.00 with GCash',
];

export function customerJourneys() {
  let bea;
  beforeEach(async () => {
    bea = await world.customer();
    await world.pro();
  });

  /** Pays on the page that the app opened, and gives the link that the page returns by. */
  async function payInBrowser() {
    await moveTo('background');
    const [checkoutUrl] = jest.mocked(Linking.openURL).mock.lastCall;
    await after(() => world.checkOut({checkoutUrl}));
    return (await world.gateway.entries()).at(-1).returnUrl;
  }

  test('a customer books, pays in the browser, and comes back by the link to one live Booking Status', async () => {
    await launch(bea);
    await tap(...TO_PAYMENT);
    sees('Pay to confirm');

    const link = await payInBrowser();
    const [{bookingId}] = await world.offersTo('liza');
    expect(link).toBe(`ginhawa://booking/${bookingId}`);
    await openLink(link);
    await moveTo('active');
    sees('Finding your pro');
    expect(stackDepth()).toBe(2);

    await after(() => world.accept(bookingId));
    sees('Liza is booked');
    await tap('Back');
    sees('What do you need?');
  });

  test('two taps from Home book the same pro again, at the old price', async () => {
    await world.completed(bea);
    await world.editCatalogue('cleaning', 'cleaning-regular-1br', {
      priceMin: 1300_00,
      priceMax: 1300_00,
    });
    await world.goTo('Mon 09:00');
    await launch(bea);
    await tap('Book again', 'Pay ₱1,000.00 with GCash');
    await openLink(await payInBrowser());
    await moveTo('active');

    sees(/^Asking Liza/);
    expect([stackDepth(), sheets().length]).toEqual([2, 0]);
  });

  test('coming back with neither the link nor a webhook still finds the payment', async () => {
    world.faults.holdWebhook = () => true;
    await launch(bea);
    await tap(...TO_PAYMENT);
    await payInBrowser();
    sees('Pay to confirm');
    await moveTo('active');
    sees('Finding your pro');
  });

  test("coming back takes the server's time, so same-day cleaning has closed at noon", async () => {
    await launch(bea, 'ginhawa://book/cleaning');
    await moveTo('background');
    await after(() => world.clock.set(at('Fri 12:05')));
    sees('Same-day visit');
    await moveTo('active');
    expect(front().queryByText('Same-day visit')).toBeNull();
  });

  test('coming back asks again when the usual pro is free', async () => {
    await world.completed(bea);
    await world.goTo('Mon 09:00');
    await launch(bea);
    sees('Sat, 16 Jan · 10:00 AM');
    await moveTo('background');
    await after(async () => {
      await world.assigned(await world.customer('carlo'), {scheduledAt: at('2027-01-16 10:00')});
      jest.advanceTimersByTime(60_000);
    });
    await moveTo('active');
    expect(front().queryByText('Sat, 16 Jan · 10:00 AM')).toBeNull();
  });

  test('news shows over an open sheet, which steps aside for the screen that the news opens', async () => {
    const id = await world.book(bea);
    await launch(bea, 'ginhawa://book/massage');
    await tap('Choose a time');
    await after(() => world.accept(id));
    await tap('You have a pro');
    sees('Liza is booked');
    expect(sheets()).toHaveLength(0);
    await tap('Back');
    sees('None of these apply');
  });

  test('news that came over a sheet stays when the sheet closes', async () => {
    const id = await world.book(bea);
    await launch(bea, 'ginhawa://book/massage');
    await tap('Choose a time');
    await after(() => world.accept(id));
    await tap('Close');
    sees('You have a pro');
  });

  test('the link that started the app waits for a sign-in, and is not followed for the next person', async () => {
    await launch(null, `ginhawa://booking/${await world.assigned(bea)}`);
    sees('Ginhawa');
    await signInAs(bea);
    sees('Liza is booked');
    await signInAs(null);
    await signInAs(await world.customer('carlo'));
    sees('What do you need?');
  });

  test('a screen that crashes is reported, and Try again starts over from Home', async () => {
    const id = await world.assigned(bea);
    await world.db.doc(paths.visit(id)).update({doorCode: null});
    await launch(bea, `ginhawa://booking/${id}`);
    sees('Your bookings and payments are safe.');
    expect(jest.mocked(Sentry.captureException).mock.calls).toEqual([[expect.any(TypeError)]]);
    jest.clearAllMocks();

    await tap('Try again');
    sees('What do you need?');
  });

  test("each of a customer's other screens draws", async () => {
    const id = await world.completed(bea);
    await launch(bea);
    await visit({
      bookings: 'Upcoming',
      favourites: 'Favourites',
      account: 'Bea Santos',
      [`booking/${id}`]: 'All done',
      [`booking/${id}/rate`]: /Liza/,
      'pro/liza': /Liza/,
      addresses: /Sampaguita/,
      'address/home': 'Use my location',
      rewards: /^1 of/,
      inbox: 'You have a pro',
      'account/profile': 'Save',
      'delete-account': /^Delete/,
    });
  });
}
