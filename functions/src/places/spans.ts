import {nameIndex} from './nameIndex';
import {isObscure, type PlaceName} from './placeName';
import {joined, keyOf, type Word} from './words';

const LONGEST_NAME = 6;

/** The words from `start` up to `end`, which spell a name. */
export interface Span {
  start: number;
  end: number;
  spelling: 'exact' | 'misspelt' | 'unfinished';
  meanings: PlaceName[];
}

function spanAt(words: Word[], start: number, end: number): Span {
  const {exact, misspelt, startingWith} = nameIndex();
  const own = words.slice(start, end);
  const key = joined(own);
  const known = exact(key);

  const completions =
    end === words.length && known.every(place => isObscure(place) && !place.area)
      ? startingWith(key)
      : [];
  if (completions.length > 0)
    return {start, end, spelling: 'unfinished', meanings: [...completions, ...known]};
  if (known.length > 0) return {start, end, spelling: 'exact', meanings: known};

  // "Mandaluyong po" and "Barangay Ilaya" are each a name and another word, not misspellings.
  const inner = [joined(own.slice(1)), joined(own.slice(0, -1))];
  const guesses = own[0]?.text === 'barangay' ? [] : misspelt(key);
  const meanings = guesses.filter(({name}) => !inner.includes(keyOf(name)));
  return {start, end, spelling: 'misspelt', meanings};
}

/** Every run of words that spells a name, overlapping or not. None crosses a comma. */
export function spansIn(words: Word[]): Span[] {
  return words.flatMap((_, start) => {
    const reach = words.slice(start, start + LONGEST_NAME);
    const length = reach.findIndex(({then}) => then === 'break') + 1 || reach.length;
    return Array.from({length}, (_, extra) => spanAt(words, start, start + extra + 1)).filter(
      ({meanings}) => meanings.length > 0,
    );
  });
}

/** Where names overlap, the longer holds ("New Manila" over "Manila"), and then the later. */
export function withoutOverlaps(spans: Span[]): Span[] {
  const kept: Span[] = [];
  const length = ({start, end}: Span) => end - start;
  const exact = ({spelling}: Span) => Number(spelling === 'exact');
  for (const span of spans.toSorted(
    (a, b) => length(b) - length(a) || exact(b) - exact(a) || b.start - a.start,
  )) {
    if (kept.every(({start, end}) => span.end <= start || span.start >= end)) kept.push(span);
  }
  return kept.sort((a, b) => a.start - b.start);
}
