import {useEffect, useState} from 'react';
import * as z from 'zod';
import {
  addressDraftSchema,
  addressFrom,
  blankDraft,
  draftOf,
  followText,
  judgePin,
  oneLine,
  type AddressDraft,
} from '../../domain/addressDraft';
import type {PlaceSearch} from '../../domain/api/places';
import type {Address} from '../../domain/model/address';
import {MAX_ADDRESS_LENGTH} from '../../domain/policy';
import {removeAddress, saveAddress} from '../services/addresses';
import {call} from '../services/api';
import {savedStore} from '../store/savedStore';
import {newRequestId, useAction, useAnswer} from './useAction';
import {chooseAddress} from './useAddresses';
import type {Loading} from './useLive';
import {useUser} from './useUser';

const PAUSE_MS = 300;
const NO_PLACE: PlaceSearch = {verdict: 'unknown', matches: []};

/** Unsaved work, under the id of the address that it changes, or under `new`. */
const drafts = savedStore('addressDrafts', z.record(z.string(), addressDraftSchema.optional()), {});

const dropDraft = (key: string): void => drafts.update(all => ({...all, [key]: undefined}));

/** "QC" is the shortest name of a place. */
const searchable = (text: string) => text.length >= 2 && text.length <= MAX_ADDRESS_LENGTH;

/** Asks once typing pauses. Until the answer for this very text has come, there is none. */
function usePlaceSearch(text: string): Loading<PlaceSearch> {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const answer = useAnswer('places', 'search', paused === text && searchable(text) ? {text} : null);
  return searchable(text) ? answer : {...answer, data: NO_PLACE};
}

interface Options {
  /** Left out, the address is a new one. */
  address?: Address;
  firstLabel: string;
  onSaved: () => void;
  onIncomplete: () => void;
}

export function useAddressDraft({address, firstLabel, onSaved, onIncomplete}: Options) {
  const uid = useUser().id;
  const key = address?.id ?? 'new';
  const [untouched, setUntouched] = useState(() =>
    address ? draftOf(address) : blankDraft(newRequestId(), firstLabel),
  );
  const kept = drafts.useStore(({value}) => value[key]);

  const text = oneLine((kept ?? untouched).text);
  const search = usePlaceSearch(text);
  const draft = followText(kept ?? untouched, search.data);
  const ownPin = draft.pinnedBy === 'customer' && !draft.area ? draft.pin : null;
  const description = useAnswer('places', 'describe', ownPin).data;

  // Save may be pressed before the answers have come.
  const save = useAction(async () => {
    const [found, described] = await Promise.all([
      search.data ?? call('places', 'search', {text}),
      description ?? (ownPin ? call('places', 'describe', ownPin) : undefined),
    ]);
    const finished = addressFrom(draft, found, described);
    if (!finished) return onIncomplete();
    await saveAddress(uid, finished);
    chooseAddress(finished.id);
    setUntouched(draftOf(finished));
    dropDraft(key);
    onSaved();
  });

  return {
    draft,
    search,
    save,
    verdict: judgePin(draft, search.data, description),
    street: description?.street,
    edit: (change: Partial<AddressDraft>) =>
      drafts.update(all => ({...all, [key]: {...draft, ...change}})),
    /** Null while nothing has been changed. */
    discard: kept ? () => dropDraft(key) : null,
  };
}

export type AddressEditor = ReturnType<typeof useAddressDraft>;

/** Deletes an address, and any unsaved changes to it. */
export function useRemoveAddress() {
  const uid = useUser().id;
  return useAction(async (id: string) => {
    await removeAddress(uid, id);
    dropDraft(id);
  });
}
