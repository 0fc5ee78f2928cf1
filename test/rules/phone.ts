/** The app's own outbox and feed on the real Firestore SDK, with a disk that outlasts a restart. */
import * as firestore from 'firebase/firestore';
import * as zod from 'zod';

/** A killed app writes nothing more, whatever it had in hand. */
const storageOn = (disk, isAlive) => ({
  getItem: async key => disk.get(key) ?? null,
  getAllKeys: async () => [...disk.keys()].reverse(),
  setItem: async (key, value) => void (isAlive() && disk.set(key, value)),
  removeItem: async key => void (isAlive() && disk.delete(key)),
});

/** The app's services as a new process would have them. */
function loadServices(db, storage, reportCrash) {
  jest.resetModules();
  jest.doMock('firebase/firestore', () => firestore);
  jest.doMock('zod', () => zod);
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  require('../../src/platform/current').providePlatform({firebase: {db}, reportCrash});
  return {...require('../../src/services/outbox'), ...require('../../src/services/chat')};
}

export function createPhone(uid, connect) {
  const waiting = new Set<() => void>();
  let running;

  const phone = {
    disk: new Map(),
    queue: undefined,
    crashes: [],

    async start({online = true} = {}) {
      const db = connect(uid);
      if (!online) await firestore.disableNetwork(db);
      const isAlive = () => running?.db === db;
      const {openOutbox} = loadServices(
        db,
        storageOn(phone.disk, isAlive),
        error => isAlive() && phone.crashes.push(error),
      );
      phone.queue = undefined;
      const outbox = openOutbox(uid, queue => {
        phone.queue = queue;
        waiting.forEach(check => check());
      });
      running = {db, outbox};
      await phone.until(() => phone.queue);
    },

    async kill() {
      const {db, outbox} = running;
      running = null;
      outbox.close();
      await db.terminate();
    },

    async restart(options?) {
      await phone.kill();
      await phone.start(options);
    },

    disconnect: () => firestore.disableNetwork(running.db),
    reconnect: () => firestore.enableNetwork(running.db),
    outbox: () => running.outbox,
    send: (text, photo = null) =>
      running.outbox.send({bookingId: 'job', providerId: 'liza', text, photo}),

    /** Oldest first. It has its own connection: cutting a listener makes the emulator fail writes. */
    thread: () =>
      new Promise((resolve, reject) => {
        const {messagesFeed} = loadServices(connect(uid), {}, reject);
        const stop = messagesFeed('job', 'liza', 500).listen(messages => {
          stop();
          resolve(messages.reverse());
        }, reject);
      }),

    until: condition =>
      new Promise<void>(resolve => {
        const check = () => condition() && waiting.delete(check) && resolve();
        waiting.add(check);
        check();
      }),
    /** Nothing is left that the outbox would still try. */
    settled: () => phone.until(() => phone.queue.every(({failedAt}) => failedAt)),
  };
  return phone;
}
