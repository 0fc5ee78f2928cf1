import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {dayPartOf, slotFault} from '../../../domain/slots';
import {timeText} from '../../../domain/timeText';
import {choose} from '../catalogue/choices';
import {PROPERTIES} from './properties';

const manila = text => Date.parse(`2027-${text.replace(' ', 'T')}+08:00`);

describe('Manila time', () => {
  for (const [behaviour, check] of Object.entries(PROPERTIES)) test(behaviour, check);
});

test.concurrent.each([
  ['America/Los_Angeles', '480'],
  ['Australia/Lord_Howe', '-660'],
  ['Pacific/Kiritimati', '-840'],
  ['Asia/Manila', '-480'],
  ['UTC', '0'],
])('dates, times and slots are the same on a machine set to %s', async (TZ, offset) => {
  const script = require.resolve('./checkInThisZone.ts');
  const {stdout} = await promisify(execFile)(process.execPath, ['--import', 'tsx', script], {
    env: {...process.env, TZ},
  });
  expect(stdout).toBe(offset);
});

test.each([
  ['cleaning-regular-1br', '01-12 11:59:59', '01-12 14:00', null],
  ['cleaning-regular-1br', '01-12 12:00', '01-12 15:00', 'sameDayClosed'],
  ['cleaning-regular-1br', '01-12 09:00', '01-12 11:00', null],
  ['cleaning-regular-1br', '01-12 09:01', '01-12 11:00', 'slotTooSoon'],
  ['cleaning-deep-1br', '01-12 09:00', '01-13 08:30', 'slotTooSoon'],
  ['laundry-fold-5kg', '01-12 17:30', '01-12 19:30', null],
  ['massage-swedish-60', '01-12 15:10', '01-12 15:00', 'slotPast'],
  ['massage-swedish-60', '01-12 09:00', '01-12 22:00', null],
  ['massage-swedish-90', '01-12 09:00', '01-12 22:00', 'slotOffHours'],
  ['massage-swedish-60', '01-12 00:00', '02-11 22:00', null],
  ['massage-swedish-60', '01-12 23:59', '02-12 09:00', 'slotTooFar'],
])('%s booked at %s for %s has the fault %s', (variantId, now, start, fault) => {
  const {category, service} = choose(variantId);
  expect(slotFault(category, service, manila(start), manila(now))).toBe(fault);
});

test('the afternoon runs from noon to six', () => {
  const parts = ['11:30', '12:00', '17:30', '18:00'].map(time =>
    dayPartOf(manila(`01-12 ${time}`)),
  );
  expect(parts).toEqual(['morning', 'afternoon', 'afternoon', 'evening']);
});

test('Filipino has its own days and months', () => {
  expect(timeText('fil').dayAndTime(manila('08-05 19:00'))).toBe('Huw, 5 Ago · 7:00 PM');
  expect(timeText('fil').dateWithYear('2027-12-25')).toBe('25 Dis 2027');
});

test('a length leaves out the unit that is zero', () => {
  expect([0, 45, 60, 105].map(timeText('en').length)).toEqual([
    '0 min',
    '45 min',
    '1 h',
    '1 h 45 min',
  ]);
  expect(timeText('fil').length(150)).toBe('2 oras 30 min');
});

test('a countdown shows whole seconds and stops at zero', () => {
  expect([600_000, 65_999, -5].map(timeText('en').stopwatch)).toEqual(['10:00', '1:05', '0:00']);
});
