/** As much of firebase-admin as the server's handlers call on these journeys. */
import {
  limit,
  orderBy,
  runQuery,
  serverTimestamp,
  snapshotOf,
  update,
  where,
  write,
} from './documents';

function query(collection, ...constraints) {
  const rows = () => runQuery(collection, constraints);
  const adding =
    constraint =>
    (...terms) =>
      query(collection, ...constraints, constraint(...terms));
  const aggregate = (totals: Record<string, (all) => number>) => ({
    get: async () => ({
      data: () =>
        Object.fromEntries(Object.entries(totals).map(([name, total]) => [name, total(rows())])),
    }),
  });
  return {
    where: adding(where),
    orderBy: adding(orderBy),
    limit: adding(limit),
    select: () => query(collection, ...constraints),
    aggregate,
    count: () => aggregate({count: all => all.length}),
    async get() {
      const docs = rows();
      return {docs, size: docs.length, empty: docs.length === 0};
    },
  };
}

const getAll = async (...refs) => refs.map(({path}) => snapshotOf(path));

const transaction = {
  getAll,
  get: source => source.get(),
  set: ({path}, data) => write(path, data),
  update: ({path}, fields) => update(path, fields),
  delete: ({path}) => write(path, null),
};

let lastTransaction = Promise.resolve();

const db = {
  getAll,
  collection: query,
  doc: path => ({
    path,
    get: async () => snapshotOf(path),
    set: async data => write(path, data),
    update: async fields => update(path, fields),
    delete: async () => write(path, null),
  }),
  /** One at a time, which does the work of locks. */
  runTransaction(body) {
    const result = lastTransaction.then(() => body(transaction));
    lastTransaction = result.catch(() => {});
    return result;
  },
};

const logins = new Map();

const auth = {
  createUser: async login => logins.set(login.uid, login),
  getUser: async uid => logins.get(uid),
  setCustomUserClaims: async (uid, customClaims) => Object.assign(logins.get(uid), {customClaims}),
};

export const initializeApp = () => ({});
export const getFirestore = () => db;
export const getAuth = () => auth;
export const FieldValue = {serverTimestamp};
export const AggregateField = {
  sum: field => rows => rows.reduce((sum, row) => sum + row.get(field), 0),
};
