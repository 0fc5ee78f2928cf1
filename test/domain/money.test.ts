import fc from 'fast-check';
import {formatPesos, parsePesos, readPesos} from '../../domain/money';

test.each([
  [0, '₱0.00'],
  [5, '₱0.05'],
  [120000, '₱1,200.00'],
  [123456789, '₱1,234,567.89'],
  [-10000, '−₱100.00'],
])('%i centavos are shown as %s', (centavos, text) => {
  expect(formatPesos(centavos)).toBe(text);
});

test.each([
  ['2500', 250000],
  ['2,500', 250000],
  ['₱2,500.00', 250000],
  ['P2500', 250000],
  ['PHP 2,500.5', 250050],
  [' php. 2 500 ', 250000],
  ['2, 500 pesos', 250000],
  ['2\u00a0500', 250000],
  ['２５００', 250000],
  ['2500.', 250000],
  ['.5', 50],
  ['19.99', 1999],
])('"%s" is read as %i centavos', (text, centavos) => {
  expect(parsePesos(text)).toBe(centavos);
});

test.each([
  ['2.500,00', 'decimalComma'],
  ['2500,50', 'decimalComma'],
  ['2.500', 'thirdDecimal'],
  ['-2500', 'negative'],
  ['₱−2,500', 'negative'],
  ['(2,500)', 'negative'],
  ['25,00,0', 'notAnAmount'],
  ['2.5k', 'notAnAmount'],
  ['1e3', 'notAnAmount'],
  ['₱', 'notAnAmount'],
  ['9'.repeat(30), 'notAnAmount'],
  ['  ', 'empty'],
])('"%s" is refused as %s', (text, fault) => {
  expect(readPesos(text)).toBe(fault);
  expect(parsePesos(text)).toBeNull();
});

test('every amount that is shown reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(), centavos => {
      expect(parsePesos(formatPesos(centavos))).toBe(centavos);
    }),
    {seed: 1},
  );
});
