/** Ending an account. One transaction shuts it, and `erase` then clears what it left behind. */
import type {Payout} from '../../../domain/model/earnings';
import type {Role, User} from '../../../domain/model/user';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import type {Context} from '../core/context';
import type {Unit} from '../core/store';
import {formerCustomerPaths} from '../rewards/formerCustomers';
import {removeCustomer} from './create';
import {invitationPathsOf} from './invitations';

/** Each refuses while something is unsettled, and otherwise takes the role's own records away. */
const LEAVE: Record<Role, (context: Context, unit: Unit, user: User) => Promise<void>> = {
  async customer({db}, {records, load, loadQuery}, user) {
    const {id} = user;
    await load(paths.customer(id));
    const customer = records.get(paths.customer(id));
    if (customer.openBookingIds.length > 0) refuse('bookingStillOpen');
    const [refunds, uncollected] = await Promise.all([
      loadQuery(
        db
          .collection('payments')
          .where('customerId', '==', id)
          .where('refundStatus', 'in', ['pending', 'failed'])
          .limit(1),
      ),
      loadQuery(
        db
          .collection('payments')
          .where('customerId', '==', id)
          .where('gatewayState', 'in', ['held', 'released'])
          .where('kept', '>', 0)
          .limit(1),
      ),
    ]);
    if (refunds.length > 0) refuse('refundOwed');
    if (uncollected.length > 0) refuse('paymentOwed');

    if (customer.hasBooked || customer.referrerId) {
      formerCustomerPaths(user).forEach(path => records.put(path, {at: records.now}));
    }
    removeCustomer(records, id);
  },

  async pro({db}, {records, load, loadQuery}, {id}) {
    await load(paths.provider(id));
    if (Object.keys(records.get(paths.provider(id)).holds).length > 0) refuse('jobStillOpen');
    const unpaid = await loadQuery<Payout>(
      db.collection('payouts').where('providerId', '==', id).where('paidAt', '==', null),
    );
    if (unpaid.some(({total}) => total !== 0)) refuse('payoutOwed');
    records.remove(paths.provider(id));
    records.remove(paths.proCard(id));
  },

  async staff({db}, {loadQuery}) {
    const staff = await loadQuery(
      db.collection('users').where('role', '==', 'staff').where('deletedAt', '==', null).limit(2),
    );
    if (staff.length < 2) refuse('lastStaff');
  },
};

/** The emptied user document stays, so that the rules and the router refuse its tokens at once. */
export async function closeAccount(context: Context, unit: Unit, id: string): Promise<void> {
  const {records, load} = unit;
  await load(paths.user(id));
  const user = records.get(paths.user(id));
  if (user.deletedAt) refuse('notFound');

  await LEAVE[user.role](context, unit, user);
  invitationPathsOf(user).forEach(path => records.remove(path));
  const emptied = {name: '', photo: null, phone: null, email: null, emailProved: false};
  records.put(paths.user(id), {...user, ...emptied, deletedAt: records.now});
  records.owe({kind: 'erase', userId: id});
}

export async function endStaffAccount(context: Context, unit: Unit, id: string): Promise<void> {
  await unit.load(paths.user(id));
  if (unit.records.get(paths.user(id)).role !== 'staff') refuse('notFound');
  await closeAccount(context, unit, id);
}
