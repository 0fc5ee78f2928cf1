/** Reads a command-line option. */
export function wholeNumber(name, text, min, max = 2 ** 31 - 1) {
  const number = /^\d+([,_]\d{3})*$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
  if (number >= min && number <= max) return number;
  throw new Error(`--${name} takes a whole number from ${min} to ${max}, not "${text}".`);
}
