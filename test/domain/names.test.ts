import {firstName, publicName} from '../../domain/names';

test.each([
  ['Liza Mendoza', 'Liza', 'Liza M.'],
  ['  Liza \t  mendoza ', 'Liza', 'Liza M.'],
  ['Juan Miguel dela Cruz', 'Juan', 'Juan C.'],
  ['Ramon Reyes, Jr.', 'Ramon', 'Ramon R.'],
  ['Ramon Reyes III', 'Ramon', 'Ramon R.'],
  ['Ma. Cristina Santos', 'Ma.\u00a0Cristina', 'Ma.\u00a0Cristina S.'],
  ['Niño ñolasco', 'Niño', 'Niño Ñ.'],
  ['Bea', 'Bea', 'Bea'],
  ['', '', ''],
])('"%s" is greeted as "%s" and shown to others as "%s"', (name, first, shown) => {
  expect(firstName(name)).toBe(first);
  expect(publicName(name)).toBe(shown);
});

test.each([
  ['Bea\u00a0Santos', 'Bea S.'],
  ['Bea\nSantos', 'Bea S.'],
  ['JR Santos', 'JR S.'],
  ['Jr', 'Jr'],
])('%j is shown as %s, and never with its surname', (name, shown) => {
  expect(publicName(name)).toBe(shown);
});
