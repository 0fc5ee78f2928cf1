import {readdirSync, readFileSync} from 'node:fs';
import {REFUSAL_CODES} from '../../domain/api';
import i18n from '../../src/i18n';
import en from '../../src/i18n/locales/en';
import fil from '../../src/i18n/locales/fil';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

test('Filipino has the same strings as English, each with the same values to fill in', () => {
  const blanks = text =>
    [...new Set(text.match(/{{.+?}}/g))].filter(blank => blank !== '{{count}}').sort();
  const shape = words =>
    Object.fromEntries(flatten(words).map(([key, text]) => [key, blanks(text)]));
  expect(shape(fil)).toEqual(shape(en));
});

test('a Filipino singular shows its count wherever the plural does, since that form also covers 2, 3 and 5', () => {
  const texts = Object.fromEntries(flatten(fil));
  const counted = key => texts[key].includes('{{count');
  const singulars = Object.keys(texts).filter(key => key.endsWith('_one'));
  expect(singulars.filter(key => counted(key) !== counted(key.replace(/one$/, 'other')))).toEqual(
    [],
  );
});

test('every refusal has its words, and no others have', () => {
  expect(Object.keys(en.refusals).sort()).toEqual([...REFUSAL_CODES].sort());
});

test('every string is used', () => {
  const source = readdirSync('src', {recursive: true})
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  const stems = [...source.matchAll(/`(\w+\.[\w.]*)\$\{/g)].map(([, stem]) => stem);
  const unused = flatten(en)
    .map(([key]) => key.replace(/_(zero|one|other)$/, ''))
    .filter(
      key =>
        !source.includes(`'${key}'`) &&
        !source.includes(`'${key.replace(/\.\w+$/, '')}', {returnObjects`),
    )
    .filter(key => !stems.some(stem => key.startsWith(stem)));
  expect(unused).toEqual([]);
});

test('Filipino marks a name as a person, and what stands in for one as a noun', () => {
  const t = i18n.getFixedT('fil');
  const name = t('status.yourPro');
  expect(t('status.step.proDone', {name: 'Liza'})).toBe('Tinanggap ni Liza');
  expect(t('status.step.proDone', {name})).toBe('Tinanggap ng pro mo');
  expect(t('status.choice.expired', {name})).toBe('Hindi pa sumasagot ang pro mo');
  expect(t('status.choice.samePro', {name: t('common.formerUser')})).toBe('Sa dating user pa rin');
});
