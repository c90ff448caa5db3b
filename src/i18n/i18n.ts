// Hermes has no Intl.PluralRules, which i18next needs for plurals and ordinals.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}},
  lng: 'en',
  initAsync: false,
  // React Native renders text literally, so HTML escaping would corrupt names.
  interpolation: {escapeValue: false},
});
