/** Holds all that a marketplace stored against the gateway's ledger and the simulation's books. */
import {bookingSchema} from '../../../domain/model/booking';
import {payoutSchema} from '../../../domain/model/earnings';
import {pastOfferSchema} from '../../../domain/model/offer';
import {caseSchema} from '../../../domain/model/operations';
import {paymentSchema} from '../../../domain/model/payment';
import {providerSchema} from '../../../domain/model/provider';
import {auditPayments, auditPayouts} from './money';
import {countReach} from './reach';
import {auditRatings, auditRewards} from './rewards';
import {auditLeftovers, auditSchedules} from './schedules';

/** The app reads these through their schemas. */
const SCHEMAS = {
  bookings: bookingSchema,
  cases: caseSchema,
  offers: pastOfferSchema,
  payments: paymentSchema,
  payouts: payoutSchema,
  providers: providerSchema,
};
const COLLECTIONS = [...Object.keys(SCHEMAS), 'customers', 'discounts', 'proCards', 'referrals'];

export async function auditAll({world, books, report}, {queueCleared}) {
  const stored = COLLECTIONS.map(async name => [name, await world.rows(world.db.collection(name))]);
  const state = {
    ...Object.fromEntries(await Promise.all(stored)),
    ...{books, queueCleared, ledger: await world.gateway.entries()},
  };
  function same(what, found, expected) {
    const [a, b] = [found, expected].map(value => JSON.stringify(value));
    if (a !== b) report.problem(`${what}: found ${a}, expected ${b}`);
  }

  same('The number of bookings', state.bookings.length, books.deals.size);
  for (const [name, schema] of Object.entries(SCHEMAS)) {
    for (const row of state[name])
      same(`Faults in ${name}/${row.id}`, schema.safeParse(row).error?.issues ?? [], []);
  }
  auditSchedules(state, report.problem);
  for (const audit of [auditLeftovers, auditPayments, auditPayouts, auditRewards, auditRatings]) {
    audit(state, same);
  }
  if (!queueCleared) countReach(state, report.count);
}
