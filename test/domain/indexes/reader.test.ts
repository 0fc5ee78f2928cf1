import {queriesIn} from '../../support/queries';
import {indexesFor, indexText, provides} from './needs';

const needsOf = code => queriesIn({'example.ts': code}).flatMap(indexesFor);
const CITIES = "db.collection('cities')";

// prettier-ignore
test.each([
  ['no filter', `${CITIES}.limit(5)`, []],
  ['equalities alone', `${CITIES}.where('a', '==', 1).where('b', 'in', [2]).count()`, ['a ASCENDING', 'b ASCENDING']],
  ['a range on the ordered field', `${CITIES}.where('a', '>', 1).where('a', '<', 9).orderBy('a', 'desc')`, ['a DESCENDING']],
  ['a range and an equality', `${CITIES}.where('a', '>', 1).limit(5).where('b', '==', 2)`, ['b ASCENDING, a ASCENDING']],
  ['two ranges', `${CITIES}.where('b', '>', 1).where('a', '!=', 2).orderBy('b', 'desc')`, ['b DESCENDING, a DESCENDING']],
  ['an array and an order', `${CITIES}.where('a', 'array-contains', 1).orderBy('b')`, ['a CONTAINS, b ASCENDING']],
  ['a sum', `${CITIES}.where('b', '==', 1).aggregate({all: AggregateField.sum('a'), n: AggregateField.count()})`, ['b ASCENDING, a ASCENDING']],
  ['a sum in the app', "getAggregateFromServer(query(collection(db, 'cities'), where('b', '==', 1)), {all: sum('a')})", ['b ASCENDING, a ASCENDING']],
  ['a base kept in a constant', `const base = ${CITIES}; base.where('a', '==', 1).orderBy('b')`, ['a ASCENDING, b ASCENDING']],
  ['a conditional filter', "query(collection(db, 'lands', id, 'cities'), ...(on ? [where('a', '==', 1)] : []), orderBy('b'))", ['a ASCENDING, b ASCENDING', 'b ASCENDING']],
  ['a chosen field', `const pick = on => (on ? 'a' : 'b'); ${CITIES}.orderBy(pick(x))`, ['a ASCENDING', 'b ASCENDING']],
])('the indexes of a query with %s are derived', (_, code, expected) => {
  expect(needsOf(code).map(indexText)).toEqual(expected.map(fields => `COLLECTION cities: ${fields}`));
});

test.each([
  ['a field from a parameter', `field => ${CITIES}.where(field, '==', 1)`],
  ['a collection from a parameter', 'name => db.collection(name)'],
  ['a query from a parameter', "given => given.orderBy('a')"],
  ['a query built in steps', `let built = ${CITIES}; built = built.orderBy('a')`],
  ['a filter apart from its query', "filters.push(where('a', '==', 1))"],
  ['a disjunction', `${CITIES}.where(Filter.or(one, other))`],
  ['a reversed scan', `${CITIES}.orderBy('a').limitToLast(1)`],
])('%s fails, naming its place', (_, code) => {
  expect(() => needsOf(code)).toThrow('example.ts:1');
});

test.each([
  ['an ordinary field has', `${CITIES}.orderBy('name')`, true],
  ['a field of an exempt map lacks', `${CITIES}.orderBy('mayor.name')`, false],
  [
    'a field across a collection group lacks',
    "db.collectionGroup('cities').orderBy('name')",
    false,
  ],
])('%s an automatic index', (_, code, expected) => {
  const fieldOverrides = [{collectionGroup: 'cities', fieldPath: 'mayor', indexes: []}];
  expect(provides({indexes: [], fieldOverrides}, needsOf(code)[0])).toBe(expected);
});
