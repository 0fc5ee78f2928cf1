const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

const wordsOf = (name: string) =>
  name
    .replaceAll(',', ' ')
    .trim()
    // "Ma." abbreviates Maria and belongs to the given name that follows it.
    .replace(/^(ma\.)\s+/i, '$1\u00a0')
    .split(/[ \t]+/)
    .filter(word => !SUFFIX.test(word));

export const firstName = (name: string): string => wordsOf(name)[0] ?? '';

/** "Liza M.": all that the other side of a booking learns of a person's name. */
export function publicName(name: string): string {
  const [first = '', ...rest] = wordsOf(name);
  const [initial] = rest.at(-1) ?? '';
  return initial ? `${first} ${initial.toUpperCase()}.` : first;
}
