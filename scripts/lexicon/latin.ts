import { LATIN_LANGUAGES, type LatinLanguage } from '../../server/src/privacy/lexicon/alphabetic';
import {
  anyFirstName,
  anySurname,
  clippedForms,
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
  const { places, famous } = await readPlaces();
  const spoken = rankedList(language, 'commonWords');
  const frequent = new Set(spoken.slice(0, FREQUENT_WORDS).filter((word) => words.has(word)));
  const everyday = new Set(spoken.slice(0, EVERYDAY_WORDS).filter((word) => words.has(word)));
  // Film characters keep their names in translation, so a word of one language alone is no name.
  const translated = new Set(rankedList(language === 'en' ? 'es' : 'en', 'commonWords'));
  const slang = spoken.slice(0, EVERYDAY_WORDS).filter((word) => !translated.has(word));
  const popular = popularFirstNames(language);
  const ownNames = ownList('given-names.latin');
  const plainWords = ownList(`plain-words.${language}`);
  const wordNames = ownList(`word-names.${language}`);
  const figures = ownList('figures.latin');
  const doubtful = new Set([...wordNames, ...plainWords, ...frequent]);
  const sureNames = [...popular, ...ownNames].filter((name) => !doubtful.has(name));
  const clipped = popular.flatMap((name) => clippedForms(name, language));

  const { mark, senseOf, pack } = createSenses();
  const isName = (word: string) => senseOf(word) === 'name';
  const isWord = (word: string) => words.has(word);
  const isNoWord = (word: string) => !words.has(word);
  const isUncommon = (word: string) => !everyday.has(word);
  const isUnmistakable = (word: string) => isNoWord(word) && word.length >= UNMISTAKABLE_LENGTH;
  const familiar = (list: string[]) => list.flatMap((word) => familiarForms(word, language));

  mark(places, 'unknown');
  mark(words, 'word');
  mark([...slang, ...familiar([...everyday])], 'word');
  mark([...anyFirstName(), ...anySurname()], 'rareName', isNoWord);
  mark([...anyFirstName(), ...commonSurnames(language)], 'mostlyWord', isWord);
  mark([...anyFirstName(), ...LATIN_LANGUAGES.flatMap(commonSurnames)], 'name', isUnmistakable);
  if (language === 'pt') {
    // This dictionary holds names in lower case too, so being in it proves little.
    mark(commonSurnames(language), 'rareName', isUncommon);
    mark(
      familiar(sureNames),
      'name',
      (word) => !everyday.has(word) || (/[aeo]zinh[ao]$/.test(word) && !frequent.has(word)),
    );
  }
  mark(familiar(popular), 'rareName', isUnmistakable);
  mark(familiar(sureNames), 'name', isUnmistakable);
  mark(
    clipped,
    'mostlyWord',
    (word) => senseOf(word) === 'word' && isWord(word) && isUncommon(word),
  );
  mark(clipped, 'rareName', (word) => senseOf(word) === undefined);
  mark(places, 'rareName', isName);
  mark(ownNames, 'wordOrName', (word) => !frequent.has(word));
  mark(ownNames, 'name', language === 'pt' ? isUncommon : isNoWord);
  mark([...ownList('surnames.latin'), ...ownList('nicknames.latin')], 'rareName', isWord);
  mark(popular, 'name', (word) => language === 'en' || !frequent.has(word));
  mark(famous, 'rareName', (word) => isName(word) && !ownNames.includes(word));
  mark(plainWords, 'mostlyWord', isName);
  mark(plainWords, 'word', (word) => senseOf(word) !== 'mostlyWord');
  mark(figures, 'figure');
  if (language === 'en') mark(familiar(figures), 'figure', (word) => senseOf(word) === undefined);
  mark(ownList('namesakes.latin'), 'figureOrName');
  mark(wordNames, 'wordOrName');

  return pack((word) => ({
    isWord: words.has(word),
    isEveryday: everyday.has(word),
    isVerb: verbs.has(word),
    isPlace: places.has(word),
    isFrequent: frequent.has(word),
  }));
};
