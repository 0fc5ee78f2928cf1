const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

/** "Ma." abbreviates Maria, and is one word with the given name that follows it. */
const WORD = /(?:^ma\.\s+)?[^\s,]+/gi;

const wordsOf = (name: string) =>
  (name.trim().match(WORD) ?? []).filter((word, index) => index === 0 || !SUFFIX.test(word));

export const firstName = (name: string): string => wordsOf(name)[0]?.replace(/\s+/, '\u00a0') ?? '';

/** "Liza M.": all that the other side of a booking learns of a person's name. */
export function publicName(name: string): string {
  const [initial] = wordsOf(name).slice(1).at(-1) ?? '';
  return initial ? `${firstName(name)} ${initial.toUpperCase()}.` : firstName(name);
}
