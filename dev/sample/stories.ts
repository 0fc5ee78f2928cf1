/** What the sample people have been doing. Every booking goes through the real handlers. */
import type {Address} from '../../domain/model/address';
import type {Verdict} from '../../domain/model/rating';
import {paths} from '../../domain/paths';
import {DAY, HOUR, MINUTE} from '../../domain/time';
import {addSampleChat} from './chats';
import type {Order} from './jobs';
import {HOME} from './people';
import type {Stage} from './stage';

export const OFFICE: Address = {
  ...HOME,
  id: 'office',
  label: 'Office',
  text: '18F, Narra Tower, 5th Avenue',
  notes: '',
  lat: 14.5507,
  lng: 121.047,
  city: 'Taguig',
  area: 'BGC',
};
export const KAPITOLYO: Address = {
  ...HOME,
  text: '27 Ilang-Ilang Street',
  notes: 'Green gate; the dog is friendly',
  lat: 14.5712,
  lng: 121.0598,
  city: 'Pasig',
  area: 'Kapitolyo',
};
export const CUBAO: Address = {
  ...HOME,
  text: 'Unit 804, Molave Flats',
  notes: '',
  lat: 14.6207,
  lng: 121.0534,
  city: 'Quezon City',
  area: 'Cubao',
};

const WITH_DISHES = {
  addOnIds: ['dishwashing'],
  answers: {pets: ['cat']},
  notes: 'Please start in the kitchen',
};

/** A visit some days ago, booked two days ahead. With a comment, or an empty one, it is rated. */
async function visit(
  stage: Stage,
  who: string,
  at: number,
  wishes: Partial<Order>,
  comment?: string,
) {
  stage.setClock(at - 2 * DAY + 7 * HOUR + 14 * MINUTE);
  const bookingId = await stage.book(stage.as(who), {...wishes, scheduledAt: at});
  const {pro} = await stage.openOffer(bookingId);
  const {service, returnBy} = await stage.booking(await stage.accept(bookingId));
  for (const [step, minutes] of [
    ['setOff', -38],
    ['arrive', -6],
    ['start', 2],
  ] as const) {
    stage.setClock(at + minutes * MINUTE);
    await pro.call('bookings', 'step', {bookingId, step});
  }
  stage.setClock(returnBy ? at + 20 * HOUR : at + service.minutes * MINUTE);
  await stage.finish(bookingId);
  if (comment !== undefined) {
    const tags: Verdict['tags'] = comment ? ['onTime', 'thorough'] : ['friendly'];
    await stage.as(who).call('rewards', 'rate', {bookingId, stars: comment ? 5 : 4, tags, comment});
  }
  return bookingId;
}

async function regular(stage: Stage): Promise<void> {
  const had = (days: number, hour: number, wishes: Partial<Order>, comment?: string) =>
    visit(stage, 'bea', stage.on(-days, hour), wishes, comment);
  const rebookOf = await had(22, 9, WITH_DISHES, 'The kitchen has never looked this good.');
  await had(
    18,
    19,
    {variantId: 'massage-swedish-90', method: 'card'},
    'Ang sarap ng tulog ko pagkatapos.',
  );
  await had(15, 9, {...WITH_DISHES, rebookOf}, 'Maaga dumating at maingat sa gamit.');
  await had(
    12,
    10,
    {variantId: 'aircon-repair', method: 'grabpay'},
    'Explained the fault, and fixed it in an hour.',
  );
  await had(8, 9, {...WITH_DISHES, rebookOf}, '');
  await had(
    4,
    15,
    {variantId: 'nails-mani-pedi-classic'},
    'Opened the sealed tools in front of me.',
  );
  const latest = await had(1, 9, {...WITH_DISHES, rebookOf});

  const {db} = await stage.server.context();
  await addSampleChat(db, latest);
  for (const id of ['liza', 'rosa', 'grace']) {
    await db.doc(paths.favourite('bea', id)).set({id, createdAt: stage.present});
  }
}

async function loyal(stage: Stage): Promise<void> {
  const variants = [
    'cleaning-deep-studio',
    'laundry-fold-8kg',
    'hair-cut-salon',
    'waxing-half-legs',
    'aircon-split-1',
  ];
  for (let count = 0; count < 10; count++) {
    const wishes = {
      variantId: variants[(count + 1) % 5],
      address: KAPITOLYO,
      method: 'card',
    } as const;
    const comment = count < 5 ? 'Mabait at pulido ang gawa. Uulit kami.' : '';
    await visit(stage, 'carmen', stage.on(3 * count - 29, 14), wishes, comment);
  }
}

export const HISTORIES = [regular, loyal];

/** What is under way: a referred friend, jobs in the pros' calendars, and things for staff. */
export async function thisWeek(stage: Stage): Promise<void> {
  const [ana, miguel] = [stage.as('ana'), stage.as('miguel')];
  stage.setClock(stage.present - 2 * HOUR);
  const {referralCode} = await stage.get(paths.customer('bea'));
  await ana.call('rewards', 'claimReferral', {code: referralCode});

  const deep = {
    variantId: 'cleaning-deep-studio',
    address: KAPITOLYO,
    scheduledAt: stage.on(3, 13),
  };
  await addSampleChat((await stage.server.context()).db, await stage.assigned(ana, deep));
  await stage.assigned(miguel, {...WITH_DISHES, address: CUBAO, scheduledAt: stage.on(3, 8)});
  const repair = {variantId: 'aircon-repair', address: CUBAO, scheduledAt: stage.on(4, 10)};
  await miguel.call('bookings', 'askForHelp', {
    bookingId: await stage.assigned(miguel, repair),
    requestId: 'permit',
    message: 'Our building wants a company ID for the work permit. Can you send one?',
  });

  const shiatsu = {variantId: 'massage-shiatsu-60', address: CUBAO, scheduledAt: stage.on(2, 13)};
  const declined = await stage.book(miguel, shiatsu);
  for (const minutes of [3, 7, 12]) {
    stage.setClock(stage.present - 2 * HOUR + minutes * MINUTE);
    await stage.decline(declined);
  }
}
