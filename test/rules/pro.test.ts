import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {newProvider} from '../../domain/model/provider';
import {allowed, refused, underRules} from '../support/rules';

const {as, seed} = underRules();
const JOB = 'bookings/job';
const PRIVATE = [`${JOB}/private/visit`, `${JOB}/private/health`, `${JOB}/requestPhotos/1`];
const WALLET = {kind: 'gcash', bank: '', holder: 'Liza Mendoza', number: '+639171234567'};

const read = path => getDoc(doc(as('liza'), path));
const list = (name, ...filters) => getDocs(query(collection(as('liza'), name), ...filters));
const change = (path, fields) => updateDoc(doc(as('liza'), path), fields);

beforeEach(() =>
  seed({
    [JOB]: {customerId: 'bea', providerId: 'liza', chatOpen: true, payout: 800_00},
    ...Object.fromEntries(PRIVATE.map(path => [path, {text: 'Unit 12F'}])),
    ...Object.fromEntries(
      ['liza', 'jun'].flatMap(providerId => [
        [`providers/${providerId}`, newProvider(providerId)],
        [`proCards/${providerId}`, {ratingAvg: 4}],
        [`offers/${providerId}`, {providerId, bookingId: 'job', status: 'expired'}],
        [`payouts/${providerId}`, {providerId, total: 800_00}],
      ]),
    ),
  }),
);

describe('the address, health answers and photos', () => {
  test('are open to the pro who has the job, while chat is', async () => {
    for (const path of PRIVATE) await allowed(read(path));
  });

  test.each([
    ['who only has the offer', {providerId: null, chatOpen: false}, refused],
    ['whose job went to another', {providerId: 'jun'}, refused],
    ['once chat has closed', {chatOpen: false}, allowed],
  ])('are closed to a pro %s', async (_, booking, bookingItself) => {
    await seed({[JOB]: booking});
    for (const path of PRIVATE) await refused(read(path));
    await refused(list(`${JOB}/private`));
    await refused(list(`${JOB}/requestPhotos`));
    await bookingItself(read(JOB));
  });
});

test("a pro reads nobody's phone number, not even their customer's, nor their saved addresses", async () => {
  await allowed(read('users/liza'));
  for (const other of ['bea', 'jun', 'tess']) await refused(read(`users/${other}`));
  // A wallet's number is a phone number, and so is an invitation's.
  await refused(read('providers/jun'));
  for (const name of ['users', 'providers', 'invitations', 'users/bea/addresses'])
    await refused(list(name));
});

test.each(['offers', 'payouts'])("a pro reads their own %s and not another's", async name => {
  await allowed(read(`${name}/liza`));
  await allowed(list(name, where('providerId', '==', 'liza')));
  await refused(read(`${name}/jun`));
  await refused(list(name, where('providerId', '==', 'jun')));
  await refused(list(name));
});

test('a pro writes their own settings, and nobody else does', async () => {
  const settings = {
    available: false,
    hours: [...Array(6).fill({from: 480, to: 1080}), null],
    daysOff: ['2027-01-09', '2027-01-10'],
    travelKm: 10,
    homeLat: 14.57,
    homeLng: 121.04,
    payoutAccount: WALLET,
  };
  for (const other of ['jun', 'bea', 'tess', null])
    await refused(updateDoc(doc(as(other), 'providers/liza'), settings));
  await allowed(change('providers/liza', settings));
});

test.each([
  ['providers/liza', {verified: true}],
  ['providers/liza', {healthCheckExpiresAt: '2030-01-01'}],
  ['providers/liza', {categoryIds: ['massage']}],
  ['providers/liza', {ratingAvg: 5}],
  ['providers/liza', {offers: [{bookingId: 'job'}]}],
  ['providers/liza', {available: false, score: 99}],
  ['users/liza', {role: 'staff'}],
  ['users/liza', {name: 'Someone Else'}],
  ['proCards/liza', {ratingAvg: 5}],
  ['offers/liza', {status: 'accepted'}],
  ['payouts/liza', {total: 9000_00}],
  [JOB, {payout: 9000_00}],
])('only the server changes %s with %j', (path, fields) => refused(change(path, fields)));

test('a pro can neither lift their suspension nor start their record over', async () => {
  await seed({'providers/liza': {suspended: true}});
  await refused(setDoc(doc(as('liza'), 'providers/liza'), newProvider('liza')));
  await refused(deleteDoc(doc(as('liza'), 'providers/liza')));
});

test.each([
  {available: 'yes'},
  {hours: [null]},
  {hours: Array(7).fill({from: 600, to: 600})},
  {daysOff: ['Saturday']},
  {travelKm: 0},
  {homeLat: 14.57},
  {payoutAccount: {...WALLET, number: 'my GCash'}},
])('the setting %j is refused as malformed', fields => refused(change('providers/liza', fields)));
