import i18next from 'i18next';
import type {Language} from '../../domain/language';
import {formatPesos} from '../../domain/money';
import type allWords from './locales/en';
import en from './locales/en/shared';
import fil from './locales/fil/shared';
import {markers} from './markers';

type AllWords = typeof allWords;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: AllWords};
  }
}

void i18next.use(markers).init({
  postProcess: markers.name,
  lng: 'en',
  fallbackLng: false,
  resources: {en: {translation: en}, fil: {translation: fil satisfies typeof en}},
  initAsync: false,
  // React shows strings as text, so there is nothing to escape.
  interpolation: {escapeValue: false},
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`No translation for ${key}`),
  missingInterpolationHandler: text => console.error(`A value is missing in: ${text}`),
});

// "{{total, pesos}}" takes centavos.
i18next.services.formatter?.add('pesos', formatPesos);

/** A pro's and staff's words come with their screens, so that a customer never downloads them. */
export function addWords<Area extends keyof AllWords>(
  area: Area,
  words: Record<Language, AllWords[Area]>,
): void {
  for (const [language, own] of Object.entries(words)) {
    i18next.addResourceBundle(language, 'translation', {[area]: own});
  }
}

export default i18next;
