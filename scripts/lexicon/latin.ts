import { LATIN_LANGUAGES, type LatinLanguage } from '../../server/src/privacy/lexicon/alphabetic';
import {
  anyFirstName,
  anySurname,
  commonSurnames,
  familiarForms,
  popularFirstNames,
  rankedList,
} from './latinNames';
import { readPlaces } from './places';
import { createSenses, UNMISTAKABLE_LENGTH } from './senses';
import { ownList } from './sources';
import { readSpelling } from './spelling';

const DICTIONARIES: Record<LatinLanguage, string[]> = {
  en: ['dictionary-en', 'dictionary-en-gb'],
  es: ['dictionary-es'],
  pt: ['dictionary-pt'],
};
const FREQUENT_WORDS = 1500;
const EVERYDAY_WORDS = 20_000;

export const buildLatinLexicon = async (language: LatinLanguage): Promise<Map<string, number>> => {
  const { words, verbs } = await readSpelling(...DICTIONARIES[language]);
  const places = await readPlaces();
  const spoken = rankedList(language, 'commonWords');
  const frequent = new Set(spoken.slice(0, FREQUENT_WORDS).filter((word) => words.has(word)));
  const everyday = new Set(spoken.slice(0, EVERYDAY_WORDS).filter((word) => words.has(word)));
  // Film characters keep their names in translation, so a word of one language alone is no name.
  const translated = new Set(rankedList(language === 'en' ? 'es' : 'en', 'commonWords'));
  const slang = spoken.slice(0, EVERYDAY_WORDS).filter((word) => !translated.has(word));
  const popular = popularFirstNames(language);

  const { mark, senseOf, pack } = createSenses();
  const isWord = (word: string) => words.has(word);
  const isNoWord = (word: string) => !words.has(word);
  const isUnmistakable = (word: string) => isNoWord(word) && word.length >= UNMISTAKABLE_LENGTH;
  const familiar = (list: string[]) => list.flatMap((word) => familiarForms(word, language));

  mark(places, 'unknown');
  mark(words, 'word');
  mark([...slang, ...familiar([...everyday])], 'word');
  mark([...anyFirstName(), ...anySurname()], 'rareName', isNoWord);
  mark([...anyFirstName(), ...commonSurnames(language)], 'mostlyWord', isWord);
  mark([...anyFirstName(), ...LATIN_LANGUAGES.flatMap(commonSurnames)], 'name', isUnmistakable);
  if (language === 'pt') mark(familiar(popular), 'wordOrName', (word) => !everyday.has(word));
  mark(familiar(popular), 'name', isUnmistakable);
  mark(ownList('given-names.latin'), 'wordOrName', (word) => !frequent.has(word));
  mark(ownList('given-names.latin'), 'name', isNoWord);
  mark(ownList('surnames.latin'), 'rareName', isWord);
  mark(popular, 'name', (word) => language === 'en' || !frequent.has(word));
  mark(ownList(`plain-words.${language}`), 'mostlyWord', (word) => senseOf(word) === 'name');
  mark(ownList(`plain-words.${language}`), 'word', (word) => senseOf(word) !== 'mostlyWord');
  mark(ownList('figures.latin'), 'figure');
  mark(ownList(`word-names.${language}`), 'wordOrName');

  return pack((word) => ({
    isVerb: verbs.has(word),
    isPlace: places.has(word),
    isFrequent: frequent.has(word),
  }));
};
