import {idSchema} from '../../domain/model/basics';
import {proCardFeed, reviewsFeed} from '../services/proCards';
import {useLive, usePaged} from './useLive';
import {useUser} from './useUser';

/** Null once the pro has left. Staff see too many for their device to keep. */
export function useProCard(id: string | null) {
  const saved = useUser().role !== 'staff';
  // The id can come from a link.
  const valid = idSchema.safeParse(id).data;
  const card = useLive(valid ? proCardFeed(valid, saved) : null);
  return valid ? card : {...card, data: null};
}

export const useReviews = (id: string) => usePaged(count => reviewsFeed(id, count));
