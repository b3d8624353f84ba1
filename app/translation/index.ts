import './pluralRules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {numbersInTexts} from './numbersInTexts';
import {en} from './resources/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'translation';
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React never reads text as markup, so escaping would show "&amp;".
  interpolation: {escapeValue: false, alwaysFormat: true},
  react: {useSuspense: false},
});

i18n.use(numbersInTexts).use(initReactI18next).init();
