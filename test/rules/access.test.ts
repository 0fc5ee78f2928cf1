import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {newCustomer} from '../../domain/model/customer';
import {newProvider} from '../../domain/model/provider';
import {modelOf} from '../support/models';
import {refused, underRules} from '../support/rules';
import {pathsInCode, pathsInRules} from './access/collections';
import {DOCUMENTS, JPEG, PEOPLE, ROWS} from './access/table';

const {as, seed} = underRules();
beforeEach(() => seed(DOCUMENTS));

const connections = {};
const dbOf = person =>
  (connections[person] ??= as(PEOPLE[person].uid, {role: PEOPLE[person].role}));
const rowOf = path => ROWS.find(row => row.path === path);

const succeeds = attempt =>
  attempt.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

function create(db, uid, {parent, data, along}, changes = {}, id = randomUUID()) {
  const fields = Object.entries({...data(id, uid), ...changes}).filter(
    ([, value]) => value !== undefined,
  );
  const batch = writeBatch(db).set(doc(db, parent, id), Object.fromEntries(fields));
  for (const [other, dataOf] of Object.entries(along ?? {}))
    batch.set(doc(db, other, id), dataOf(id, uid));
  return batch.commit();
}

/** Each is the attempt most likely to be let through: a valid document, an update that changes nothing. */
function operationsOn(row) {
  const {path, parent, sample, listBy = {}} = row;
  const list = (db, ...filters) => getDocsFromServer(query(collection(db, parent), ...filters));
  return [
    ['get', row.get, db => getDocFromServer(doc(db, path))],
    ['list', row.list, db => list(db)],
    ...Object.entries(listBy).map(([field, people]) => [
      `list by ${field}`,
      people,
      db => list(db, where(field, '==', sample[field])),
    ]),
    ['create', row.create, (db, uid) => create(db, uid, row)],
    ['update', row.update, db => updateDoc(doc(db, path), {})],
    ['delete', row.delete, db => deleteDoc(doc(db, path)).then(() => seed({[path]: sample}))],
  ].map(([name, people = [], attempt]) => ({name, people, attempt}));
}

/** The labels of the attempts that were let through. */
async function letThrough(attempts) {
  const labels = [];
  for (const [label, attempt] of attempts) if (await succeeds(attempt())) labels.push(label);
  return labels;
}

/** All that the table grants a person, tried on another connection. */
const rightsOf = (person, db, uid = PEOPLE[person].uid) =>
  ROWS.flatMap(row =>
    operationsOn(row)
      .filter(({people}) => people.includes(person))
      .map(({name, attempt}) => [`${name} ${row.path}`, () => attempt(db, uid)]),
  );

test.each([
  ['the rules name', pathsInRules],
  ['the code names', pathsInCode],
])('every collection that %s has a row', (_, find) => {
  const found = find();
  const hasRow = pattern =>
    ROWS.some(({path}) => new RegExp(`(^|/)${pattern.replaceAll('ID', '[^/]+')}$`).test(path));
  expect(found).toEqual(
    expect.arrayContaining([
      'invitations/ID',
      'users/ID/readMarks/ID',
      'bookings/ID/private/health',
    ]),
  );
  expect(found.filter(pattern => !hasRow(pattern))).toEqual([]);
});

test.each(ROWS)('$path is open to those in its row, and to nobody else', async row => {
  for (const {name, people, attempt} of operationsOn(row)) {
    const everyone = Object.entries(PEOPLE).map(([person, {uid}]) => [
      person,
      () => attempt(dbOf(person), uid),
    ]);
    expect({[name]: await letThrough(everyone)}).toEqual({[name]: people});
  }
});

describe('an unexpired token', () => {
  test.each([
    ['a deleted customer', 'owner', {deletedAt: 1}],
    ['a deleted pro', 'assignedPro', {deletedAt: 1}],
    ['a removed staff member', 'staff', {deletedAt: 1}],
    ["a customer's ended session", 'owner', {sessionsFrom: 2}],
    ["a staff member's ended session", 'staff', {sessionsFrom: 2}],
  ])('of %s loses every right at once', async (_, person, ending) => {
    await seed({[`users/${PEOPLE[person].uid}`]: ending});
    expect(await letThrough(rightsOf(person, dbOf(person)))).toEqual([]);
  });

  test('with a staff claim gives a customer only what any customer has', async () => {
    const own = rightsOf('otherCustomer').map(([label]) => label);
    expect(await letThrough(rightsOf('staff', as('carlo', {role: 'staff'}), 'carlo'))).toEqual(own);
  });

  test('with a staff claim and no account gives nothing, and cannot make the account', async () => {
    const db = as('nobody', {role: 'staff'});
    expect(await letThrough(rightsOf('staff', db, 'nobody'))).toEqual([]);
    await refused(
      setDoc(doc(db, 'users/nobody'), {...DOCUMENTS['users/olive'], id: 'nobody', role: 'staff'}),
    );
  });

  test('with the claim of another role cannot make that role’s record', async () => {
    await refused(setDoc(doc(as('carlo', {role: 'pro'}), 'providers/carlo'), newProvider('carlo')));
    await refused(
      setDoc(
        doc(as('liza', {role: 'customer'}), 'customers/liza'),
        newCustomer('liza', 'ACDE2346'),
      ),
    );
  });
});

describe('an owner', () => {
  const writerOf = row => (row.update ?? row.create ?? row.get)[0];
  /** Where documents are only ever created, a write is a new one. `undefined` leaves a field out. */
  function write(row, field, value) {
    const person = writerOf(row);
    return row.create
      ? create(dbOf(person), PEOPLE[person].uid, row, {[field]: value})
      : updateDoc(doc(dbOf(person), row.path), {
          [field]: value === undefined ? deleteField() : value,
        });
  }
  const writes = (row, field, values) =>
    values.map(value => [
      `${field}: ${JSON.stringify(value)?.slice(0, 60)}`,
      () => write(row, field, value),
    ]);

  const OWN_FIELDS = {
    'users/bea': ['name', 'photo', 'language'],
    'users/tess': ['name', 'photo', 'language'],
    'users/liza': ['language'],
    'providers/liza': [
      'available',
      'hours',
      'daysOff',
      'travelKm',
      'homeLat',
      'homeLng',
      'payoutAccount',
    ],
  };

  test.each(ROWS.filter(row => row.get && !row.create && modelOf(row.path)))(
    'can change no field of $path that is the server’s',
    async row => {
      const fields = Object.keys(modelOf(row.path).shape).filter(
        field => !OWN_FIELDS[row.path]?.includes(field),
      );
      // Where no update at all is allowed, one value says as much as several.
      const values = row.update ? [true, 7, JPEG, undefined] : [7];
      expect(await letThrough(fields.flatMap(field => writes(row, field, values)))).toEqual([]);
    },
  );

  test.each(ROWS.filter(row => row.create || row.update))(
    'can give $path no wrong type, no missing field and no extra one',
    async row => {
      const fields = OWN_FIELDS[row.path] ?? Object.keys(row.sample);
      const wrong = fields.flatMap(field => {
        const schema = modelOf(row.path)?.shape[field];
        const fits = value =>
          schema
            ? schema.safeParse(value).success
            : value && typeof value === 'string' && typeof row.sample[field] === 'string';
        return writes(
          row,
          field,
          [undefined, null, true, 7, 1.5, NaN, 'text', ['text'], {a: 1}].filter(
            value => !fits(value),
          ),
        );
      });
      expect(await letThrough([...wrong, ...writes(row, 'extra', [true])])).toEqual([]);
    },
  );

  test.each(ROWS.filter(row => row.create))(
    'can add to $parent under no odd or oversized id',
    async row => {
      const attempts = ['a b', 'x'.repeat(129)].map(id => [
        id,
        () => create(dbOf('owner'), 'bea', row, {}, id),
      ]);
      expect(await letThrough(attempts)).toEqual([]);
    },
  );

  const text = length => 'ñ'.repeat(length);
  const jpeg = length => JPEG.padEnd(length, 'A');
  // A browser draws a photo from a style, where this would have it fetch another address.
  const NOT_BASE64 = `${JPEG}"), url("https://tracker.example/`;
  const week = shift => Array(7).fill(shift);
  const days = count => Array(count).fill('2027-01-31');
  const wallet = changes => ({
    kind: 'gcash',
    bank: '',
    holder: 'Liza',
    number: '+639171234567',
    ...changes,
  });

  // prettier-ignore
  test.each([
    ['users/bea',                 'name',          text(60),      [text(61), '', '  ']],
    ['users/bea',                 'photo',         jpeg(40_000),  [jpeg(40_004), 'iVBORw0K', NOT_BASE64]],
    ['users/bea/addresses/home',  'label',         text(30),      [text(31), '', ' ']],
    ['users/bea/addresses/home',  'text',          text(200),     [text(201), '', ' ']],
    ['users/bea/addresses/home',  'notes',         text(300),     [text(301)]],
    ['users/bea/addresses/home',  'city',          text(40),      [text(41)]],
    ['users/bea/addresses/home',  'area',          text(80),      [text(81)]],
    ['users/bea/addresses/home',  'lat',           90,            [90.1, -Infinity]],
    ['users/bea/addresses/home',  'lng',           180,           [180.1, -Infinity]],
    ['users/bea/favourites/liza', 'createdAt',     0,             [-1, 1e15]],
    ['users/bea/readMarks/job',   'upTo',          0,             [-1, Infinity]],
    ['providers/liza',            'travelKm',      60,            [61, 0]],
    ['providers/liza',            'daysOff',       days(60),      [days(61), ['2027-19-39'], [...days(1), ''], [days(2).join()]]],
    ['providers/liza',            'hours',         week(null),    [[], [...week(null), null], week({from: 9, to: 9}), week({from: 0, to: 1441}), week({from: 0, to: 9, extra: 1})]],
    ['providers/liza',            'payoutAccount', wallet(),      [{holder: text(61)}, {bank: text(61)}, {number: '=1+1'}, {number: 639171234567}, {kind: 'cash'}, {extra: 1}].map(wallet)],
    ['bookings/job/messages/now', 'text',          text(2000),    [text(2001), '']],
    ['bookings/job/photos/now',   'data',          jpeg(400_000), [jpeg(400_004), NOT_BASE64]],
    ['calls/call/candidates/1',   'candidate',     text(1000),    [text(1001)]],
  ])('of %s can take %s to its limit and no further', async (path, field, atLimit, beyond) => {
    expect(await letThrough(writes(rowOf(path), field, beyond))).toEqual([]);
    expect(await succeeds(write(rowOf(path), field, atLimit))).toBe(true);
  });
});
