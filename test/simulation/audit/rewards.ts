import {sum} from '../books';

export function auditRewards({bookings, customers, discounts, books}, same) {
  const completedBy = id =>
    bookings.filter(({customerId, status}) => customerId === id && status === 'completed').length;

  for (const {id, completedCount, rewardedReferrals, openBookingIds} of customers) {
    const completed = (books.headStarts.get(id) ?? 0) + completedBy(id);
    const referred = [...books.referrers].filter(
      ([friend, owner]) => owner === id && completedBy(friend),
    ).length;
    same(`${id}'s tally`, [completedCount, rewardedReferrals], [completed, referred]);

    const issued = wanted =>
      discounts
        .filter(({userId, kind}) => userId === id && kind === wanted)
        .map(({amount}) => amount);
    same(
      `${id}'s loyalty discounts`,
      issued('loyalty'),
      Array(Math.floor((completed + referred) / 10)).fill(400_00),
    );
    same(`${id}'s referral discounts`, issued('referral'), books.referrers.has(id) ? [100_00] : []);

    const open = bookings.filter(booking => booking.customerId === id && booking.open);
    same(`${id}'s open bookings`, openBookingIds.length, open.length);
  }

  for (const {id, userId, kind, status, usedOnBookingId} of discounts) {
    const takers = bookings.filter(
      booking => booking.appliedDiscount?.id === id && booking.status !== 'cancelled',
    );
    same(
      `The bookings that took ${userId}'s ${status} ${kind} discount`,
      takers.map(booking => booking.id),
      status === 'used' ? [usedOnBookingId] : [],
    );
  }
}

export function auditRatings({bookings, providers, proCards, books}, same) {
  for (const {id, ratingAvg, ratingCount} of [...providers, ...proCards]) {
    const [average, count] = books.earlierRatings.get(id);
    const stars = bookings
      .filter(({providerId}) => providerId === id)
      .flatMap(booking => books.dealOf(booking).stars ?? [])
      .concat(Array(count).fill(average));
    same(
      `${id}'s average and count`,
      [ratingAvg, ratingCount],
      [sum(stars) / stars.length || 0, stars.length],
    );
  }
}
