import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {formatPesos} from '../../domain/money';
import en from './locales/en';
import fil from './locales/fil';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

void i18next.use(initReactI18next).init({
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

export default i18next;
