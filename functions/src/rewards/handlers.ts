import type {rewardActions} from '../../../domain/api/rewards';
import {plainCode} from '../../../domain/codes';
import {paths} from '../../../domain/paths';
import {MAX_BLOCKED_PROS, REFERRAL_GUESS_RATE} from '../../../domain/policy';
import {rateBooking} from '../../../domain/ratings';
import {refuse} from '../../../domain/refusal';
import {claimReferral} from '../../../domain/rewards';
import type {Handlers} from '../core/context';
import {transact} from '../core/store';
import {throttle} from '../core/throttle';
import {formerCustomerPaths} from './formerCustomers';

export const rewardHandlers: Handlers<typeof rewardActions> = {
  rate: (context, {bookingId, ...verdict}) =>
    transact(context, async ({records, load}) => {
      await load(paths.booking(bookingId), paths.rating(bookingId));
      const booking = records.get(paths.booking(bookingId));
      if (booking.customerId !== context.user.id) refuse('notFound');
      if (booking.providerId) await load(paths.provider(booking.providerId));
      rateBooking(records, booking, verdict);
    }),

  async claimReferral(context, input) {
    const {user} = context;
    await throttle(context, 'referral', user.id, REFERRAL_GUESS_RATE);
    const code = plainCode(input.code) || refuse('codeUnknown');
    const traces = formerCustomerPaths(user);
    await transact(context, async ({records, load}) => {
      await load(paths.customer(user.id), paths.referralCode(code), ...traces);
      const returning = traces.some(path => records.find(path));
      claimReferral(records, user, code, returning);
    });
  },

  blockPro: (context, {providerId, blocked}) =>
    transact(context, async ({records, load}) => {
      const path = paths.customer(context.user.id);
      await load(path, paths.proCard(providerId));
      if (blocked && !records.find(paths.proCard(providerId))) refuse('notFound');
      const customer = records.get(path);
      const others = customer.blockedProviderIds.filter(id => id !== providerId);
      if (blocked && others.length >= MAX_BLOCKED_PROS) {
        refuse('tooManyBlocked', {max: MAX_BLOCKED_PROS});
      }
      customer.blockedProviderIds = blocked ? [...others, providerId] : others;
    }),
};
