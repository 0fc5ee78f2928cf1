import fc from 'fast-check';

/** Checks a property on the same few hundred generated cases in every run. */
export const forAll = (...arbitrariesThenCheck) =>
  fc.assert(fc.property(...arbitrariesThenCheck), {seed: 1, numRuns: 300});
