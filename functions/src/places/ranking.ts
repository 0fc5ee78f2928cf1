import {CITY_CENTRES} from '../../../domain/geo/districts';
import type {Mention} from './mentions';
import type {PlaceName} from './placeName';

/** How much a name says for a town. A town's own name outweighs any one name within another. */
export const WEIGHT: Record<PlaceName['kind'], number> = {
  city: 22,
  town: 20,
  farTown: 20,
  province: 16,
  zip: 12,
  district: 10,
  barangay: 9,
  neighbourhood: 8,
  townBarangay: 8,
  region: 6,
};
/** A name that may well mean something else counts for no more than the slightest kind. */
const DOUBTFUL = WEIGHT.townBarangay;
/** Addresses end with their town, so of two towns the later is meant. */
const LAST_TOWN_BONUS = 4;
/** Towns this close in weight can't be told apart. */
const TIE = 1;

export const isMetro = (town: string): boolean => CITY_CENTRES.some(({city}) => city === town);
export const canBeMetro = ({meanings}: Mention): boolean =>
  meanings.some(({towns}) => towns.some(isMetro));

const isTown = ({kind}: PlaceName) => kind === 'city' || kind === 'town' || kind === 'farTown';

function weightOf(place: PlaceName, mention: Mention, all: Mention[]): number {
  const {kind} = place;
  if (mention.spelling === 'unfinished') return DOUBTFUL;
  if (!isTown(place) && kind !== 'province') return WEIGHT[kind];

  const later = all.filter(({start}) => start > mention.start);
  // "San Pedro" could be the barangay in Pateros, but not after one of the Laguna town's own.
  const afterOwnBarangay = all.some(
    ({start, meanings}) =>
      start < mention.start &&
      meanings.some(other => other.kind === 'townBarangay' && other.towns[0] === place.towns[0]),
  );
  const namesakeInMetro =
    !afterOwnBarangay &&
    mention.meanings.some(other => other.kind !== 'city' && other.towns.some(isMetro));
  const doubtful =
    (kind === 'town' && namesakeInMetro) ||
    // Before another place, these are streets with "St." left off: "Mabini, Malate".
    (kind === 'farTown' && (namesakeInMetro || later.some(canBeMetro))) ||
    (kind === 'province' && namesakeInMetro && later.some(canBeMetro));
  if (doubtful) return DOUBTFUL;

  const lastTown =
    isTown(place) && !later.some(({use, meanings}) => use === 'stated' && meanings.some(isTown));
  return WEIGHT[kind] + (lastTown ? LAST_TOWN_BONUS : 0);
}

/** The towns that best explain all the mentions: one, or several that tie. */
export function likeliestTowns(mentions: Mention[]): string[] {
  const stated = mentions.filter(({use}) => use === 'stated');
  const candidates = new Set(
    (stated.length > 0 ? stated : mentions).flatMap(({meanings}) =>
      meanings.flatMap(({towns}) => towns),
    ),
  );

  const scores = new Map<string, number>();
  for (const mention of mentions) {
    const support = new Map<string, number>();
    for (const place of mention.meanings) {
      const weight = weightOf(place, mention, mentions);
      for (const town of place.towns) support.set(town, Math.max(weight, support.get(town) ?? 0));
    }
    for (const [town, weight] of support) {
      if (candidates.has(town)) scores.set(town, weight + (scores.get(town) ?? 0));
    }
  }

  const best = Math.max(...scores.values());
  return [...scores]
    .filter(([, score]) => score >= best - TIE)
    .sort(([, a], [, b]) => b - a)
    .map(([town]) => town);
}
