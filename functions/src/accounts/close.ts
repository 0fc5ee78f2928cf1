import type {User} from '../../../domain/model/user';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import type {Context} from '../core/context';
import type {Unit} from '../core/store';

/** Ends a staff member's account. The rules and the router refuse it from this commit on. */
export async function endStaffAccount({db}: Context, unit: Unit, id: string): Promise<void> {
  await unit.load(paths.user(id));
  const user = unit.records.get(paths.user(id));
  if (user.role !== 'staff' || user.deletedAt) refuse('notFound');
  const staff = await unit.loadQuery<User>(
    db.collection('users').where('role', '==', 'staff').where('deletedAt', '==', null).limit(2),
  );
  if (staff.length < 2) refuse('lastStaff');
  user.deletedAt = unit.records.now;
}
