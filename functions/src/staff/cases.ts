import type {Input} from '../../../domain/api';
import {canBeClosed} from '../../../domain/console/cases';
import {notify} from '../../../domain/notify';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import type {UserContext} from '../core/context';
import {logged} from './logged';

export const closeCase = (context: UserContext, {caseId, answer}: Input<'staff', 'closeCase'>) =>
  logged(context, 'closeCase', async ({records, load}) => {
    await load(paths.case(caseId));
    const matter = records.get(paths.case(caseId));
    const {kind, bookingId, code, raisedBy} = matter;
    if (!matter.open) return matter.answer === answer ? null : refuse('caseClosed');
    if (!canBeClosed(kind)) refuse('stillOwed');

    Object.assign(matter, {open: false, closedAt: records.now, answer});
    if (raisedBy) {
      await load(paths.booking(bookingId), paths.user(raisedBy));
      if (records.find(paths.user(raisedBy))?.deletedAt === null) {
        notify(records, raisedBy, 'helpAnswered', records.get(paths.booking(bookingId)));
      }
    }
    return {kind, bookingId, code};
  });
