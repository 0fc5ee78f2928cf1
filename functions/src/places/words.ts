export interface Word {
  text: string;
  /** What stands between it and the next word. A `break` is a comma, a new line or the end. */
  then: 'space' | 'dot' | 'hyphen' | 'break';
}

const SHORT_FORMS = {
  barangay: 'brgy bgy brg bry barangy baranggay barrio',
  santa: 'sta',
  santo: 'sto',
  general: 'gen heneral',
  president: 'pres',
  fort: 'ft',
  city: 'cty ciy ctiy citi',
  village: 'vill vil vlg vlge',
  subdivision: 'subd subdv subdiv',
  heights: 'hts hgts',
  project: 'proj',
  center: 'centre ctr',
  // "St." is both, and which it means never decides a place.
  st: 'street str sts streets saint',
  avenue: 'ave av',
  road: 'rd',
  boulevard: 'blvd',
  highway: 'hway hwy hiway',
  extension: 'ext extn',
  corner: 'cor',
  block: 'blk',
  room: 'rm',
  philippines: 'ph phl phil phils pilipinas',
  1: 'i uno',
  2: 'ii dos',
  3: 'iii tres',
  4: 'iv kuatro kwatro cuatro quatro',
  5: 'singko cinco',
};

const FULL_FORM = new Map(
  Object.entries(SHORT_FORMS).flatMap(([full, forms]) =>
    forms.split(' ').map(form => [form, full]),
  ),
);

function gapKind(gap: string): Word['then'] {
  if (/[,;:()|\n]| - /.test(gap)) return 'break';
  if (/^[-–]$/.test(gap)) return 'hyphen';
  return gap.startsWith('.') ? 'dot' : 'space';
}

/** An address in plain words: no case, accents, punctuation or abbreviations. */
export function wordsOf(text: string): Word[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replaceAll('#', ' no ')
    .replace(/([a-z]{3})(\d)/g, '$1 $2');
  return [...`${plain},`.matchAll(/([a-z\d]+)([^a-z\d]+)/g)].map(([, word = '', gap = '']) => ({
    text: FULL_FORM.get(word) ?? word,
    then: gapKind(gap),
  }));
}

/** Spaces are dropped, so that "Bel-Air", "Bel Air" and "Belair" are one name. */
export const joined = (words: Word[]): string => words.map(({text}) => text).join('');

export const keyOf = (name: string): string => joined(wordsOf(name));
