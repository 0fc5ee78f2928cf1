/** The story's world, shared by a file's tests and put back after each call that changes it. */
import {WriteBatch} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {wholeDatabase} from '../../support/database';
import {createServerWorld} from '../../support/serverWorld';
import {tellStory} from './story';

export function sharedScene() {
  const world = createServerWorld();
  const story = {};
  let auth, documents, ledger, logins, writes;

  const readLogins = async () =>
    (await auth.listUsers()).users.map(({uid, email, phoneNumber, customClaims}) => ({
      uid,
      email,
      phoneNumber,
      customClaims,
    }));

  beforeAll(async () => {
    Object.assign(story, await tellStory(world));
    ({auth} = await world.server.context());
    [documents, ledger, logins] = await Promise.all([
      wholeDatabase(world.db),
      world.ledger.all(),
      readLogins(),
    ]);
    // Reading everything after each of thousands of calls is too slow, so writes are watched.
    writes = ['create', 'set', 'update', 'delete'].map(name =>
      jest.spyOn(WriteBatch.prototype, name),
    );
    await undo();
  });

  afterAll(async () => {
    const left = await wholeDatabase(world.db);
    await world.close();
    // A write that the watching missed was never put back, and shows here.
    expect(left).toEqual(documents);
  });

  async function undoWrites() {
    const paths = new Set(writes.flatMap(spy => spy.mock.calls.map(([ref]) => ref.path)));
    if (paths.size === 0) return {};
    const written = await world.db.getAll(...[...paths].map(path => world.db.doc(path)));
    const batch = world.db.batch();
    for (const {ref} of written) {
      if (documents[ref.path]) batch.set(ref, documents[ref.path]);
      else batch.delete(ref);
    }
    await batch.commit();
    return Object.fromEntries(written.map(doc => [doc.ref.path, doc.data() ?? null]));
  }

  async function undoLogins() {
    const current = await readLogins();
    if (JSON.stringify(current) === JSON.stringify(logins)) return [];
    await auth.deleteUsers(current.map(({uid}) => uid));
    await auth.importUsers(logins);
    return ['a change to sign-ins'];
  }

  /** Puts everything back, and tells what had happened. Rate-limit counters are no `effects`. */
  async function undo() {
    const [written, loginChanges] = await Promise.all([undoWrites(), undoLogins()]);
    const failures = logger.write.mock.calls.flat();
    const sent = (await world.inbox()).splice(0).map(({to}) => `a message to ${to}`);
    const gatewayCalls = world.gatewayCalls.splice(0);
    for (const entry of ledger) await world.ledger.update(entry.paymentId, () => entry);
    jest.clearAllMocks();
    const changed = Object.keys(written).filter(path => !path.startsWith('rateLimits/'));
    return {written, failures, effects: [...changed, ...loginChanges, ...sent, ...gatewayCalls]};
  }

  /** Resolves to `done`, to a refusal's code, or to any other error. */
  const send = (caller, subject, request) =>
    world.server
      .call(subject, request, {
        session: caller === 'signedOut' ? null : {uid: caller, authTime: 1},
        ip: caller,
      })
      .then(
        () => 'done',
        error => (error.name === 'Refusal' ? error.code : error),
      );

  function call(caller, name, input) {
    const [subject, action] = name.split('.');
    return send(caller, subject, {action, input});
  }

  return {world, story, send, call, undo};
}
