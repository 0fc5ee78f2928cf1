import {onAuthStateChanged} from 'firebase/auth';
import {providePlatform} from '../../src/platform/current';
import {watchSignIn} from '../../src/services/session';

jest.mock('firebase/auth', () => ({onAuthStateChanged: jest.fn()}));

/** Starts the app, with Firebase yet to say who is signed in. */
async function start() {
  const heard = [];
  providePlatform({firebase: {}});
  watchSignIn(uid => heard.push(uid));
  await new Promise(setImmediate);
  return {heard, firebaseSays: uid => onAuthStateChanged.mock.lastCall[1](uid && {uid})};
}

beforeEach(async () => (await start()).firebaseSays('bea'));

test('a returning user is let in before Firebase has answered, and only once', async () => {
  const {heard, firebaseSays} = await start();
  expect(heard).toEqual(['bea']);
  firebaseSays('bea');
  expect(heard).toEqual(['bea']);
});

test('a sign-in that Firebase has ended is dropped, and is not assumed at the next start', async () => {
  const {heard, firebaseSays} = await start();
  firebaseSays(null);
  expect(heard).toEqual(['bea', null]);
  expect((await start()).heard).toEqual([]);
});
