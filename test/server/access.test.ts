import {api} from '../../domain/api';
import {historyOf} from '../../domain/console/history';
import {sharedScene} from './access/scene';
import {ACCOUNTS, CALLERS} from './access/story';
import {NEED_CHANGE_NOTHING, REQUESTS} from './access/table';

const {world, story, call, undo} = sharedScene();

test('every action has a row', () => {
  const actions = Object.entries(api).flatMap(([subject, all]) =>
    Object.keys(all).map(action => `${subject}.${action}`),
  );
  expect(new Set(REQUESTS.map(({name}) => name))).toEqual(new Set(actions));
});

test.each(REQUESTS)(
  '$name works for those in its row, and does nothing for anyone else',
  async ({name, may, inputFor, reasons}) => {
    for (const caller of CALLERS) {
      const answer = await call(caller, name, inputFor(story, caller));
      const outcome = {caller, answer, ...(await undo())};
      const turnedAway =
        caller === 'signedOut' ? 'signedOut' : expect.stringMatching(/^not(Allowed|Found)$/);
      const expected = may.includes(caller)
        ? {answer: 'done'}
        : {answer: reasons[caller] ?? turnedAway, effects: []};
      expect(outcome).toMatchObject({caller, failures: [], ...expected});
      if (answer === 'done' && !NEED_CHANGE_NOTHING.includes(name))
        expect(outcome.effects).not.toEqual([]);
    }
  },
);

test.each([
  ['an account that was deleted or removed', {deletedAt: 1}],
  ['a session that was ended', {sessionsFrom: 2}],
])('the unexpired token of %s is good for nothing', async (_, ending) => {
  await Promise.all(ACCOUNTS.map(id => world.db.doc(`users/${id}`).update(ending)));
  const answers = await Promise.all(
    REQUESTS.filter(({may}) => !may.includes('signedOut')).flatMap(({name, may, inputFor}) =>
      ACCOUNTS.filter(id => may.includes(id)).map(id => call(id, name, inputFor(story, id))),
    ),
  );
  expect((await undo()).effects).toEqual(ACCOUNTS.map(id => `users/${id}`));
  expect(new Set(answers)).toEqual(new Set(['signedOut']));
});

test('the unexpired token of a sign-in that was deleted in Firebase makes no account', async () => {
  const answer = await call('nobody', 'accounts.enter', {language: 'en'});
  expect({answer, ...(await undo())}).toMatchObject({answer: 'signedOut', effects: []});
});

test.each(['accept', 'decline'])(
  'a pro cannot %s with an offer of theirs that is over',
  async action => {
    const offers = await world.rows(world.db.collection('offers'));
    const past = offers.filter(({status}) => action === 'accept' || status !== 'declined');
    expect(past.map(({bookingId}) => bookingId)).toContain(story.onOffer);
    for (const {id: offerId, bookingId, providerId} of past) {
      const answer = await call(providerId, `bookings.${action}`, {
        bookingId,
        offerId,
        reason: 'other',
      });
      expect({answer, ...(await undo())}).toMatchObject({
        answer:
          bookingId === story.unrefunded
            ? 'bookingCancelled'
            : expect.stringMatching(/^offer(Expired|Taken)$/),
        effects: [],
      });
    }
  },
);

test('a pro’s reason for withdrawing reaches staff, and is not on the booking that others read', async () => {
  const booking = await world.booking(story.upcoming);
  const forStaff = await world.rows(world.db.collection(`bookings/${booking.id}/withdrawals`));
  expect(JSON.stringify(booking)).not.toContain('Unwell');
  expect(historyOf(booking, [], forStaff)).toContainEqual(
    expect.objectContaining({type: 'withdrawn', providerId: 'replacedPro', reason: 'Unwell'}),
  );
});
