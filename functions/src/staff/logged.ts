import type {ActionName} from '../../../domain/api';
import type {LogEntry} from '../../../domain/model/operations';
import {logStaffAction} from '../../../domain/operations';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import type {UserContext} from '../core/context';
import {transact, type Unit} from '../core/store';

/**
 * Commits a staff member's change together with its line in the log. `change` returns that line's
 * details, or null if it found its work already done, as a retry after a lost reply does.
 */
export const logged = (
  context: UserContext,
  action: ActionName<'staff'>,
  change: (unit: Unit) => Promise<LogEntry['details'] | null>,
): Promise<void> =>
  transact(context, async unit => {
    const {id} = context.user;
    // The router's check was outside this transaction, and they may have been removed since.
    await unit.load(paths.user(id));
    if (unit.records.get(paths.user(id)).deletedAt) refuse('signedOut');
    const details = await change(unit);
    if (details) logStaffAction(unit.records, id, action, details);
  });
