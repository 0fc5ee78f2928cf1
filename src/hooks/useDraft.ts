import {replaceEqualDeep} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {questionsFor, type Answers} from '../../domain/answers';
import type {Category, Variant} from '../../domain/model/catalogue';
import {addOnsFor, liveVariant, priceOf, serviceFrom} from '../../domain/pricing';
import {sameDayKind, slotsOn} from '../../domain/slots';
import {dayOf} from '../../domain/time';
import {draftPhotos, drafts, type Draft} from '../store/drafts';
import {newRequestId} from './useAction';
import {useCategory} from './useCatalogue';
import type {Loading} from './useLive';
import {useNow} from './useNow';

const BLANK = {
  requestId: '',
  addOnIds: [],
  sameDay: false,
  answers: {},
  day: null,
  scheduledAt: null,
  notes: '',
};

/** Leaves out the add-ons and answers that don't apply to a variant. */
export function fitTo(
  category: Category,
  variant: Variant,
  from: {addOnIds: string[]; answers: Answers},
) {
  const asked = questionsFor(category, variant.id).map(({id}) => id);
  return {
    variantId: variant.id,
    addOnIds: addOnsFor(category, variant).flatMap(({id}) =>
      from.addOnIds.includes(id) ? id : [],
    ),
    answers: Object.fromEntries(Object.entries(from.answers).filter(([id]) => asked.includes(id))),
  };
}

/** A changed order is a new request, so each save renews its id. */
export const saveDraft = (categoryId: string, draft: Partial<Draft> & {variantId: string}): void =>
  drafts.update(all => ({...all, [categoryId]: {...BLANK, ...draft, requestId: newRequestId()}}));

export function dropDraft(categoryId: string): void {
  drafts.update(all => ({...all, [categoryId]: undefined}));
  draftPhotos(categoryId).update(() => []);
}

function orderOf(category: Category, saved: Draft | undefined, photos: string[], now: number) {
  const variant = [
    saved?.variantId,
    category.defaultVariantId,
    ...category.variants.map(({id}) => id),
  ]
    .map(id => id && liveVariant(category, id))
    .find(Boolean);
  if (!variant) return null;

  const draft: Draft = {...BLANK, ...saved, ...fitTo(category, variant, saved ?? BLANK)};
  const service = serviceFrom(category, draft);
  const kind = sameDayKind(category, service);
  const todayOpen = kind === 'visit' && slotsOn(category, service, dayOf(now), now).length > 0;
  const sameDay =
    kind === 'visit' ? todayOpen && draft.day === dayOf(now) : !!kind && draft.sameDay;
  const retired = saved && saved.variantId !== variant.id;
  const lostAddOn = saved && saved.addOnIds.length > draft.addOnIds.length;

  return {
    ...{category, variant, service, draft, photos, sameDay, now},
    /** Which same-day toggle to show, if any. */
    sameDayOffer: kind === 'visit' && !todayOpen ? null : kind,
    price: priceOf(service, {sameDay}),
    /** What the catalogue has taken out of the draft since the customer last touched it. */
    stale: retired ? ('variantRetired' as const) : lostAddOn ? ('addOnUnavailable' as const) : null,
  };
}

type OrderFacts = NonNullable<ReturnType<typeof orderOf>>;

function changeDraft({category, variant, draft}: OrderFacts, change: Partial<Draft>): void {
  const next = {...draft, ...change};
  const chosen = liveVariant(category, next.variantId) ?? variant;
  saveDraft(category.id, {...next, ...fitTo(category, chosen, next)});
}

export interface Order extends OrderFacts {
  edit: (change: Partial<Draft>) => void;
}

/** A category's draft, read against today's catalogue and clock. Null if nothing there is offered. */
export function useOrder(categoryId: string): Loading<Order | null> {
  const now = useNow();
  const {data: category, ...loading} = useCategory(categoryId);
  const saved = drafts.useStore(({value}) => value[categoryId]);
  const ready = drafts.useStore(store => store.ready);
  const photos = draftPhotos(categoryId).useStore();
  const shown = useRef<Order | null>(undefined);

  const edit = useCallback((change: Partial<Draft>) => {
    if (shown.current) changeDraft(shown.current, change);
  }, []);
  const data = useMemo(() => {
    if (!ready || !photos.ready) return undefined;
    const facts = category && orderOf(category, saved, photos.value, now);
    // What an edit leaves alone stays identical, and so isn't worked out or drawn again.
    return replaceEqualDeep(shown.current, facts && {...facts, edit});
  }, [ready, category, saved, photos, now, edit]);
  useEffect(() => void (shown.current = data));
  return {...loading, data};
}
