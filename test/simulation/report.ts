/** What a simulation saw: counts by section, and what went wrong in which marketplace. */
export function createReport() {
  const counts = {endings: {}, reached: {}, tried: {}, succeeded: {}, refusals: {}, faults: {}};
  const failures = new Map();
  const count = (section, name) => void (counts[section][name] = (counts[section][name] ?? 0) + 1);

  const table = (title, section, figure = name => counts[section][name]) => [
    `\n${title}`,
    ...Object.keys(counts[section])
      .sort()
      .map(name => `  ${name.padEnd(40)}${String(figure(name)).padStart(16)}`),
  ];

  return {
    counts,
    failures,
    /** The part of the report that one marketplace writes. */
    about: plan => ({
      count,
      problem: text => failures.set(plan, [...(failures.get(plan) ?? []), text]),
      hasProblems: () => failures.has(plan),
    }),
    figures: () =>
      [
        ...table('How bookings ended', 'endings'),
        ...table('What was reached on the way', 'reached'),
        ...table(
          'Actions that succeeded',
          'tried',
          name => `${counts.succeeded[name] ?? 0} of ${counts.tried[name]}`,
        ),
        ...table('Refusals', 'refusals'),
        ...table('Faults provoked', 'faults'),
      ].join('\n'),
    problems: () =>
      [...failures].flatMap(([{seed, bookings, racing}, problems]) => [
        `Seed ${seed} failed. To run it again: npm run simulate -- --seed ${seed} --bookings ${bookings} --racing ${racing}`,
        ...problems.map(problem => `  ${problem}`),
      ]),
  };
}
