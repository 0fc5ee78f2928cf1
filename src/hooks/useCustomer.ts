import * as z from 'zod';
import * as customer from '../services/customer';
import {savedStore} from '../store/savedStore';
import {useAction} from './useAction';
import {mapLoading, together, useLive, usePaged} from './useLive';
import {useUser} from './useUser';

const FEW = 5;

export const useCustomer = () => useLive(customer.customerFeed(useUser().id));

export const useDiscounts = () => useLive(customer.availableDiscountsFeed(useUser().id));

export function useUsedDiscounts() {
  const {id} = useUser();
  return usePaged(count => customer.usedDiscountsFeed(id, count), FEW);
}

export function useFriends() {
  const {id} = useUser();
  return usePaged(count => customer.referralsFeed(id, count), FEW);
}

export function useFavourites() {
  const {id} = useUser();
  return usePaged(count => customer.favouritesFeed(id, count));
}

export function useVisitsWith(providerId: string) {
  const {id} = useUser();
  return usePaged(count => customer.visitsWithFeed(id, providerId, count), FEW);
}

export const useRegular = (providerId: string) =>
  useLive(customer.regularFeed(useUser().id, providerId));

/** Of the pros seen lately, the one who has come most often. */
export const useUsual = () =>
  mapLoading(
    together(useLive(customer.recentRegularsFeed(useUser().id)), useCustomer()),
    ([regulars, account]) =>
      regulars
        .filter(({id}) => !account?.blockedProviderIds.includes(id))
        .sort((a, b) => b.visits - a.visits)[0] ?? null,
  );

export function useFavourite(providerId: string) {
  const {id} = useUser();
  const favourite = mapLoading(useLive(customer.favouriteFeed(id, providerId)), Boolean);
  return {...favourite, set: useAction((on: boolean) => customer.setFavourite(id, providerId, on))};
}

const celebratedUpTo = savedStore('celebratedUpTo', z.number(), 0);

/** A loyalty discount that hasn't had its moment on this device yet. */
export function useNewReward() {
  const {value, ready} = celebratedUpTo.useStore();
  const discounts = useDiscounts().data;
  const reward = discounts?.find(
    ({kind, createdAt}) => ready && kind === 'loyalty' && createdAt > value,
  );
  return {reward, seen: () => celebratedUpTo.update(before => reward?.createdAt ?? before)};
}
