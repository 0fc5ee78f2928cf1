import {useMemo, useState} from 'react';
import {
  blankForm,
  categoryFrom,
  formFaults,
  formOf,
  type Form,
} from '../../domain/console/categoryForm';
import type {Category} from '../../domain/model/catalogue';
import {categoryDrafts, type CategoryDraft} from '../store/console';
import {useRequestId} from './useAction';

/** In place of an id, for a category that has not been saved yet. */
export const NEW_CATEGORY = 'new';

const only = (form: Form, keeps: (field: string) => boolean): Form =>
  Object.fromEntries(Object.entries(form).filter(([field]) => keeps(field)));

/** An editor's unsaved changes, laid over the category as it stands now. */
export function useCategoryDraft(stored: Category | undefined, nextPlace: number) {
  const key = stored?.id ?? NEW_CATEGORY;
  const revision = stored?.revision ?? 0;
  const [newId] = useRequestId();
  const [checked, setChecked] = useState(false);
  const base = useMemo(
    () => (stored ? formOf(stored) : blankForm(newId, nextPlace)),
    [stored, newId, nextPlace],
  );
  const differing = (edits: Form) => only(edits, field => edits[field] !== (base[field] ?? ''));

  const saved = categoryDrafts.useStore(({value}) => value[key]);
  const edits = differing(saved?.edits ?? {});
  const dirty = Object.keys(edits).length > 0;
  const draft: CategoryDraft = saved && dirty ? saved : {revision, edits, before: {}};
  const form = {...base, ...edits};
  const category = categoryFrom(form, draft.revision);

  function keep(change: Partial<CategoryDraft>) {
    const kept = differing(change.edits ?? edits);
    const next = Object.keys(kept).length > 0 ? {...draft, ...change, edits: kept} : undefined;
    categoryDrafts.update(all => ({...all, [key]: next}));
  }

  return {
    form,
    category,
    /** The category as it is saved. */
    base,
    dirty,
    /** A colleague has saved since these changes were begun. */
    overtaken: draft.revision !== revision,
    /** The fields that both of them changed. */
    clashes: Object.keys(edits).filter(field => base[field] !== draft.before[field]),
    /** None until the first try at saving. */
    faults: checked ? formFaults(category) : [],
    check() {
      setChecked(true);
      return formFaults(category);
    },
    edit: (more: Form) =>
      keep({
        edits: {...edits, ...more},
        before: {...draft.before, ...only(base, field => field in more && !(field in edits))},
      }),
    /** Forgets the changes to some fields. */
    revert: (drops: (field: string) => boolean) =>
      keep({edits: only(edits, field => !drops(field))}),
    /** Takes note of the colleague's save, giving way to it in `theirs`. */
    catchUp: (theirs: string[]) =>
      keep({
        revision,
        edits: only(edits, field => !theirs.includes(field)),
        before: only(base, field => field in edits),
      }),
    discard() {
      keep({edits: {}});
      setChecked(false);
    },
  };
}

export type Editing = ReturnType<typeof useCategoryDraft>;
