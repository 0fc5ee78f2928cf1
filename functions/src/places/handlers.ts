import type {placeActions} from '../../../domain/api/places';
import {refuse} from '../../../domain/refusal';
import type {Handlers} from '../core/context';

export const placeHandlers: Handlers<typeof placeActions> = {
  search: () => refuse('notSetUp'),
  describe: () => refuse('notSetUp'),
};
