import * as z from 'zod';
import {addressesFeed} from '../services/addresses';
import {savedStore} from '../store/savedStore';
import {mapLoading, useLive} from './useLive';
import {useUser} from './useUser';

const chosen = savedStore('chosenAddress', z.string(), '');

export const chooseAddress = (id: string): void => chosen.update(() => id);

export const useAddresses = () => useLive(addressesFeed(useUser().id));

/** Where the next booking is for: the address chosen last, or else the first. */
export function useChosenAddress() {
  const id = chosen.useStore(({value}) => value);
  return mapLoading(
    useAddresses(),
    all => all.find(address => address.id === id) ?? all[0] ?? null,
  );
}
