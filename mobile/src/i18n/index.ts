import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

i18next.use(initReactI18next).init({
  // Hermes has no Intl.PluralRules, so i18next tells only one from other.
  // That suits English. Another language, or an ordinal, needs a polyfill.
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws text, not HTML.
  interpolation: { escapeValue: false },
});
