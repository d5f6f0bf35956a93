// Hermes has no Intl.PluralRules, which Russian counts need.
import 'intl-pluralrules';

import { DEFAULT_LOCALE, type Locale } from '@sonaluna/domain';
import { createInstance } from 'i18next';

import { TRANSLATIONS } from './translations';

export const createI18n = (locale: Locale) => {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([name, translation]) => [name, { translation }]),
    ),
    // React Native draws text, never HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
