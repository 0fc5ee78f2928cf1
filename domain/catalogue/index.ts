import type {Category} from '../model/catalogue';
import {aircon} from './aircon';
import {cleaning} from './cleaning';
import {hair} from './hair';
import {laundry} from './laundry';
import {massage} from './massage';
import {nails} from './nails';
import {waxing} from './waxing';

const HOME_ORDER = [cleaning, laundry, aircon, massage, nails, hair, waxing];

/**
 * What a new database starts with; staff edit it from then on. The prices are proposals, the
 * Filipino is model-written, and no clinician has reviewed the health rules.
 */
export const LAUNCH_CATALOGUE: Category[] = HOME_ORDER.map((category, index) => ({
  ...category,
  sortOrder: index + 1,
}));
