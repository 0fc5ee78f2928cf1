import usePostalPH from 'use-postal-ph';

export interface ZipRow {
  zip: string;
  /** A district in Metro Manila, and a town elsewhere. */
  place: string;
  /** A city in Metro Manila, and a province elsewhere. */
  within: string;
  metro: boolean;
}

export const zipRows = (): ZipRow[] =>
  usePostalPH()
    .fetchDataLists()
    .data.map(({post_code, municipality = '', location = '', region}) => ({
      zip: String(post_code),
      place: municipality,
      within: location,
      metro: region === 'NCR',
    }));

export const withoutBrackets = (name: string): string => name.replace(/\s*\(.*\)/, '');
