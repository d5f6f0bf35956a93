import type { Language } from '../../lexicon/alphabetic';
import { english } from './english';
import { portuguese } from './portuguese';
import { russian } from './russian';
import { spanish } from './spanish';
import type { Grammar } from './types';

export const GRAMMARS: Record<Language, Grammar> = {
  en: english,
  es: spanish,
  pt: portuguese,
  ru: russian,
};
