/** Opens an empty project for business. Each step adds only what is missing. */
import {LAUNCH_CATALOGUE} from '../../../domain/catalogue';
import type {Contact} from '../../../domain/model/contact';
import {paths} from '../../../domain/paths';
import {invitationId, invitationPath, invite} from '../accounts/invitations';
import type {Context} from '../core/context';
import {transact} from '../core/store';

/** Resolves to how many categories it added. */
export const addLaunchCatalogue = (context: Context): Promise<number> =>
  transact(context, async ({records, load}) => {
    await load(...LAUNCH_CATALOGUE.map(({id}) => paths.category(id)));
    const missing = LAUNCH_CATALOGUE.filter(({id}) => !records.find(paths.category(id)));
    for (const category of missing) records.put(paths.category(category.id), category);
    return missing.length;
  });

/** Once there are staff it invites nobody, so that a rerun can't bring back someone they removed. */
export const inviteFirstStaff = (context: Context, contact: Contact) =>
  transact(context, async unit => {
    const path = invitationPath(invitationId(contact));
    await unit.load(path);
    const staff = await unit.loadQuery(
      context.db
        .collection('users')
        .where('role', '==', 'staff')
        .where('deletedAt', '==', null)
        .limit(1),
    );
    if (staff.length > 0) return 'hasStaff';
    if (unit.records.find(path)) return 'waiting';
    await invite(context, unit, {contact, role: 'staff'});
    return 'invited';
  });
