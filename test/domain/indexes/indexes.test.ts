import * as z from 'zod';
import declared from '../../../firestore.indexes.json';
import {MODELS} from '../../support/models';
import {queriesIn} from '../../support/queries';
import {productFiles} from '../../support/source';
import {indexesFor, indexText, isWithin, provides} from './needs';

const needs = queriesIn(productFiles()).flatMap(query =>
  indexesFor(query).map(index => ({place: query.place, index})),
);
const nameOf = ({collectionGroup, fieldPath}) => `${collectionGroup}.${fieldPath}`;
const exempt = declared.fieldOverrides.filter(({indexes}) => indexes.length === 0).map(nameOf);

test('every query of the app and the server has its index', () => {
  const missing = needs.filter(({index}) => !provides(declared, index));
  expect(missing.map(({place, index}) => `${place} needs ${indexText(index)}`)).toEqual([]);
});

test('no index is unused or declared twice', () => {
  const used = new Set(needs.map(({index}) => indexText(index)));
  expect(declared.indexes.map(indexText).filter(index => !used.delete(index))).toEqual([]);
});

test('no map or list is indexed unless a query asks by it', () => {
  const asked = needs
    .filter(({index}) => index.fields.length === 1)
    .map(({index}) => nameOf({...index, ...index.fields[0]}));
  const isNested = ({type, anyOf = []}) =>
    type === 'object' || type === 'array' || anyOf.some(isNested);
  const nested = Object.entries(MODELS).flatMap(([collection, model]) =>
    Object.entries(z.toJSONSchema(model).properties)
      .filter(([, field]) => isNested(field))
      .map(([field]) => `${collection}.${field}`),
  );
  expect(nested).toContain('providers.holds');
  expect(
    nested.filter(name => !exempt.includes(name) && !asked.some(field => isWithin(field, name))),
  ).toEqual([]);
});

test('photos, messages and call descriptions are not indexed', () => {
  const photos = ['users.photo', 'proCards.photo', 'photos.data', 'requestPhotos.data'];
  expect(exempt).toEqual(
    expect.arrayContaining([...photos, 'messages.text', 'calls.offer', 'calls.answer']),
  );
});
