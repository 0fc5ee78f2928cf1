/** Ways to spoil one field of a valid input. */
import * as z from 'zod';

const many = (length, item) => Array.from({length}, (_, index) => item(index));

/** No field takes these. */
const IMPOSSIBLE = {
  NaN: NaN,
  Infinity: Infinity,
  'the largest number': Number.MAX_VALUE,
  'the largest whole number': Number.MAX_SAFE_INTEGER,
  'a very long text': 'x'.repeat(25_000),
  'a very long list': many(50_000, () => 'x'),
  'a very large record': Object.fromEntries(many(12_000, index => [`key${index}`, 'x'])),
  'deep nesting': many(5_000, () => 0).reduce(inner => [inner], []),
};

/** Some fields rightly take some of these. */
const DOUBTFUL = {
  missing: undefined,
  null: null,
  true: true,
  zero: 0,
  negative: -1,
  fraction: 1.5,
  'empty list': [],
  'list of lists': [['x']],
  'empty record': {},
  'inherited names': JSON.parse(
    '{"__proto__": {"polluted": true}, "constructor": "x", "toString": "x"}',
  ),
  'last day': '9999-12-31',
  'longest id': 'x'.repeat(128),
  ...Object.fromEntries(
    [
      '',
      ' ',
      'a/b',
      '../users/bystander',
      '..',
      '__proto__',
      'constructor',
      '__x__',
      'unknown',
      'a\ud83d',
      '\0',
    ].map(text => [JSON.stringify(text), text]),
  ),
};

const isNested = value => typeof value === 'object' && value !== null;

/** Each field's path and value, from the whole input down. A list's first item stands for all. */
function fieldsOf(value, path = []) {
  const entries = isNested(value) ? Object.entries(value) : [];
  const inside = Array.isArray(value) ? entries.slice(0, 1) : entries;
  return [{path, value}, ...inside.flatMap(([key, item]) => fieldsOf(item, [...path, key]))];
}

function replaced(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const entries = Object.entries({...whole, [key]: replaced(whole[key], rest, value)}).filter(
    ([, item]) => item !== undefined,
  );
  return Array.isArray(whole) ? entries.map(([, item]) => item) : Object.fromEntries(entries);
}

/** `otherIds` are tried in place of whatever could be an id. */
export function spoiled(input, otherIds) {
  return fieldsOf(input).flatMap(({path, value}) => {
    const impossible = {
      ...IMPOSSIBLE,
      ...(Array.isArray(value) && {'its own item 200 times': many(200, () => value[0])}),
      ...(String(value).startsWith('/9j/') && {'a huge photo': '/9j/'.padEnd(500_000, 'A')}),
    };
    const all = {
      ...impossible,
      ...DOUBTFUL,
      ...(typeof value === 'string' && /^[\w-]+$/.test(value) && otherIds),
    };
    return Object.entries(all).map(([how, bad]) => ({
      what: `${path.join('.') || 'the input'}: ${how}`,
      input: replaced(input, path, bad),
      impossible: how in impossible,
    }));
  });
}

/** Fields of a schema that a sample leaves out, and that would therefore never be spoiled. */
export function fieldsLeftOut(schema, sample) {
  const visit = ({properties = {}, items, anyOf = []}, value, path) =>
    value === undefined
      ? [path]
      : [
          ...Object.entries({...properties, ...(items && {0: items})}).flatMap(([key, field]) =>
            visit(field, value?.[key], `${path}.${key}`),
          ),
          ...anyOf.flatMap(choice => visit(choice, value, path)),
        ];
  return visit(z.toJSONSchema(schema, {io: 'input'}), sample, 'input');
}
