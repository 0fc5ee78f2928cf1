/** The security rules on a project of the test file's own, emptied before each test. */
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setDoc, setLogLevel} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

export {assertFails as refused, assertSucceeds as allowed} from '@firebase/rules-unit-testing';

const ROLES = {bea: 'customer', carlo: 'customer', liza: 'pro', jun: 'pro', tess: 'staff'};

/** Everyone in `ROLES` has an account. */
export function underRules() {
  let environment;

  /** Writes as the server would, keeping fields that are not named: `seed({'bookings/b': {…}})`. */
  const seed = documents =>
    environment.withSecurityRulesDisabled(async context => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(documents).map(([path, data]) => setDoc(doc(db, path), data, {merge: true})),
      );
    });

  beforeAll(async () => {
    // The SDK logs every refusal.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 13)}`,
      firestore: {rules: readFileSync('firestore.rules', 'utf8')},
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    const account = {photo: null, language: 'en', sessionsFrom: 0, deletedAt: null};
    const users = Object.entries(ROLES).map(([id, role]) => [
      `users/${id}`,
      {...account, id, name: id, role},
    ]);
    await seed(Object.fromEntries(users));
  });
  afterAll(() => environment.cleanup());

  return {
    seed,
    /** A new connection as this person, or signed out with null. */
    as: (uid, claims = {}) =>
      (uid
        ? environment.authenticatedContext(uid, {role: ROLES[uid], auth_time: 1, ...claims})
        : environment.unauthenticatedContext()
      ).firestore(),
  };
}
