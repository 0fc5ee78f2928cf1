import type {Firestore, Query, Transaction} from 'firebase-admin/firestore';
import {customAlphabet} from 'nanoid';
import type {Path} from '../../../domain/paths';
import {Records, type Random} from '../../../domain/records';
import type {Context} from './context';
import {doWork} from './work';

export const random: Random = (alphabet, length) => customAlphabet(alphabet, length)();

export async function read<T>({db}: Context, path: Path<T>): Promise<T | null> {
  return ((await db.doc(path).get()).data() as T | undefined) ?? null;
}

export async function list<T>(query: Query): Promise<T[]> {
  return (await query.get()).docs.map(doc => doc.data() as T);
}

async function loadInto(
  records: Records,
  db: Firestore,
  from: Firestore | Transaction,
  all: Path[],
) {
  const missing = [...new Set(all)].filter(path => !records.has(path));
  if (missing.length === 0) return;
  const docs = await from.getAll(...missing.map(path => db.doc(path)));
  docs.forEach(doc => records.take(doc.ref.path, doc.data() ?? null));
}

/** Reads several documents in one trip, to look at and not to change. */
export async function readAll({db, now}: Context, ...all: Path[]): Promise<Records> {
  const records = new Records(now, random);
  await loadInto(records, db, db, all);
  return records;
}

export interface Unit {
  records: Records;
  /** Reads and locks documents, in one trip. */
  load(...paths: Path[]): Promise<void>;
  /** Reads and locks a query's documents. */
  loadQuery<T>(query: Query): Promise<T[]>;
}

/**
 * Runs `body` in a transaction, writes what it changed in `records`, and then does the outside
 * work that it owes. `body` can run several times, so it must call nothing outside.
 */
export async function transact<T>(context: Context, body: (unit: Unit) => Promise<T>): Promise<T> {
  const {db, now} = context;
  const {result, written} = await db.runTransaction(async transaction => {
    const records = new Records(now, random);
    const value = await body({
      records,
      load: (...paths) => loadInto(records, db, transaction, paths),
      loadQuery: async <Row>(query: Query) =>
        (await transaction.get(query)).docs.map(doc => {
          if (!records.has(doc.ref.path)) records.take(doc.ref.path, doc.data());
          return records.get<Row>(doc.ref.path);
        }),
    });
    for (const write of records.writes()) {
      const ref = db.doc(write.path);
      if (write.type === 'delete') transaction.delete(ref);
      else if (write.type === 'set') transaction.set(ref, write.data);
      else transaction.update(ref, write.data);
    }
    return {result: value, written: records};
  });
  context.onCommit?.(written);
  await Promise.all(written.owed.map(work => doWork(context, work)));
  return result;
}
