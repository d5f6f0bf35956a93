import type { Locale } from '../locales';
import { composeWording } from './compose';
import { english } from './languages/en';
import { spanish } from './languages/es';
import { portuguese } from './languages/pt-BR';
import { russian } from './languages/ru';
import { chinese } from './languages/zh';
import type { Wording } from './types';

export type * from './types';

const WORDINGS: Record<Locale, Wording> = {
  en: composeWording(english),
  ru: composeWording(russian),
  zh: composeWording(chinese),
  es: composeWording(spanish),
  'pt-BR': composeWording(portuguese),
};

export const wordingFor = (locale: Locale): Wording => WORDINGS[locale];
