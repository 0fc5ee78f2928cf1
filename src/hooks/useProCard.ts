import {proCardFeed, reviewsFeed} from '../services/proCards';
import {useById, usePaged} from './useLive';
import {useUser} from './useUser';

/** Null once the pro has left. Staff see too many for their device to keep. */
export function useProCard(id: string | null) {
  const saved = useUser().role !== 'staff';
  return useById(id, valid => proCardFeed(valid, saved));
}

export const useReviews = (id: string) => usePaged(count => reviewsFeed(id, count));
