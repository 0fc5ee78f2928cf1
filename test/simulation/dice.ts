import fc from 'fast-check';

const SIDES = 2 ** 31 - 1;
const rolls = fc.infiniteStream(fc.nat(SIDES - 1), {noHistory: true});
const sampleOf = (arbitrary, seed) => fc.sample(arbitrary, {seed, numRuns: 1, unbiased: true})[0];

/** Every choice in a simulation, from one seed. */
export function diceFrom(seed) {
  const stream = sampleOf(rolls, seed);
  const roll = () => stream.next().value;
  const between = (min, max) => min + (roll() % (max - min + 1));
  return {
    between,
    chance: probability => roll() < probability * SIDES,
    pick: items => items[between(0, items.length - 1)],
    draw: arbitrary => sampleOf(arbitrary, roll()),
    /** For something that runs beside others, so that who is faster doesn't change the rolls. */
    fork: () => diceFrom(roll()),
  };
}
