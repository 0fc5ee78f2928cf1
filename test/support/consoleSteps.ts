import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {paths} from '../../domain/paths';

export const DESK = {width: 1280, height: 800};

/** A paid booking that every pro who is offered it declines. */
export async function unmatched(world, customer, wishes = {}) {
  const id = await world.book(customer, wishes);
  while ((await world.booking(id)).round?.offer) await world.decline(id);
  await world.pass(31);
  return id;
}

/** Leaves a refunded payment as if the gateway had failed, where the gateway can't be made to. */
export async function failRefund(world, bookingId) {
  const [payment] = await world.payments(bookingId);
  await world.db.doc(paths.payment(payment.id)).update({
    ...{status: 'authorised', refundStatus: 'failed'},
    refunds: payment.refunds.map(refund => ({...refund, status: 'failed'})),
  });
  return payment;
}

/** A category as its editor sends it, after `change` has had its way with it. */
export async function editOf(world, id, change = _category => {}) {
  const {questions: _questions, ...category} = await world.get(paths.category(id));
  change(category);
  return category;
}

export const logOf = world => world.rows(world.db.collection('staffLog'));

/** The real command. It inherits this process's environment, and so acts on the test's emulators. */
export async function bootstrap(projectId, contact) {
  const args = ['run', '--silent', 'bootstrap', '--', '--project', projectId, '--staff', contact];
  return (await promisify(execFile)('npm', args)).stdout;
}
