import type {Wording} from '../language';
import type {Effect, Option, Question} from '../model/catalogue';
import {w} from './builders';

type Conditions = Omit<Effect, 'kind' | 'message'>;

const effect =
  (kind: Effect['kind']) =>
  (en: string, fil: string, conditions?: Conditions): Effect => ({
    kind,
    message: w(en, fil),
    ...conditions,
  });

/** Says why the booking stops, and what to do instead. */
export const block = effect('block');
/** Read by the customer and by the pro, so it addresses neither as "you". */
export const warn = effect('warn');

export const option = (id: string, label: Wording, ...effects: Effect[]): Option => ({
  id,
  label,
  ...(effects.length > 0 && {effects}),
});

export const none = (label = w('None', 'Wala')): Option => ({id: 'none', label, exclusive: true});

export const shortText = (
  id: string,
  label: Wording,
  prompt: Wording,
  hint: Wording,
): Question => ({
  id,
  type: 'text',
  label,
  prompt,
  hint,
  options: [],
});

export const photos = (prompt: Wording): Question => ({
  id: 'photos',
  type: 'photo',
  label: w('Photos', 'Mga litrato'),
  prompt,
  options: [],
});

export const health = (conditions: Option[]): Question => ({
  id: 'health',
  type: 'many',
  label: w('Health', 'Kalusugan'),
  prompt: w('Does any of these apply?', 'Mayroon ka ba ng alinman sa mga ito?'),
  health: true,
  options: [none(w('None of these apply', 'Wala sa mga ito')), ...conditions],
});

export const THERAPIST: Question = {
  id: 'therapist',
  type: 'one',
  label: w('Therapist'),
  prompt: w('Therapist preference', 'Gustong therapist'),
  hint: w('A choice may take longer to fill.', 'Kapag pumili ka, baka mas matagal makahanap.'),
  defaultOptionId: 'any',
  options: [
    option('any', w('No preference', 'Kahit sino')),
    {id: 'woman', label: w('Woman', 'Babae'), gender: 'woman'},
    {id: 'man', label: w('Man', 'Lalaki'), gender: 'man'},
  ],
};
