import type {Customer, Discount} from './model/customer';
import type {User} from './model/user';
import {publicName} from './names';
import {notify} from './notify';
import {paths} from './paths';
import {LOYALTY_DISCOUNT, LOYALTY_STEP, REFERRAL_DISCOUNT} from './policy';
import type {Records} from './records';
import {refuse} from './refusal';

const DISCOUNT_AMOUNTS = {loyalty: LOYALTY_DISCOUNT, referral: REFERRAL_DISCOUNT};

export const tallyOf = (customer: Customer): number =>
  customer.completedCount + customer.rewardedReferrals;

function issueDiscount(records: Records, userId: string, kind: Discount['kind']): void {
  const id = records.newId();
  records.put(paths.discount(id), {
    id,
    userId,
    kind,
    amount: DISCOUNT_AMOUNTS[kind],
    status: 'available',
    usedOnBookingId: null,
    createdAt: records.now,
  });
}

/** Adds one to a customer's tally, and issues whatever loyalty discount that earns. */
export function addToTally(
  records: Records,
  customer: Customer,
  counter: 'completedCount' | 'rewardedReferrals',
): void {
  customer[counter] += 1;
  while (customer.loyaltyIssued < Math.floor(tallyOf(customer) / LOYALTY_STEP)) {
    customer.loyaltyIssued += 1;
    issueDiscount(records, customer.id, 'loyalty');
    notify(records, customer.id, 'loyaltyEarned', null, LOYALTY_DISCOUNT);
  }
}

/** `returning` is someone who deleted an earlier account, and so is not a new customer. */
export function claimReferral(
  records: Records,
  user: User,
  code: string,
  returning: boolean,
): void {
  const customer = records.get(paths.customer(user.id));
  if (code === customer.referralCode) refuse('codeOwn');
  if (customer.referrerId) refuse('codeSecond');
  const {ownerId} = records.find(paths.referralCode(code)) ?? refuse('codeUnknown');
  if (customer.hasBooked || returning) refuse('codeTooLate');

  customer.referrerId = ownerId;
  issueDiscount(records, user.id, 'referral');
  records.put(paths.referral(user.id), {
    id: user.id,
    referrerId: ownerId,
    refereeName: publicName(user.name),
    status: 'pending',
    createdAt: records.now,
  });
}
