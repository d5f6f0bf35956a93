import { wordingFor, type Locale } from '@sonaluna/domain';
import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormats } from '../utils/dates';

/** The chosen language with its astrology wording and date formats. */
export const useLocale = () => {
  const locale = useTranslation().i18n.language as Locale;
  return useMemo(
    () => ({ locale, wording: wordingFor(locale), dates: createDateFormats(locale, DEVICE_TAG) }),
    [locale],
  );
};

const DEVICE_TAG = getLocales()[0].languageTag;
