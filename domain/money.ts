/** "₱1,200.00". Written out because Hermes and browsers disagree on the peso's `Intl` form. */
export function formatPesos(centavos: number): string {
  const digits = (Math.abs(centavos) / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${centavos < 0 ? '−' : ''}₱${digits}`;
}

export type PesosFault = 'empty' | 'negative' | 'decimalComma' | 'thirdDecimal' | 'notAnAmount';

/** Reads an amount as people type it: centavos, or why it can't be read. */
export function readPesos(text: string): number | PesosFault {
  const plain = text.normalize('NFKC').trim();
  if (!plain) return 'empty';
  if (/^\D*[-−–(]\D*\d/.test(plain)) return 'negative';
  const figure = plain.replace(/^(₱|php\.?|p)\s*/i, '').replace(/\s*(php|pesos?|piso)$/i, '');
  if (/^\d[\d. ]*,\d{1,2}$/.test(figure)) return 'decimalComma';
  const parts = /^(\d*|[1-9]\d{0,2}(?:(?:, ?| )\d{3})+)(?:\.(\d*))?$/.exec(figure);
  if (!parts || !/\d/.test(figure)) return 'notAnAmount';
  const [, whole = '', fraction = ''] = parts;
  if (fraction.length > 2) return 'thirdDecimal';
  const centavos = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(centavos) ? centavos : 'notAnAmount';
}

export function parsePesos(text: string): number | null {
  const amount = readPesos(text);
  return typeof amount === 'number' ? amount : null;
}
