import {HOUR, MINUTE, minutesOf} from '../books';

/** The time that each pro has promised, by an open offer or an accepted job. */
const claimsOf = ({bookings, providers, books}) =>
  bookings.flatMap(booking => {
    const offered = providers
      .flatMap(({offers}) => offers)
      .filter(({bookingId}) => bookingId === booking.id);
    const end = booking.scheduledAt + minutesOf(books.dealOf(booking)) * MINUTE;
    return [...offered, ...(booking.open && booking.providerId ? [booking] : [])].map(
      ({providerId, status}) => ({providerId, status, booking, start: booking.scheduledAt, end}),
    );
  });

/** What must hold after every turn. */
export function auditSchedules(state, problem) {
  const claims = claimsOf(state);
  claims.forEach(({providerId, status, booking, start, end}, index) => {
    const {askedFor} = state.books.dealOf(booking);
    if (askedFor && askedFor !== providerId) {
      problem(`${booking.code} asked for ${askedFor} and went to ${providerId}`);
    }
    if (status === 'offered' && booking.status !== 'matching') {
      problem(`${booking.code} is ${booking.status} and still offered to ${providerId}`);
    }
    for (const other of claims.slice(index + 1)) {
      if (other.booking === booking) {
        problem(`${booking.code} is open to both ${providerId} and ${other.providerId}`);
      } else if (
        other.providerId === providerId &&
        start < other.end + HOUR &&
        other.start < end + HOUR
      ) {
        problem(`${providerId} is double-booked, with ${booking.code} and ${other.booking.code}`);
      }
    }
  });

  for (const {code, open, status, dueAt, troubles} of state.bookings) {
    if (open && dueAt === null && troubles.length === 0) problem(`${code} is stuck at ${status}`);
  }
}

/** Once every deadline has passed, only staff can move a booking, and no other time is held. */
export function auditLeftovers(state, same) {
  const claims = claimsOf(state);
  for (const {id, holds} of state.providers) {
    const promised = claims
      .filter(({providerId}) => providerId === id)
      .map(({booking}) => booking.id);
    same(`The bookings that hold ${id}'s time`, Object.keys(holds).sort(), promised.sort());
  }
  for (const {id, code, status} of state.bookings) {
    const raised = state.cases.filter(item => item.bookingId === id && item.open && !item.raisedBy);
    const finished = status === 'completed' || status === 'cancelled';
    same(
      `Whether ${code}, ${status}, is before staff`,
      raised.some(({amount}) => !amount),
      !finished,
    );
  }
}
