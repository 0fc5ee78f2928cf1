/** As much of the Firebase SDK as the app calls on these journeys. */
import {randomUUID} from 'node:crypto';
import {Refusal} from '../../../domain/refusal';
import {onWrite, runQuery, snapshotOf, update, write} from './documents';
import {getAuth} from './serverSdk';

export {limit, orderBy, serverTimestamp, where} from './documents';

const nothing = () => ({});
export {
  nothing as disableNetwork,
  nothing as enableNetwork,
  nothing as getFirestore,
  nothing as getFunctions,
  nothing as getReactNativePersistence,
  nothing as initializeApp,
};

const auth = {currentUser: null};
let tellOfUser;
let world;

/** Signs the phone in to a world's server. */
export function signIn(to, uid) {
  world = to;
  auth.currentUser = uid && {
    uid,
    getIdTokenResult: async () => ({claims: (await getAuth().getUser(uid)).customClaims}),
  };
  tellOfUser?.(auth.currentUser);
}

export const initializeAuth = () => auth;
export const signOut = async () => signIn(world, null);

export function onAuthStateChanged(_auth, listener) {
  tellOfUser = listener;
  listener(auth.currentUser);
  return () => (tellOfUser = null);
}

export class FunctionsError extends Error {}

const calls = [];

/** Some handlers wait on Node itself, which the fake clock can't hurry. */
export const serverIdle = () => Promise.allSettled(calls.splice(0));

export const httpsCallable = (_functions, subject) => async request => {
  const session = auth.currentUser && {uid: auth.currentUser.uid, authTime: 1};
  const reply = world.server.call(subject, JSON.parse(JSON.stringify(request)), {session, ip: ''});
  calls.push(reply);
  try {
    return {data: await reply};
  } catch (error) {
    if (!(error instanceof Refusal)) {
      console.error(error);
      throw error;
    }
    const details = {code: error.code, params: error.params, now: await world.clock.now()};
    throw Object.assign(new FunctionsError(), {details});
  }
};

export const doc = (_parent, path) => (path ? {path} : {id: randomUUID()});
export const collection = (_db, ...steps) => ({path: steps.join('/'), constraints: []});
export const query = ({path}, ...constraints) => ({path, constraints});
export const setDoc = async ({path}, data) => write(path, data);
export const updateDoc = async ({path}, fields) => update(path, fields);
export const writeBatch = () => ({set: setDoc, commit: async () => {}});

export function onSnapshot({path, constraints}, _options, listener) {
  const read = () =>
    constraints
      ? {docs: runQuery(path, constraints)}
      : {...snapshotOf(path), exists: () => snapshotOf(path).exists};
  let delivery;
  function deliverSoon() {
    clearTimeout(delivery);
    delivery = setTimeout(() => listener({...read(), metadata: {fromCache: false}}));
  }
  deliverSoon();
  const stop = onWrite(deliverSoon);
  return () => {
    stop();
    clearTimeout(delivery);
  };
}
