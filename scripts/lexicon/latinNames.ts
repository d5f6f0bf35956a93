import { LATIN_LANGUAGES, type LatinLanguage } from '../../server/src/privacy/lexicon/alphabetic';
import { fold } from '../../server/src/privacy/text/fold';
import { fakerNames } from './faker';
import { ownList, sourceJson } from './sources';

const SOURCES: Record<LatinLanguage, { zxcvbn: string; faker: string[]; surnames: number }> = {
  en: { zxcvbn: 'en', faker: ['en', 'en_AU'], surnames: 5000 },
  es: { zxcvbn: 'es-es', faker: ['es', 'es_MX'], surnames: 1500 },
  pt: { zxcvbn: 'pt-br', faker: ['pt_BR', 'pt_PT'], surnames: 400 },
};
const RARE_SURNAMES = 30_000;

const tidy = (words: string[]) => words.map(fold).filter((word) => /^[a-z]{2,}$/.test(word));

/** Commonest first. */
export const rankedList = (
  language: LatinLanguage,
  list: 'commonWords' | 'firstnames' | 'lastnames',
) => tidy(sourceJson<string[]>(`@zxcvbn-ts/language-${SOURCES[language].zxcvbn}/src/${list}.json`));

export const popularFirstNames = (language: LatinLanguage): string[] => [
  // The English list is alphabetical and full of oddities, so it counts as rare.
  ...(language === 'en' ? [] : rankedList(language, 'firstnames')),
  ...tidy(fakerNames('first_name', SOURCES[language].faker)),
];

export const commonSurnames = (language: LatinLanguage): string[] => [
  ...rankedList(language, 'lastnames').slice(0, SOURCES[language].surnames),
  ...tidy(fakerNames('last_name', SOURCES[language].faker)),
];

export const anyFirstName = (): string[] => [
  ...ownList('given-names.latin'),
  ...LATIN_LANGUAGES.flatMap((language) => rankedList(language, 'firstnames')),
  ...tidy(fakerNames('first_name')),
];

export const anySurname = (): string[] => [
  ...LATIN_LANGUAGES.flatMap((language) =>
    rankedList(language, 'lastnames').slice(0, RARE_SURNAMES),
  ),
  ...tidy(fakerNames('last_name')),
];

/** sarahs (for Sarah's), Carlitos and perrito, Pedrinho and Joãozinho. */
export const familiarForms = (word: string, language: LatinLanguage): string[] => {
  if (language === 'en') return [`${word}s`];
  const [, root = word, vowel = '', plural = ''] = /^(.{2,}?)([aeo])(s?)$/.exec(word) ?? [];
  const stem = root.replace(/c$/, 'qu').replace(/g$/, 'gu');
  const genders = vowel === 'a' || vowel === 'o' ? [vowel] : ['a', 'o'];
  const bases =
    language === 'es' ? [`${stem}it`, `${root}${vowel}cit`] : [`${stem}inh`, `${word}zinh`];
  return bases.flatMap((base) => genders.map((gender) => base + gender + plural));
};

const CLIPPED_LENGTHS = [3, 4, 5, 6];

/** What friends cut a name down to: Tiff, Jaque, and in English also Becks for Becky. */
export const clippedForms = (name: string, language: LatinLanguage): string[] => [
  ...CLIPPED_LENGTHS.filter((length) => length < name.length - 1).map((length) =>
    name.slice(0, length),
  ),
  ...(language === 'en' ? [name.replace(/(.)\1?(?:y|ie)$/, '$1s')] : []),
];
