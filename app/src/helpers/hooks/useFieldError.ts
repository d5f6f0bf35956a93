import {
  CODE_DIGITS,
  DREAM_MAX_CHARACTERS,
  DREAM_MIN_CHARACTERS,
  EARLIEST_DATE,
} from '@sonaluna/domain';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TRANSLATIONS } from '../i18n/translations';

type ValidationKey = keyof (typeof TRANSLATIONS)['en']['validation'];

const LIMITS = {
  digits: CODE_DIGITS,
  min: DREAM_MIN_CHARACTERS,
  max: DREAM_MAX_CHARACTERS,
  year: EARLIEST_DATE.slice(0, 4),
};

/** The shared schemas give keys, which become sentences here. */
export const useFieldError = (error: FieldError | undefined): string | undefined => {
  const { t } = useTranslation();
  return error && t([`validation.${error.message as ValidationKey}`, 'validation.invalid'], LIMITS);
};
