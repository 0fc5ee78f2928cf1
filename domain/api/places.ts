import * as z from 'zod';
import {pointSchema, type Point} from '../model/address';
import {MAX_ADDRESS_LENGTH} from '../policy';
import {action} from './action';

/** A place in Metro Manila. Without a `street`, its point is the centre of a district or city. */
export interface PlaceMatch extends Point {
  city: string;
  /** A barangay or a district. */
  area?: string;
  street?: string;
}

export interface PlaceSearch {
  /**
   * `ambiguous`: the text fits several places, perhaps some outside Metro Manila.
   * `unknown`: it names no place.
   */
  verdict: 'inside' | 'outside' | 'ambiguous' | 'unknown';
  /** Likeliest first. */
  matches: PlaceMatch[];
}

export interface PinDescription {
  area: string | null;
  street: string | null;
}

const who = ['customer', 'pro'] as const;

export const placeActions = {
  search: action(who, z.object({text: z.string().max(MAX_ADDRESS_LENGTH)})).returns<PlaceSearch>(),
  describe: action(who, pointSchema).returns<PinDescription>(),
};
