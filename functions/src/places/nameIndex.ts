import MiniSearch, {type SearchOptions} from 'minisearch';
import {metroNames} from './metroNames';
import {isObscure, isWellKnown, type PlaceName} from './placeName';
import {provincialNames} from './provincialNames';
import {keyOf} from './words';
import {zipRows} from './zipCodes';

/** The fewest letters at which a slip is forgiven. Shorter words are too like everyday ones. */
const LETTERS_FOR = {wellKnownSlip: 5, oneSlip: 7, twoSlips: 10, completion: 3};

const digitsOf = (key: string) => key.replace(/\D/g, '');

/** Edit distance counts swapped letters as two slips, though they are the commonest one. */
const swapsOf = (key: string) =>
  [...key].map((letter, at) => key.slice(0, at) + key.charAt(at + 1) + letter + key.slice(at + 2));

function buildIndex() {
  const rows = zipRows();
  const byKey = new Map<string, PlaceName[]>();
  // One for each first letter, which is never taken for a slip: "condo" is not "Tondo".
  const spellings = new Map(
    [...'abcdefghijklmnopqrstuvwxyz'].map(letter => [
      letter,
      new MiniSearch<{id: string}>({fields: ['id']}),
    ]),
  );
  const spellingsLike = (key: string) => spellings.get(key.charAt(0));
  const exact = (key: string) => byKey.get(key) ?? [];
  const search = (key: string, options: SearchOptions) =>
    spellingsLike(key)
      ?.search(key, options)
      .map(({id}) => String(id)) ?? [];

  for (const place of [
    ...metroNames(rows.filter(({metro}) => metro)),
    ...provincialNames(rows.filter(({metro}) => !metro)),
  ]) {
    const id = keyOf(place.name);
    byKey.set(id, [...exact(id), place]);
    if (!isObscure(place) && !spellingsLike(id)?.has(id)) spellingsLike(id)?.add({id});
  }

  return {
    exact,

    misspelt(key: string): PlaceName[] {
      if (key.length < LETTERS_FOR.wellKnownSlip) return [];
      const within = (fuzzy: number) =>
        [...swapsOf(key), ...search(key, {fuzzy})]
          .filter(id => spellingsLike(key)?.has(id) && digitsOf(id) === digitsOf(key))
          .flatMap(exact)
          .filter(place => key.length >= LETTERS_FOR.oneSlip || isWellKnown(place));
      const closest = within(1);
      return closest.length === 0 && key.length >= LETTERS_FOR.twoSlips ? within(2) : closest;
    },

    startingWith(key: string): PlaceName[] {
      if (key.length < LETTERS_FOR.completion) return [];
      return search(key, {prefix: true})
        .filter(id => digitsOf(id) === digitsOf(key))
        .flatMap(exact)
        .filter(place => !isObscure(place) && !/^(City of|The) /.test(place.name));
    },
  };
}

let index: ReturnType<typeof buildIndex> | undefined;

/** Built at the first search, so that the other functions in this bundle start without it. */
export const nameIndex = () => (index ??= buildIndex());
