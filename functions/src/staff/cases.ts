import type {Input} from '../../../domain/api';
import {canBeClosed} from '../../../domain/console/cases';
import type {Task} from '../../../domain/model/work';
import {notify} from '../../../domain/notify';
import {paths} from '../../../domain/paths';
import {CASE_RESPITE} from '../../../domain/policy';
import {refuse} from '../../../domain/refusal';
import type {Context, TaskHandler, UserContext} from '../core/context';
import {transact} from '../core/store';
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
    } else {
      const review = records.schedule({kind: 'reviewCase', caseId}, `review-${caseId}`);
      review.dueAt = records.now + CASE_RESPITE;
    }
    return {kind, bookingId, code};
  });

/** An open booking with no timer left has only its case to keep it from being forgotten. */
export const reviewCase: TaskHandler<'reviewCase'> = (context, {caseId}) =>
  transact(context, async ({records, load}) => {
    await load(paths.case(caseId));
    const matter = records.get(paths.case(caseId));
    await load(paths.booking(matter.bookingId));
    const {open, troubles} = records.get(paths.booking(matter.bookingId));
    if (open && troubles.includes(matter.kind)) Object.assign(matter, {open: true, closedAt: null});
  });

/** Gateway work is left out: a payment that is stuck opens a case of its own. */
const WITHOUT_A_CASE: Task['kind'][] = [
  'alert',
  'receipt',
  'unmatchedAlert',
  'invitation',
  'erase',
];
/** About a quarter of an hour, at the sweep's pace. */
const FAILING_AFTER = 4;

export async function failingWork({db}: Context): Promise<number> {
  const counted = await db
    .collection('work')
    .where('kind', 'in', WITHOUT_A_CASE)
    .where('tries', '>=', FAILING_AFTER)
    .count()
    .get();
  return counted.data().count;
}
