import * as z from 'zod';
import {create} from 'zustand';
import {savedStore} from './savedStore';

/** The checklist lines that are ticked, by their English words, for each open job. */
export const checklistTicks = savedStore(
  'checklistTicks',
  z.record(z.string(), z.array(z.string())),
  {},
);

export const acknowledgedNews = savedStore('acknowledgedNews', z.array(z.string()), []);

interface OfferDesk {
  /** Jobs is in front. It lists every offer, so none needs a sheet. */
  listed: boolean;
  /** Why an Accept came too late. It outlasts the offer, which has gone by then. */
  lostBecause: string | null;
}

export const useOfferDesk = create<OfferDesk>(() => ({listed: false, lostBecause: null}));
