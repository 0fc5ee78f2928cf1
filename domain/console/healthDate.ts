/** A health certificate's date, as staff copy it from the paper. */
import {LANGUAGES} from '../language';
import {daySchema} from '../model/basics';
import {refuse} from '../refusal';
import {addDays, dayOf, type Day} from '../time';
import {timeText} from '../timeText';

/** A date further off than this is a slip of the finger. */
const MAX_YEARS_AHEAD = 3;

const twoDigits = (value: string | number) => String(value).padStart(2, '0');

const MONTHS = LANGUAGES.flatMap(language =>
  Array.from({length: 12}, (_, index) => {
    const number = twoDigits(index + 1);
    return {number, name: timeText(language).month(`2000-${number}-01`).toLowerCase()};
  }),
);

const monthNamed = (word: string) =>
  word.length < 3 ? undefined : MONTHS.find(({name}) => name.startsWith(word))?.number;

function partsOf(text: string): string[] {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\b(of|ika|ng)\b/g, ' ');
  return plain.match(/\d+|[a-z]+/g) ?? [];
}

/** Each year, month and day that three parts can stand for. */
function readings([a = '', b = '', c = '']: string[]): [string, string, string][] {
  if (/^\d{4}$/.test(a)) return [[a, b, c]];
  // Month first and day first are both in daily use in the Philippines.
  return [
    [c, a, b],
    [c, b, a],
  ];
}

export function readHealthDate(text: string, now: number): Day {
  const parts = partsOf(text);
  if (parts.length !== 3) refuse(parts.length === 2 ? 'dateIncomplete' : 'dateUnreadable');

  const days = readings(parts)
    .map(([year, month, day]) =>
      [
        year.length === 2 ? `20${year}` : year,
        monthNamed(month) ?? twoDigits(month),
        twoDigits(day),
      ].join('-'),
    )
    .filter(day => day.startsWith('20') && daySchema.safeParse(day).success);
  const [day = refuse('dateUnreadable'), other] = new Set(days);

  if (other) {
    const both = (or: string, {dateWithYear}: ReturnType<typeof timeText>) =>
      `${dateWithYear(day)} ${or} ${dateWithYear(other)}`;
    refuse('dateAmbiguous', {en: both('or', timeText('en')), fil: both('o', timeText('fil'))});
  }
  if (day > addDays(dayOf(now), MAX_YEARS_AHEAD * 366))
    refuse('dateTooFar', {max: MAX_YEARS_AHEAD});
  return day;
}
