/** Firestore's documents in memory, for both SDKs. It has no rules, locks or indexes. */
const documents = new Map();
const listeners = new Set<() => void>();
const valueAt = (data, field) => field.split('.').reduce((part, key) => part?.[key], data);

class Timestamp extends Number {
  toMillis = () => this.valueOf();
}

export const serverTimestamp = () => new Timestamp(Date.now());

function copy(value) {
  if (Array.isArray(value)) return value.map(copy);
  if (!value || typeof value !== 'object' || value instanceof Timestamp) return value;
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, copy(part)]));
}

const OPERATORS = {
  '==': (value, wanted) => value === wanted,
  '<': (value, bound) => value !== null && value < bound,
  '<=': (value, bound) => value !== null && value <= bound,
  '>': (value, bound) => value !== null && value > bound,
  '>=': (value, bound) => value !== null && value >= bound,
  in: (value, wanted) => wanted.includes(value),
  'array-contains': (values, wanted) => values.includes(wanted),
  'array-contains-any': (values, wanted) => wanted.some(each => values.includes(each)),
};

export function snapshotOf(path) {
  const data = documents.get(path);
  return {
    id: path.split('/').at(-1),
    ref: {path},
    exists: !!data,
    data: () => copy(data),
    get: field => valueAt(data, field),
  };
}

export function write(path, data) {
  if (data) documents.set(path, copy(data));
  else documents.delete(path);
  listeners.forEach(listener => listener());
}

export const update = (path, fields) => write(path, {...documents.get(path), ...fields});

export function onWrite(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const forgetDocuments = () => documents.clear();

export const where = (field, operator, wanted) => ({
  keeps: row => OPERATORS[operator](row.get(field), wanted),
});

export const orderBy = (field, direction) => ({
  compare(a, b) {
    const [first, second] = (direction === 'desc' ? [b, a] : [a, b]).map(row => row.get(field));
    return Number(first > second) - Number(first < second);
  },
});

export const limit = count => ({count});

export const runQuery = (collection, constraints) =>
  [...documents.keys()]
    .filter(path => path.replace(/\/[^/]+$/, '') === collection)
    .sort()
    .map(snapshotOf)
    .filter(row => constraints.every(({keeps}) => keeps?.(row) ?? true))
    .sort((a, b) => constraints.map(({compare}) => compare?.(a, b)).find(Boolean) ?? 0)
    .slice(0, constraints.findLast(({count}) => count)?.count);
