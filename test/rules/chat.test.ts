import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import {PHOTO_LIMITS} from '../../domain/model/basics';
import {MAX_MESSAGE_LENGTH} from '../../domain/policy';
import {allowed, refused, underRules} from '../support/rules';

const {as, seed} = underRules();
const JOB = 'bookings/job';
const LARGEST_JPEG = '/9j/'.padEnd((PHOTO_LIMITS.bytes / 3) * 4, 'A');

beforeEach(() => seed({[JOB]: {customerId: 'bea', providerId: 'liza', chatOpen: true}}));

const message = (senderId, fields = {}) => ({
  ...{id: senderId, senderId, providerId: 'liza', kind: 'text', text: 'Hello', photo: null},
  ...{createdAt: 1, storedAt: serverTimestamp(), ...fields},
});

/** Each person's message has their own name as its id. */
const send = (uid, fields = {}) =>
  setDoc(doc(as(uid), `${JOB}/messages/${uid}`), message(uid, fields));

function sendPhoto(uid, {photo = {}, size = {}, parts = ['messages', 'photos']} = {}) {
  const db = as(uid);
  const data = {
    messages: message(uid, {
      kind: 'photo',
      text: '',
      photo: {width: PHOTO_LIMITS.side, height: 960, ...size},
    }),
    photos: {id: uid, senderId: uid, providerId: 'liza', data: LARGEST_JPEG, ...photo},
  };
  const batch = writeBatch(db);
  for (const part of parts) batch.set(doc(db, `${JOB}/${part}/${uid}`), data[part]);
  return batch.commit();
}

const open = (uid, path) => getDoc(doc(as(uid), path));
const thread = (uid, providerId = 'liza') =>
  getDocs(query(collection(as(uid), `${JOB}/messages`), where('providerId', '==', providerId)));

describe('messages', () => {
  test('both sides write, and read each other', async () => {
    await send('bea');
    await sendPhoto('liza');
    expect((await thread('bea')).size).toBe(2);
    expect((await thread('liza')).size).toBe(2);
    await allowed(open('bea', `${JOB}/photos/liza`));
  });

  test.each(['carlo', 'jun', 'tess', null])(
    'a stranger (%s) can neither read nor write',
    async uid => {
      await sendPhoto('bea');
      await refused(thread(uid));
      await refused(open(uid, `${JOB}/messages/bea`));
      await refused(open(uid, `${JOB}/photos/bea`));
      await refused(send(uid));
      await refused(send(uid, {providerId: uid}));
      await refused(sendPhoto(uid));
    },
  );

  test('a replaced pro loses the thread, and their replacement never sees it', async () => {
    await sendPhoto('bea');
    await seed({[JOB]: {providerId: 'jun'}});
    for (const pro of ['liza', 'jun']) {
      await refused(thread(pro, 'liza'));
      await refused(getDocs(collection(as(pro), `${JOB}/messages`)));
      await refused(open(pro, `${JOB}/photos/bea`));
      await refused(send(pro, {providerId: 'liza'}));
    }
    await refused(send('liza', {providerId: 'jun'}));
    await send('jun', {providerId: 'jun'});
    expect((await thread('jun', 'jun')).size).toBe(1);
  });

  test('a forged sender is refused', async () => {
    await refused(send('bea', {senderId: 'liza'}));
    await refused(sendPhoto('bea', {photo: {senderId: 'liza'}}));
  });

  test('nobody edits or deletes what was sent', async () => {
    await sendPhoto('bea');
    await refused(send('bea'));
    for (const uid of ['bea', 'liza']) {
      await refused(updateDoc(doc(as(uid), `${JOB}/messages/bea`), {text: 'Changed'}));
      await refused(updateDoc(doc(as(uid), `${JOB}/photos/bea`), {data: '/9j/B'}));
      await refused(deleteDoc(doc(as(uid), `${JOB}/messages/bea`)));
      await refused(deleteDoc(doc(as(uid), `${JOB}/photos/bea`)));
    }
  });

  test('an oversized message or photo is refused, and one at the limit is not', async () => {
    await refused(send('bea', {text: 'ñ'.repeat(MAX_MESSAGE_LENGTH + 1)}));
    await refused(sendPhoto('bea', {photo: {data: `${LARGEST_JPEG}A`}}));
    await refused(sendPhoto('bea', {size: {width: PHOTO_LIMITS.side + 1}}));
    await allowed(send('bea', {text: 'ñ'.repeat(MAX_MESSAGE_LENGTH)}));
    await allowed(send('liza', {text: '🙏'.repeat(MAX_MESSAGE_LENGTH / 2)}));
  });

  test('a closed chat takes nothing more, and stays readable', async () => {
    await sendPhoto('bea');
    await seed({[JOB]: {chatOpen: false}});
    await refused(send('liza'));
    await refused(sendPhoto('liza'));
    await refused(setDoc(doc(as('bea'), `${JOB}/messages/late`), message('bea', {id: 'late'})));
    expect((await thread('liza')).size).toBe(1);
    await allowed(open('liza', `${JOB}/photos/bea`));
  });

  test.each([
    ['no words', {text: ''}],
    ['a place in the order of its own choosing', {storedAt: Timestamp.fromMillis(1)}],
    ['the look of a missed call', {kind: 'missedCall', text: ''}],
    ['another id inside', {id: 'other'}],
    ['an unknown field', {phone: '+639171234567'}],
  ])('a message with %s is refused', (_fault, fields) => refused(send('bea', fields)));

  test('a photo is a JPEG, and comes only together with its message', async () => {
    await refused(sendPhoto('bea', {photo: {data: 'PHN2Zz48L3N2Zz4='}}));
    await refused(sendPhoto('bea', {parts: ['messages']}));
    await refused(sendPhoto('bea', {parts: ['photos']}));
  });
});

test('a read mark is one number, and its owner’s alone', async () => {
  const path = 'users/bea/readMarks/job';
  await allowed(setDoc(doc(as('bea'), path), {upTo: 1.5}));
  await refused(setDoc(doc(as('bea'), path), {upTo: 'all'}));
  await refused(setDoc(doc(as('bea'), path), {upTo: 2, note: ''}));
  await refused(setDoc(doc(as('liza'), path), {upTo: 2}));
  await refused(open('liza', path));
});

test('only the server writes notifications, and only their owner reads them', async () => {
  const path = 'users/bea/notifications/news';
  await refused(setDoc(doc(as('bea'), path), {kind: 'paid'}));
  await refused(setDoc(doc(as('liza'), path), {kind: 'paid'}));
  await seed({[path]: {kind: 'paid'}});
  await allowed(open('bea', path));
  await refused(open('liza', path));
  await refused(updateDoc(doc(as('bea'), path), {kind: 'refunded'}));
  await refused(deleteDoc(doc(as('bea'), path)));
});

describe('calls', () => {
  const CALL = 'calls/call';
  const call = {
    bookingId: 'job',
    providerId: 'liza',
    callerId: 'bea',
    calleeId: 'liza',
    status: 'answered',
  };
  const addCandidate = (uid, fields = {}) =>
    addDoc(collection(as(uid), `${CALL}/candidates`), {senderId: uid, candidate: '{}', ...fields});
  const candidates = uid => getDocs(collection(as(uid), `${CALL}/candidates`));
  beforeEach(() => seed({[CALL]: call}));

  test.each(['bea', 'liza'])(
    'a side (%s) follows the call and adds candidates, but can’t change it',
    async uid => {
      await allowed(open(uid, CALL));
      await allowed(addCandidate(uid));
      await allowed(candidates(uid));
      await refused(updateDoc(doc(as(uid), CALL), {status: 'ringing'}));
      await refused(setDoc(doc(as(uid), 'calls/another'), call));
    },
  );

  test.each(['carlo', 'jun', 'tess'])('a stranger (%s) has no part in it', async uid => {
    await refused(open(uid, CALL));
    await refused(addCandidate(uid));
    await refused(candidates(uid));
  });

  test('a candidate is refused if it is forged, oversized or late', async () => {
    await refused(addCandidate('bea', {senderId: 'liza'}));
    await refused(addCandidate('bea', {candidate: 'x'.repeat(1001)}));
    await seed({[JOB]: {chatOpen: false}});
    await refused(addCandidate('bea'));
    await seed({[JOB]: {chatOpen: true}, [CALL]: {status: 'ended'}});
    await refused(addCandidate('bea'));
  });
});
