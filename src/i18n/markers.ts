import type {PostProcessorModule} from 'i18next';
import fil from './locales/fil/shared';

/** Filipino marks a name with one word, and a common noun with another. */
const FOR_NOUNS: Record<string, string> = {si: 'ang', Si: 'Ang', ni: 'ng', kay: 'sa', Kay: 'Sa'};
const IN_PLACE_OF_NAMES = [fil.status.yourPro, fil.common.formerUser, fil.chat.pastCustomer];
const MARKED = new RegExp(
  `\\b(${Object.keys(FOR_NOUNS).join('|')}) (${IN_PLACE_OF_NAMES.join('|')})`,
  'g',
);

/** Mends a sentence that was written for a name, and was given "your pro". */
export const markers: PostProcessorModule = {
  type: 'postProcessor',
  name: 'markers',
  process: text =>
    text.replace(MARKED, (_, marker, noun) => `${FOR_NOUNS[marker]} ${noun.toLowerCase()}`),
};
