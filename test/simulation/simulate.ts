import pLimit from 'p-limit';
import {runMarketplace} from './marketplace';
import {createReport} from './report';

/** The emulator slows as a collection grows, so a long run is many small marketplaces. */
const MARKETPLACE_SIZE = 40;
/** A conflict over a lock stalls a marketplace for seconds, which the others put to use. */
const AT_ONCE = 17;
/** Far enough apart that runs with neighbouring seeds share no marketplace. */
const SEED_STEP = 1_000_003;

/**
 * Runs marketplaces until `bookings` are made, or until one of them finds a problem. `racing` is
 * the percentage of turns in which people act at once, and not one after another.
 */
export async function simulate({
  seed,
  bookings,
  size = MARKETPLACE_SIZE,
  racing,
  onProgress = _made => {},
}) {
  const report = createReport();
  const limit = pLimit(AT_ONCE);
  const plans = Array.from({length: Math.ceil(bookings / size)}, (_, index) => ({
    seed: (seed + index * SEED_STEP) % 2 ** 31,
    bookings: Math.min(size, bookings - index * size),
    racing,
  }));

  let made = 0;
  async function run(plan) {
    if (report.failures.size > 0) return;
    const part = report.about(plan);
    await runMarketplace(plan, part).catch(error => part.problem(error.stack));
    if (!part.hasProblems()) onProgress((made += plan.bookings));
  }
  await Promise.all(plans.map(plan => limit(run, plan)));
  return report;
}
