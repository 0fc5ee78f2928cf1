import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language, Wording} from '../../domain/language';
import {formatPesos} from '../../domain/money';
import {Refusal} from '../../domain/refusal';
import {timeText} from '../../domain/timeText';

/** Thrown in place of trying something that needs a connection. */
export class Offline extends Error {}

/** Everything that a screen needs to speak the user's language. */
export function useWords() {
  const {t, i18n} = useTranslation();
  const language = i18n.language as Language;

  return useMemo(
    () => ({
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
    }),
    [t, language],
  );
}

export type Words = ReturnType<typeof useWords>;
