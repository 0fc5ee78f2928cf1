import {isDeepStrictEqual} from 'node:util';
import {MAX_CATEGORIES, MAX_CATEGORY_LENGTH, type EditedCategory} from '../../../domain/api/staff';
import {faultsOf, keepsAllParts} from '../../../domain/console/categoryChecks';
import type {BusinessSettings} from '../../../domain/model/operations';
import {paths} from '../../../domain/paths';
import {DEFAULT_COMMISSION_PERCENT} from '../../../domain/policy';
import {refuse} from '../../../domain/refusal';
import type {UserContext} from '../core/context';
import {logged} from './logged';

export const saveCategory = (context: UserContext, edited: EditedCategory) =>
  logged(context, 'saveCategory', async ({records, load, loadQuery}) => {
    const [fault] = faultsOf(edited);
    if (fault) refuse(fault.code, fault.params);
    if (JSON.stringify(edited).length > MAX_CATEGORY_LENGTH) {
      refuse('tooLong', {max: MAX_CATEGORY_LENGTH});
    }

    const path = paths.category(edited.id);
    await load(path);
    const stored = records.find(path);
    const saved = {...edited, revision: edited.revision + 1, questions: stored?.questions ?? []};
    if (isDeepStrictEqual(stored, saved)) return null;
    if (edited.revision !== (stored?.revision ?? 0)) refuse('categoryChanged');
    if (stored && !keepsAllParts(stored, edited)) refuse('partDeleted');
    if (!stored) {
      const all = await loadQuery(context.db.collection('categories').limit(MAX_CATEGORIES));
      if (all.length === MAX_CATEGORIES) refuse('tooMany', {max: MAX_CATEGORIES});
    }
    records.put(path, saved);
    return {categoryId: saved.id, revision: saved.revision};
  });

export const setCommission = (context: UserContext, settings: BusinessSettings) =>
  logged(context, 'setCommission', async ({records, load}) => {
    await load(paths.settings());
    const from = records.find(paths.settings())?.commissionPercent ?? DEFAULT_COMMISSION_PERCENT;
    const to = records.put(paths.settings(), settings).commissionPercent;
    return from === to ? null : {from, to};
  });
