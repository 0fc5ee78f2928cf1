import {catalogueFeed} from '../services/catalogue';
import {mapLoading, useLive} from './useLive';

/** Every category, retired ones included. */
export const useCatalogue = () => useLive(catalogueFeed);

export const useCategory = (categoryId: string) =>
  mapLoading(useCatalogue(), all => all.find(({id}) => id === categoryId) ?? null);
