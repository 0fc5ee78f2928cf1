import {parseCommission} from '../../../domain/console/figures';
import {readHealthDate} from '../../../domain/console/healthDate';
import {LANGUAGES} from '../../../domain/language';
import {attempt} from '../../../domain/refusal';
import {daysFrom, startOf} from '../../../domain/time';
import {timeText} from '../../../domain/timeText';

const read = text => attempt(() => readHealthDate(text, startOf('2027-01-08')));

describe('a health date', () => {
  test.each([
    '2027-06-25',
    '2027/6/25',
    '25 June 2027',
    ' jun. 25, 2027 ',
    'JUNE 25TH 2027',
    '25th of June, 2027',
    'ika-25 ng Hunyo 2027',
    '25-Jun-2027',
    '25Jun2027',
    '6/25/2027',
    '25.06.2027',
    '06/25/27',
    '25 Jun 27',
  ])('reads %j as 25 June 2027', text => {
    expect(read(text)).toBe('2027-06-25');
  });

  test.each(LANGUAGES)(
    'reads back every day of a leap year as the app writes it in %s',
    language => {
      const days = daysFrom('2028-01-01', 366);
      expect(days.map(timeText(language).dateWithYear).map(read)).toEqual(days);
    },
  );

  test('names both readings when the day and the month could be either', () => {
    expect(read('03/04/2027')).toMatchObject({
      code: 'dateAmbiguous',
      params: {en: '4 Mar 2027 or 3 Apr 2027'},
    });
    expect(read('4/4/2027')).toBe('2027-04-04');
  });

  test.each([
    ['25 June', 'dateIncomplete'],
    ['June 2027', 'dateIncomplete'],
    ['29 Feb 2027', 'dateUnreadable'],
    ['13/13/2027', 'dateUnreadable'],
    ['25 Ju 2027', 'dateUnreadable'],
    ['soon', 'dateUnreadable'],
    ['25 June 2072', 'dateTooFar'],
  ])('refuses %j as %s', (text, code) => {
    expect(read(text)).toMatchObject({code});
  });
});

test.each([
  ['20', 20],
  [' 17.5 % ', 17.5],
  ['17,5', 17.5],
  ['0', 0],
  ['', null],
  ['-5', null],
  ['51', null],
  ['1e1', null],
])('a commission typed as %j is %j', (text, percent) => {
  expect(parseCommission(text)).toBe(percent);
});
