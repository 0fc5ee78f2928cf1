import type {Language, Wording} from '../../domain/language';
import {formatPesos} from '../../domain/money';
import {Refusal} from '../../domain/refusal';
import {timeText} from '../../domain/timeText';
import i18n from '../i18n';
import {usePreferences} from '../store/preferences';

/** Thrown in place of trying something that needs a connection. */
export class Offline extends Error {}

function wordsIn(language: Language) {
  const t = i18n.getFixedT(language);
  return {
    t,
    language,
    /** Words from the catalogue. */
    say: (wording: Wording) => wording[language],
    when: timeText(language),
    /** One amount, or a range if its ends differ. */
    priceRange: (min: number, max: number) =>
      min === max ? formatPesos(min) : t('common.range', {min, max}),
    /** The one place where an error becomes plain words. */
    explain(error: unknown): string {
      if (error instanceof Offline) return t('common.errors.offline');
      if (!(error instanceof Refusal)) return t('common.errors.unreachable');
      const {code, params} = error;
      const fields: Record<string, string> = t('common.fields', {returnObjects: true});
      const field = fields[params.field ?? ''] ?? fields.other;
      return t(`refusals.${code}`, {...params, field, text: params[language]});
    },
  };
}

export type Words = ReturnType<typeof wordsIn>;

const WORDS = {en: wordsIn('en'), fil: wordsIn('fil')};

/** Everything that a screen needs to speak the user's language. */
export const useWords = (): Words => usePreferences(({language}) => WORDS[language]);
