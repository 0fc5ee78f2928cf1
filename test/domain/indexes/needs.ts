/** Firestore's rules for which index serves a query. The emulator doesn't apply them. */
const EQUAL = ['==', 'in'];
const CONTAINS = ['array-contains', 'array-contains-any'];
const RANGE = ['<', '<=', '>', '>=', '!=', 'not-in'];
const ORDERS = {asc: 'ASCENDING', desc: 'DESCENDING'};

/** In the form of firestore.indexes.json. An index of one field is automatic, unless overridden. */
export function indexesFor({collection, group, clauses}) {
  const filtered = operators =>
    clauses.filter(({operator}) => operators.includes(operator)).map(({field}) => field);
  const ascending = fieldPath => ({fieldPath, order: ORDERS.asc});

  const asked = clauses
    .filter(({direction, field}) => direction && !filtered(['==']).includes(field))
    .map(({field, direction}) => ({fieldPath: field, order: ORDERS[direction]}));
  // Ranges that are not ordered follow by name, in the last direction, and then come summed fields.
  const implied = [
    ...filtered(RANGE).sort(),
    ...clauses.filter(({summed}) => summed).map(({field}) => field),
  ];
  const order = asked.at(-1)?.order ?? ORDERS.asc;
  const scanned = [...asked, ...implied.map(fieldPath => ({fieldPath, order}))].filter(
    ({fieldPath}, at, all) => all.findIndex(other => other.fieldPath === fieldPath) === at,
  );
  const contained = filtered(CONTAINS).map(fieldPath => ({fieldPath, arrayConfig: 'CONTAINS'}));
  // Their order makes no difference to Firestore, so going by name lets like queries share an index.
  const matched = filtered(EQUAL)
    .filter(field => !scanned.some(({fieldPath}) => fieldPath === field))
    .sort()
    .map(ascending);

  // Equalities alone are answered by merging their fields' own indexes.
  const merges = scanned.length === 0 && contained.length === 0;
  return (merges ? matched.map(field => [field]) : [[...contained, ...matched, ...scanned]]).map(
    fields => ({
      collectionGroup: collection,
      queryScope: group ? 'COLLECTION_GROUP' : 'COLLECTION',
      fields,
    }),
  );
}

const modeOf = ({order, arrayConfig}) => order ?? arrayConfig;

export const indexText = ({collectionGroup, queryScope, fields}) =>
  `${queryScope} ${collectionGroup}: ${fields.map(field => `${field.fieldPath} ${modeOf(field)}`).join(', ')}`;

export const isWithin = (field, parent) => `${field}.`.startsWith(`${parent}.`);

export function provides({indexes, fieldOverrides}, needed) {
  const {collectionGroup, queryScope, fields} = needed;
  if (fields.length > 1) return indexes.map(indexText).includes(indexText(needed));

  // A map's override holds for its subfields, unless they have their own.
  const [override] = fieldOverrides
    .filter(each => each.collectionGroup === collectionGroup)
    .filter(({fieldPath}) => fieldPath === '*' || isWithin(fields[0].fieldPath, fieldPath))
    .sort((a, b) => b.fieldPath.length - a.fieldPath.length);
  return override
    ? override.indexes.some(
        each => each.queryScope === queryScope && modeOf(each) === modeOf(fields[0]),
      )
    : queryScope === 'COLLECTION';
}
